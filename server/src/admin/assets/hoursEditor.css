.hours-day {
  display: grid;
  grid-template-columns: 2.75rem minmax(0, 1fr);
  padding: 4px 0;
  font-size: 0.875rem;
}

.hours-day + .hours-day {
  border-top: 1px solid var(--border);
}

.hours-day > strong,
.hours-day .repeater .repeater-rows::before {
  margin: 0;
  line-height: 52px;
}

.hours-day .repeater {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: start;
  margin: 0;
}

.hours-day .repeater-row {
  gap: 4px;
}

.hours-day :is(.field, .repeater .button) {
  margin: 4px 0;
}

.hours-day .form-control {
  padding-inline: 8px 4px;
}

/* Screen readers still get the labels and the button's text. */
.hours-day .form-label {
  position: absolute;
  clip-path: inset(50%);
}

.hours-day [data-repeater-add] {
  gap: 0;
  width: 44px;
  padding: 0;
  font-size: 0;
}

.closed-dates .repeater-rows {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(14rem, 1fr));
  column-gap: 16px;
}
