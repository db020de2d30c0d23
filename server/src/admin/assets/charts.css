.column-chart,
.bar-chart {
  margin: 0;
  padding: 0;
  list-style: none;
}

.column-chart {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  align-items: end;
  gap: 1.5%;
  min-height: 13rem;
  container-type: inline-size;
}

.column-chart li {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 4px;
  color: var(--secondaryText);
  font-size: clamp(0.625rem, 3cqw, 0.8125rem);
  white-space: nowrap;
}

.column {
  width: 100%;
  height: max(3px, var(--ratio) * 10rem);
  border-radius: 7px;
  background: var(--chartBar);
  print-color-adjust: exact;
}

.column-chart li:last-child .column,
.bar-chart li:first-child .bar {
  background: var(--primary);
}

.bar-chart li {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: end;
  gap: 4px 12px;
  font-size: 0.875rem;
}

.bar-chart li + li {
  margin-top: 12px;
}

.bar {
  display: block;
  grid-column: 1 / -1;
  width: max(8px, var(--ratio) * 100%);
  height: 8px;
  border-radius: 4px;
  background: var(--chartBar);
  print-color-adjust: exact;
}

.progress-track {
  margin: 4px 20px 8px;
  border-radius: 4px;
  background: var(--tint);
}

.progress-track .bar {
  background: var(--primary);
}

.report-range {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  column-gap: 16px;
}

.report-presets {
  display: flex;
  flex-wrap: wrap;
  margin-bottom: 16px;
  font-size: 0.875rem;
}

.report-presets .button {
  padding: 0 12px;
}

.report-presets [aria-current] {
  background: var(--tint);
}
