.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 18px;
  border: 0;
  border-radius: 16px;
  background: var(--buttonFill);
  font: inherit;
  font-weight: 700;
}

.button,
.button:hover {
  color: var(--buttonText);
  text-decoration: none;
}

.button:hover {
  box-shadow: inset 0 0 0 100px rgb(16 35 28 / 5%);
}

.button:active {
  scale: 0.96;
}

[aria-busy='true'] .button {
  cursor: progress;
  opacity: 0.7;
}

.button-primary {
  --buttonFill: var(--primary);
  --buttonText: var(--surface);
}

.button-tonal {
  --buttonFill: var(--tint);
  --buttonText: var(--onTint);
}

.button-plain {
  --buttonFill: transparent;
  --buttonText: var(--onTint);
}

.button-danger {
  --buttonFill: var(--errorFill);
  --buttonText: var(--errorText);
}

.button-icon {
  width: 44px;
  padding: 0;
}

.field {
  min-width: 0;
  margin-bottom: 16px;
}

/* Fields side by side, wrapping when narrow. */
.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 11rem), 1fr));
  column-gap: 16px;
}

.form-label {
  margin-bottom: 6px;
  font-size: 0.8125rem;
  font-weight: 700;
}

.form-control,
.form-select {
  min-height: 44px;
  padding-block: 10px;
  padding-left: 12px;
  border: 1px solid var(--outline);
  border-radius: var(--smallRadius);
  background-color: var(--surface);
  box-shadow: none;
  color: var(--text);
  font: inherit;
}

input.form-control {
  height: 2.75rem;
  padding-right: 12px;
}

.form-control::placeholder {
  color: var(--secondaryText);
}

.form-control::file-selector-button {
  height: 2.75rem;
  margin: -11px 12px -10px -12px;
  border: 0;
  background: var(--tint);
  color: var(--onTint);
  font-weight: 700;
}

:is(.form-control, .form-select):focus {
  border-color: var(--primary);
  outline: 2px solid var(--primary);
  outline-offset: -1px;
  box-shadow: none;
}

:is(.form-control, .form-select)[aria-invalid='true'] {
  border-color: var(--errorText);
  outline-color: var(--errorText);
}

.field-hint {
  margin-top: 6px;
}

.field-error {
  display: flex;
  gap: 6px;
  margin: 6px 0 0;
  color: var(--errorText);
  font-size: 0.8125rem;
  font-weight: 600;
}

.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  cursor: pointer;
}

.choice input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--primary);
}

input.form-control[autocomplete='one-time-code'] {
  height: 4rem;
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: 0.4em;
  text-align: center;
}

.filter-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px 10px;
  margin-bottom: 16px;
  font-size: 0.875rem;
}

.filter-search {
  position: relative;
  flex: 1 1 10rem;
}

.filter-bar .form-select {
  max-width: 8.5rem;
  text-overflow: ellipsis;
}

.filter-search .form-control {
  padding-left: 40px;
}

.filter-search .mdi {
  position: absolute;
  bottom: 12px;
  left: 12px;
  color: var(--secondaryText);
}

.repeater {
  margin-bottom: 16px;
  container-type: inline-size;
}

.repeater > .field-error {
  margin: 0 0 12px;
}

.repeater-rows:not(:has(.repeater-row), [data-empty-text=''])::before {
  display: block;
  margin-bottom: 12px;
  color: var(--secondaryText);
  content: attr(data-empty-text);
}

.repeater-row {
  display: flex;
  align-items: start;
  gap: 8px;
}

.repeater-row > :not(.button) {
  flex: 1;
  min-width: 0;
}

.repeater-row > .button {
  margin-top: 25px;
}

.item-line {
  display: grid;
  grid-template-columns: 5rem minmax(0, 1fr);
  column-gap: 8px;
}

.item-line > :nth-child(2) .field-error {
  width: 15rem;
}

/* On a tablet the search field takes its own row, which keeps the dates and the button together. */
@container (max-width: 53.99rem) {
  .filter-bar:has([type='date']) .filter-search {
    flex-basis: 100%;
  }

  .filter-bar:has([type='date']) > :has(.form-select) {
    flex: 1 1 5rem;
    max-width: 8.5rem;
  }
}

@container (max-width: 39.99rem) {
  .item-line > :is(:first-child, :last-child) {
    grid-column: 1 / -1;
  }

  .repeater-row + .repeater-row:has(.item-line) {
    padding-top: 16px;
    border-top: 1px solid var(--border);
  }
}

@container (min-width: 40rem) {
  .item-line {
    grid-template-columns: minmax(0, 1fr) 5rem 9.5rem minmax(0, 1fr);
  }
}

@media (prefers-reduced-motion: no-preference) {
  .button {
    transition: scale 120ms;
  }
}

.form-footer {
  flex-flow: row wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 16px 20px;
}

.form-footer .field {
  margin: 0;
}

.card-content > .field-row:last-child {
  margin-bottom: -16px;
}

/* A compact repeater shows the labels of its first row only. */
.repeater-compact .repeater-row + .repeater-row {
  margin-top: -8px;
}

.repeater-compact .repeater-row + .repeater-row .form-label {
  position: absolute;
  clip-path: inset(50%);
}

.repeater-compact .repeater-row + .repeater-row > .button {
  margin-top: 0;
}

.icon-choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.icon-choices label {
  position: relative;
}

.icon-choices input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: var(--smallRadius);
  cursor: pointer;
  appearance: none;
}

.icon-choices input:checked + .icon-tile {
  background: var(--primary);
  color: var(--surface);
}
