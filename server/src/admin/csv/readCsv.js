import Papa from 'papaparse';
import { MEGABYTE } from '../forms/parsers.js';
import { createFileProblem, decodeText } from './decodeText.js';

export const CSV_MAX_BYTES = 10 * MEGABYTE;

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

export function cleanCell(text) {
  return text
    .normalize()
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

function findColumn(columns, headerCell) {
  return columns.find(({ label, aliases = [] }) =>
    [label, ...aliases].some((name) => normalizeHeader(name) === normalizeHeader(headerCell)),
  );
}

// A title row misleads Papa Parse's delimiter detection, so the delimiter is the one under which
// a row names the most columns.
export function findHeader(text, columns) {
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

export function assertCompleteHeader({ matchCount, cellColumns, rowIndex }, columns) {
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

function parseRows(text, delimiter) {
  const { data, errors } = Papa.parse(text, { delimiter });
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    throw createFileProblem(`Row ${quoteError.row + 1} has a quotation mark that is not closed.`);
  }
  return data.map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(cleanCell) }));
}

export function assertNoExtraCells(rows, header) {
  const columnCount = header.cells.findLastIndex(Boolean) + 1;
  const longRow = rows.find(({ cells }) => cells.slice(columnCount).some(Boolean));
  if (longRow) {
    throw createFileProblem(
      `Row ${longRow.rowNumber} has more cells than the header. Name the extra column, or put quotation marks around text that contains "${header.delimiter}".`,
    );
  }
}

/**
 * Reads a CSV file as a spreadsheet saves it. Title rows, empty rows and repeated headers are
 * skipped. Each value is a trimmed string, and `rowNumber` is the one that the spreadsheet shows.
 * Throws the Problem `unreadable_file`, whose title names the cause.
 *
 * @param {Buffer} buffer
 * @param {CsvColumn[]} columns
 * @returns {{ rows: { rowNumber: number, values: object }[], ignoredHeaders: string[] }}
 */
export function readCsv(buffer, columns) {
  const text = decodeText(buffer, 'CSV UTF-8').replace(/\r+\n|\r/g, '\n');
  const header = findHeader(text, columns);
  assertCompleteHeader(header, columns);

  const isHeader = (cells) => header.cells.every((cell, index) => cell === cells[index]);
  const rows = parseRows(text, header.delimiter)
    .slice(header.rowIndex + 1)
    .filter(({ cells }) => cells.some(Boolean) && !isHeader(cells));
  if (rows.length === 0) throw createFileProblem('This file has no rows under its header.');
  assertNoExtraCells(rows, header);

  const readValues = (cells) =>
    Object.fromEntries(
      columns.map((column) => [column.key, cells[header.cellColumns.indexOf(column)] ?? '']),
    );
  return {
    rows: rows.map(({ rowNumber, cells }) => ({ rowNumber, values: readValues(cells) })),
    ignoredHeaders: header.cells.filter((cell, index) => cell && !header.cellColumns[index]),
  };
}
