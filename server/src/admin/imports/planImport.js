import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { formatCount } from '@respruce/rules';
import {
  clearPlaceholders,
  findFormulaErrorKey,
  FORMULA_ERROR_MESSAGE,
} from '../../csv/placeholderCells.js';
import { createFileProblem } from '../../csv/problems.js';
import { readCsv } from '../../csv/readCsv.js';
import { FormError } from '../forms/submitForm.js';
import { readJson } from './readJson.js';

const IMPORT_MAX_ROW_COUNT = 25_000;

const ROWS_PER_TASK = 200;
const QUOTED_VALUE_MAX_LENGTH = 60;

/**
 * What an import would do with one row.
 *
 * @typedef {object} PlannedRow
 * @property {number} rowNumber
 * @property {'new' | 'replaced' | 'skipped' | 'invalid'} status
 * @property {string[]} [errors] For an invalid row.
 * @property {string[]} [cells] The preview's cells.
 * @property {string} [note]
 * @property {object} [record] What the importer's `saveRecords` receives.
 */

/** Returns `{ rows, ignoredHeaders }`, or throws the Problem `unreadable_file`. */
export function readImportFile({ format, columns }, buffer) {
  const file = format === 'CSV' ? readCsv(buffer, columns) : readJson(buffer, columns);
  if (file.rows.length > IMPORT_MAX_ROW_COUNT) {
    throw createFileProblem(
      `This file has more than ${formatCount(IMPORT_MAX_ROW_COUNT, 'row')}. Split it and import each part.`,
    );
  }
  return file;
}

/** Empties the cells that hold a placeholder such as "N/A", and refuses a failed formula. */
function cleanValues(values) {
  const errorKey = findFormulaErrorKey(values);
  if (errorKey) throw new FormError({ [errorKey]: FORMULA_ERROR_MESSAGE });
  return clearPlaceholders(values);
}

function describeErrors({ errors }, columns, values) {
  return Object.entries(errors).map(([name, message]) => {
    if (!name) return message;
    const label = columns.find(({ key }) => key === name)?.label ?? name;
    const text = typeof values[name] === 'string' && values[name].slice(0, QUOTED_VALUE_MAX_LENGTH);
    return text ? `${label} “${text}”: ${message}` : `${label}: ${message}`;
  });
}

/**
 * Decides what importing a file would do, and changes nothing. An importer's `createRowPlanner`
 * loads what the rows refer to, and returns a function that plans one row or throws FormError.
 *
 * @returns {Promise<{ rows: PlannedRow[], ignoredHeaders: string[] }>}
 */
export async function planImport(context, importer, buffer) {
  const { rows, ignoredHeaders } = readImportFile(importer, buffer);
  const planRow = await importer.createRowPlanner(context, rows);
  const plannedRows = [];
  for (const [index, { rowNumber, values }] of rows.entries()) {
    if (index % ROWS_PER_TASK === 0) await yieldToEventLoop();
    try {
      plannedRows.push({ rowNumber, ...(await planRow(cleanValues(values), rowNumber)) });
    } catch (error) {
      if (!(error instanceof FormError)) throw error;
      const errors = describeErrors(error, importer.columns, values);
      plannedRows.push({ rowNumber, status: 'invalid', errors });
    }
  }
  return { rows: plannedRows, ignoredHeaders };
}
