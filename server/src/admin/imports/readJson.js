import { decodeText } from '../../csv/decodeText.js';
import { createFileProblem } from '../../csv/problems.js';

function isObject(value) {
  return typeof value === 'object' && value !== null;
}

// PostgreSQL stores neither NUL characters nor unpaired surrogates, and JSON escapes allow both.
function removeUnstorableText(_key, value) {
  return typeof value === 'string' ? value.replaceAll('\0', '').toWellFormed() : value;
}

/** Reads a JSON array of objects, and returns what `readCsv` does. */
export function readJson(buffer, columns) {
  const text = decodeText(buffer, 'UTF-8');
  let entries;
  try {
    entries = JSON.parse(text, removeUnstorableText);
  } catch (error) {
    throw createFileProblem(`This file is not valid JSON: ${error.message}.`);
  }
  if (!Array.isArray(entries) || entries.length === 0 || !entries.every(isObject)) {
    throw createFileProblem('This file must hold a list of objects in [ ], as the template does.');
  }
  const keys = [...new Set(entries.flatMap(Object.keys))];
  return {
    rows: entries.map((values, index) => ({ rowNumber: index + 1, values })),
    ignoredHeaders: keys.filter((key) => !columns.some((column) => column.key === key)),
  };
}
