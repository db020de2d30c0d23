import Papa from 'papaparse';
import { decodeText } from './decodeText.js';
import { extractRows } from './extractRows.js';
import { readHeader } from './header.js';
import { createFileProblem } from './problems.js';

function parseRows(text, delimiter) {
  const { data, errors } = Papa.parse(text, { delimiter });
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    throw createFileProblem(`Row ${quoteError.row + 1} has a quotation mark that is not closed.`);
  }
  return data;
}

/**
 * Reads a CSV file as a spreadsheet saves it. Title rows, empty rows and repeated headers are
 * skipped. Each value is a trimmed string, and `rowNumber` is the one that the spreadsheet shows.
 * Throws the Problem `unreadable_file`, whose title names the cause.
 *
 * @param {Buffer} buffer
 * @param {import('./header.js').CsvColumn[]} columns
 * @returns {{ rows: { rowNumber: number, values: object }[], ignoredHeaders: string[] }}
 */
export function readCsv(buffer, columns) {
  const text = decodeText(buffer, 'CSV UTF-8').replace(/\r+\n|\r/g, '\n');
  const header = readHeader(text, columns);
  const rows = extractRows(parseRows(text, header.delimiter), { header, columns });
  if (rows.length === 0) throw createFileProblem('This file has no rows under its header.');
  return {
    rows,
    ignoredHeaders: header.cells.filter((cell, index) => cell && !header.cellColumns[index]),
  };
}
