import Papa from 'papaparse';
import { cleanCell } from './cleanCell.js';
import { createFileProblem } from './problems.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 25;

/**
 * @typedef {object} CsvColumn
 * @property {string} key The property that holds the column's value in each row.
 * @property {string} label The header in the template. Case, spaces and punctuation are ignored.
 * @property {string[]} [aliases] Other accepted headers.
 * @property {boolean} [isOptional] Whether the file may lack the column.
 */

function normalizeHeader(text) {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

function findColumn(columns, headerCell) {
  return columns.find(({ label, aliases = [] }) =>
    [label, ...aliases].some((name) => normalizeHeader(name) === normalizeHeader(headerCell)),
  );
}

// A title row misleads Papa Parse's delimiter detection, so the delimiter is the one under which
// a row names the most columns.
function findHeader(text, columns) {
  let header = { matchCount: 0 };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    for (const [rowIndex, cells] of data.entries()) {
      const cellColumns = cells.map((cell) => findColumn(columns, cell));
      const matchCount = new Set(cellColumns.filter(Boolean)).size;
      if (matchCount > header.matchCount) {
        header = { delimiter, rowIndex, cells: cells.map(cleanCell), cellColumns, matchCount };
      }
    }
  }
  return header;
}

function formatLabels(columns) {
  return columns.map(({ label }) => `"${label}"`).join(', ');
}

function assertCompleteHeader({ matchCount, cellColumns, rowIndex }, columns) {
  const requiredColumns = columns.filter(({ isOptional }) => !isOptional);
  if (matchCount === 0) {
    throw createFileProblem(
      `No header row was found. Add a row above the data with ${formatLabels(requiredColumns)}.`,
    );
  }
  const missingColumns = requiredColumns.filter((column) => !cellColumns.includes(column));
  if (missingColumns.length > 0) {
    throw createFileProblem(
      `The header in row ${rowIndex + 1} has no column named ${formatLabels(missingColumns)}.`,
    );
  }
  const duplicate = cellColumns.find(
    (column, index) => column && cellColumns.indexOf(column) < index,
  );
  if (duplicate) {
    throw createFileProblem(
      `The header in row ${rowIndex + 1} has two columns for "${duplicate.label}". Delete or rename one.`,
    );
  }
}

/**
 * Finds the header row in the start of `text`, or throws the Problem `unreadable_file`.
 * `cellColumns` holds the column that each header cell names, or undefined.
 *
 * @param {CsvColumn[]} columns
 * @returns {{ delimiter: string, rowIndex: number, cells: string[], cellColumns: CsvColumn[] }}
 */
export function readHeader(text, columns) {
  const header = findHeader(text, columns);
  assertCompleteHeader(header, columns);
  return header;
}
