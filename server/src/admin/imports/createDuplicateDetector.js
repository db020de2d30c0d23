import { FormError } from '../forms/submitForm.js';

/**
 * Creates a function that returns a note when a row repeats an earlier one with the same key, and
 * throws FormError when the two disagree.
 */
export function createDuplicateDetector(keyDescription) {
  const rowsByKey = new Map();
  return function detectDuplicate(key, rowNumber, record) {
    const content = JSON.stringify(record);
    const earlierRow = rowsByKey.get(key);
    if (!earlierRow) {
      rowsByKey.set(key, { rowNumber, content });
      return null;
    }
    if (earlierRow.content === content) return `Same as row ${earlierRow.rowNumber}`;
    throw new FormError({
      '': `Row ${earlierRow.rowNumber} has the same ${keyDescription} with other details. Keep one of the two.`,
    });
  };
}
