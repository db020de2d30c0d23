/* global document, window */
const MEGABYTE = 1024 * 1024;

// A form that the server refused still holds unsaved text.
let hasUnsavedChanges = Boolean(document.querySelector('.main .field-error'));

function validateFileSize(input) {
  const { maxMegabytes } = input.dataset;
  const isTooLarge = input.files[0]?.size > maxMegabytes * MEGABYTE;
  input.setCustomValidity(isTooLarge ? `Choose a file of ${maxMegabytes} MB or less.` : '');
  return !isTooLarge || input.reportValidity();
}

function canSubmit(form) {
  if (form.ariaBusy === 'true') return false;
  if (![...form.querySelectorAll('[data-max-megabytes]')].every(validateFileSize)) return false;
  // A half-typed date or time would be sent as an empty field.
  const incompleteInput = [...form.elements].find(({ validity }) => validity.badInput);
  if (incompleteInput) return incompleteInput.reportValidity();
  return !form.dataset.confirm || window.confirm(form.dataset.confirm);
}

document.addEventListener('submit', (event) => {
  const form = event.target;
  if (form.method !== 'post') return;
  if (!canSubmit(form)) {
    event.preventDefault();
    return;
  }
  // A submission into a frame leaves this page in place.
  if (event.submitter?.formTarget) return;
  form.ariaBusy = 'true';
  hasUnsavedChanges = false;
});

document.addEventListener('input', ({ target }) => {
  if (target.closest('.main form[method="post"]')) hasUnsavedChanges = true;
});

window.addEventListener('beforeunload', (event) => {
  if (hasUnsavedChanges) event.preventDefault();
});

// The back-forward cache restores a page with its form still marked busy.
window.addEventListener('pageshow', () => {
  for (const form of document.forms) form.ariaBusy = null;
});

document.querySelector('[aria-invalid="true"]')?.focus();
