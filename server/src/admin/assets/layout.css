.shell {
  --panelWidth: 13.75rem;

  display: grid;
  grid-template-columns: var(--panelWidth) minmax(0, 1fr);
  min-height: 100dvh;
  background: linear-gradient(90deg, var(--panel) var(--panelWidth), var(--background) 0);
}

.side-panel {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100dvh;
  padding: 12px;
  overflow-y: auto;
  background: var(--panel);
  color: var(--onPanel);
}

.side-panel :focus-visible {
  outline-color: var(--surface);
  outline-offset: -3px;
}

.brand,
.brand:hover {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px 10px 16px;
  color: var(--surface);
  font-size: 1.25rem;
  font-weight: 700;
  text-decoration: none;
}

.brand svg {
  display: block;
  width: 30px;
}

/* The logo in white, for dark backgrounds. */
:is(.brand, .guest-logo) path:nth-of-type(-n + 2) {
  fill: var(--surface);
  stroke: var(--surface);
}

:is(.brand, .guest-logo) path:nth-of-type(3) {
  stroke: var(--logoTrace);
}

:is(.brand, .guest-logo) g {
  fill: var(--logoTrace);
}

.side-link {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: var(--smallRadius);
  background: none;
  color: inherit;
  text-decoration: none;
}

.side-link:hover,
.side-link[aria-current] {
  background: var(--panelHighlight);
  color: var(--surface);
  text-decoration: none;
}

.side-link[aria-current] {
  font-weight: 700;
}

.side-link .count {
  margin-left: auto;
}

.side-account {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-width: 0;
  margin-top: auto;
  padding: 12px 0 0 12px;
  font-size: 0.8125rem;
}

.main {
  width: 100%;
  max-width: 80rem;
  margin: 0 auto;
  padding: 28px 28px 48px;
  background: var(--background);
  container-type: inline-size;
}

.main-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 16px;
  margin-bottom: 20px;
}

.main-title,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.main-subtitle {
  margin: 2px 0 0;
  color: var(--secondaryText);
  overflow-wrap: anywhere;
}

.back-link {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  margin: -16px 0 0 -6px;
  font-weight: 700;
  text-decoration: none;
}

/* .split is a wide column beside a narrow one; .halves is two equal columns. */
.split,
.halves {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  column-gap: 16px;
}

.narrow {
  max-width: 46rem;
}

.stats {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
  column-gap: 16px;
}

@container (min-width: 52rem) {
  .split {
    grid-template-columns: minmax(0, 5fr) minmax(0, 3fr);
  }

  .halves {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

.guest {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 32px 16px;
  background: var(--primaryDark) linear-gradient(135deg, var(--primary), var(--primaryDark));
}

.guest-traces {
  position: absolute;
  top: 0;
  right: 0;
  width: min(30vw, 380px);
  fill: none;
  stroke: var(--panelHighlight);
  stroke-width: 1.2;
}

.guest-header {
  max-width: 27rem;
  color: var(--surface);
  text-align: center;
}

.guest-header h1 {
  font-size: 1.875rem;
}

.guest-header p {
  margin: 8px 0 0;
  overflow-wrap: anywhere;
}

.guest-logo {
  display: block;
  width: 96px;
  height: 96px;
  margin: 0 auto 16px;
  padding: 17px;
  border-radius: 50%;
  background: var(--panelHighlight);
}

.guest-sheet {
  position: relative;
  width: min(100%, 27rem);
  padding: 28px 28px 16px;
  border-radius: 24px;
  background: var(--background);
}

.guest-sheet .button {
  width: 100%;
  min-height: 52px;
  margin-bottom: 12px;
}

/* On an upright tablet the sidebar becomes a rail, which leaves tables their width. */
@media (min-width: 701px) and (max-width: 1023px) {
  .shell {
    --panelWidth: 5.75rem;
  }

  .side-panel {
    padding: 8px 6px;
  }

  .brand,
  .brand:hover {
    justify-content: center;
    gap: 0;
    font-size: 0;
  }

  .side-link {
    flex-direction: column;
    justify-content: center;
    gap: 2px;
    min-height: 56px;
    font-size: 0.75rem;
  }

  .side-link .count {
    position: absolute;
    top: 4px;
    left: 60%;
    padding: 0 6px;
  }

  .side-account {
    justify-content: center;
    padding-left: 0;
  }

  .side-account span {
    display: none;
  }

  .main {
    padding-inline: 20px;
  }
}

@media (max-width: 700px) {
  .shell {
    display: block;
    background: none;
  }

  .side-panel {
    position: static;
    display: grid;
    grid-template-columns: auto minmax(0, 1fr);
    height: auto;
  }

  .side-links {
    display: flex;
    grid-area: 2 / 1 / 3 / 3;
    overflow-x: auto;
  }

  .side-account {
    justify-content: end;
    gap: 4px;
    margin: 0;
    padding: 0;
  }

  .main {
    padding: 24px 16px;
  }
}

@media print {
  .shell {
    display: block;
    background: none;
  }

  .side-panel,
  .actions,
  .filter-bar,
  .tabs,
  .pager {
    display: none !important;
  }
}
