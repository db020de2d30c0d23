const PLACEHOLDER_PATTERN = /^(#?n\/a|\p{Dash}+)$/iu;
// "Null" is a surname, so only the spellings of a database export count.
const NULL_SPELLINGS = ['NULL', 'null'];
const FORMULA_ERROR_PATTERN = /^#(REF!|VALUE!|NAME\?|DIV\/0!|NUM!|ERROR!|#{2,})$/;

export const FORMULA_ERROR_MESSAGE = 'The spreadsheet shows an error in this cell.';

function isPlaceholder(value) {
  return (
    typeof value === 'string' && (PLACEHOLDER_PATTERN.test(value) || NULL_SPELLINGS.includes(value))
  );
}

/** Returns a copy of a row's `values` in which a placeholder such as "N/A" is empty. */
export function clearPlaceholders(values) {
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, isPlaceholder(value) ? '' : value]),
  );
}

/** Returns the key of the first of a row's `values` that shows a failed formula, or undefined. */
export function findFormulaErrorKey(values) {
  return Object.keys(values).find(
    (key) => typeof values[key] === 'string' && FORMULA_ERROR_PATTERN.test(values[key]),
  );
}
