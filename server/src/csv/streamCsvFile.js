import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { compose } from 'node:stream';
import { createGunzip } from 'node:zlib';
import Papa from 'papaparse';
import { extractRows } from './extractRows.js';
import { readHeader } from './header.js';

const BATCH_LINE_COUNT = 2000;

function readLines(filePath) {
  const decompression = /\.gz$/i.test(filePath) ? [createGunzip()] : [];
  const decoder = new TextDecoderStream('utf-8', { fatal: true });
  const input = compose(createReadStream(filePath), ...decompression, decoder);
  return createInterface({ input, crlfDelay: Infinity });
}

/** Yields the file's text in pieces that do not end inside a quoted cell. */
async function* readTextBatches(filePath) {
  let lines = [];
  let quoteCount = 0;
  for await (const line of readLines(filePath)) {
    lines.push(line);
    quoteCount += line.split('"').length - 1;
    // The second limit keeps a quotation mark that never closes from buffering the whole file.
    const lineLimit = quoteCount % 2 === 0 ? BATCH_LINE_COUNT : 2 * BATCH_LINE_COUNT;
    if (lines.length >= lineLimit) {
      yield lines.join('\n');
      lines = [];
      quoteCount = 0;
    }
  }
  yield lines.join('\n');
}

function parseBatch(text, { delimiter }, firstRowNumber) {
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
  if (errors.length > 0) {
    throw new Error(`Row ${firstRowNumber + errors[0].row}: ${errors[0].message}.`);
  }
  return data;
}

/**
 * Reads a CSV file, plain or with a .gz extension, by the rules of `readCsv` but in constant
 * memory. Yields arrays of `{ rowNumber, values }`.
 */
export async function* streamCsvFile(filePath, columns) {
  let header;
  let firstRowNumber = 1;

  for await (const text of readTextBatches(filePath)) {
    header ??= readHeader(text, columns);
    const parsedRows = parseBatch(text, header, firstRowNumber);
    yield extractRows(parsedRows, { header, columns, firstRowNumber });
    firstRowNumber += parsedRows.length;
  }
}
