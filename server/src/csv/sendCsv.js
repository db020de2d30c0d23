import { pipeline } from 'node:stream/promises';
import Papa from 'papaparse';

// Excel reads a file as UTF-8 only when it starts with a byte-order mark.
const BYTE_ORDER_MARK = '\uFEFF';
const BATCH_ROW_COUNT = 500;

// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

function formatRows(rows) {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

async function* generateCsv(columns, records) {
  const cellGetters = Object.values(columns);
  let rows = [Object.keys(columns)];
  yield BYTE_ORDER_MARK;
  for await (const record of records) {
    if (rows.length === BATCH_ROW_COUNT) {
      yield formatRows(rows);
      rows = [];
    }
    rows.push(cellGetters.map((getCell) => getCell(record)));
  }
  yield formatRows(rows);
}

/**
 * Streams a CSV download in constant memory.
 *
 * @param {Record<string, (record: object) => unknown>} columns A cell getter for each header.
 * @param {Iterable<object> | import('node:stream').Readable} records
 */
export async function sendCsv(response, fileName, columns, records) {
  response.attachment(fileName);
  try {
    await pipeline(records, (source) => generateCsv(columns, source), response);
  } catch (error) {
    const isCancelled = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isCancelled) throw error;
  }
}
