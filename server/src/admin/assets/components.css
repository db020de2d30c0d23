.card {
  margin: 0 0 16px;
  overflow: clip;
  border: 1px solid var(--border);
  border-radius: var(--largeRadius);
  background: var(--surface);
  box-shadow: 0 1px 4px rgb(16 35 28 / 5%);
  color: inherit;
}

.card-heading {
  padding: 20px 20px 0;
}

.card-heading .caption {
  margin-top: 2px;
}

.card-content {
  padding: 20px;
}

.card-heading + .card-content {
  padding-top: 16px;
}

.card-heading + .card-flush {
  padding-top: 8px;
}

.card-content > :last-child {
  margin-bottom: 0;
}

.disclosure summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 16px 20px;
  border-radius: var(--largeRadius);
  outline-offset: -3px;
  font-weight: 700;
  list-style: none;
}

.disclosure[open] summary .mdi {
  rotate: 180deg;
}

.disclosure .card-content {
  padding-top: 0;
}

.stat {
  gap: 2px;
  padding: 16px;
}

.stat strong {
  font-size: clamp(1.125rem, 3.2cqw, 1.375rem);
  font-weight: 800;
}

.pill,
.count {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 700;
  white-space: nowrap;
}

.count {
  padding: 1px 8px;
  background: var(--copperFill);
  color: var(--copperText);
}

.icon-tile {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: var(--smallRadius);
  font-weight: 700;
  object-fit: cover;
}

.icon-tile .mdi {
  width: 55%;
  height: 55%;
}

.notice {
  display: flex;
  gap: 10px;
  margin-bottom: 16px;
  padding: 12px 16px;
  border-radius: var(--smallRadius);
  font-weight: 600;
  overflow-wrap: anywhere;
}

.notice a {
  color: inherit;
}

.details {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(12rem, 1fr));
  gap: 16px;
  margin: 0 0 16px;
}

.details dt {
  color: var(--secondaryText);
  font-size: 0.8125rem;
  font-weight: 500;
}

.details dd {
  margin: 0;
  font-weight: 600;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 16px;
}

.tabs a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  color: var(--text);
  font-size: 0.875rem;
  font-weight: 700;
  text-decoration: none;
}

.tabs a:hover {
  background: var(--tint);
}

.tabs a[aria-current] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--surface);
}

.table-responsive {
  position: relative;
  margin: 0;
  outline-offset: -3px;
}

.data-table {
  width: 100%;
  font-size: 0.875rem;
}

.data-table :is(th, td) {
  padding: 12px 10px;
}

.data-table :is(th, td):first-child {
  padding-left: 20px;
}

.data-table :is(th, td):last-child {
  padding-right: 20px;
}

.data-table th {
  color: var(--secondaryText);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.data-table td.text-break {
  min-width: 11rem;
}

.data-table tbody tr {
  position: relative;
  border-top: 1px solid var(--border);
}

/* A .row-link makes its whole row clickable. Other controls in the row stay above it. */
.row-link,
.row-link:hover {
  color: inherit;
  font-weight: 700;
  text-decoration: none;
}

.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}

:is(tr, .item-row):has(.row-link):hover {
  background: var(--background);
}

:is(tr, .item-row) :is(a:not(.row-link), button) {
  position: relative;
  z-index: 1;
}

.item-row {
  position: relative;
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 14px 20px;
}

.item-row + .item-row::before {
  position: absolute;
  inset: 0 20px auto;
  border-top: 1px solid var(--border);
  content: '';
}

.item-text {
  flex: 1;
  min-width: 0;
}

.pager {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 16px;
}

.pager .caption {
  margin-right: auto;
}

.empty-state {
  margin-block: auto;
  padding: 32px 20px;
  text-align: center;
}

.empty-state > :last-child {
  margin-bottom: 0;
}

.empty-heading {
  margin: 16px 0 4px;
  font-size: 1.125rem;
  font-weight: 700;
}

.empty-scene {
  position: relative;
  width: 200px;
  margin: 0 auto;
}

.empty-scene .icon-tile {
  position: absolute;
  bottom: 14px;
  left: 70px;
  width: 60px;
  height: 60px;
  border-radius: var(--largeRadius);
  background: var(--primary);
  color: var(--surface);
}

.scene-sun {
  fill: var(--copperFill);
}

.scene-hill {
  fill: var(--tint);
}

.scene-tree {
  fill: var(--chartBar);
}

.history {
  margin: 0;
  list-style: none;
}

.history li {
  padding-left: 14px;
  border-left: 3px solid var(--chartBar);
}

.history li + li {
  margin-top: 14px;
}
