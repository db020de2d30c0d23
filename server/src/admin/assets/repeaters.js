/* global document */
// Adds and removes the rows that the `repeater` macro in views/forms.njk draws.
let addedRowCount = 0;

function renumberRows(repeater) {
  const prefix = repeater.dataset.repeater;
  for (const [index, row] of repeater.querySelectorAll('[data-repeater-row]').entries()) {
    for (const control of row.querySelectorAll('[name]')) {
      control.name = prefix + control.name.slice(prefix.length).replace(/\d+/, index);
    }
  }
  repeater.dispatchEvent(new Event('input', { bubbles: true }));
}

export function addRow(repeater) {
  const row = repeater.querySelector('template').content.firstElementChild.cloneNode(true);
  addedRowCount += 1;
  for (const label of row.querySelectorAll('label[for]')) {
    const control = row.querySelector(`#${label.htmlFor}`);
    control.id += `-${addedRowCount}`;
    label.htmlFor = control.id;
  }
  repeater.querySelector('[data-repeater-rows]').append(row);
  renumberRows(repeater);
  return row;
}

document.addEventListener('click', ({ target }) => {
  const repeater = target.closest('[data-repeater]');
  if (target.closest('[data-repeater-add]')) {
    addRow(repeater).querySelector('[name]').focus();
  } else if (target.closest('[data-repeater-remove]')) {
    target.closest('[data-repeater-row]').remove();
    renumberRows(repeater);
    repeater.querySelector('[data-repeater-add]').focus();
  }
});
