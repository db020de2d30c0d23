import { formatCount } from '@respruce/rules';
import { DATE_MESSAGE, parseDateCell } from '../../csv/dateCells.js';
import {
  clearPlaceholders,
  findFormulaErrorKey,
  FORMULA_ERROR_MESSAGE,
} from '../../csv/placeholderCells.js';
import { createFileProblem } from '../../csv/problems.js';
import { readCsv } from '../../csv/readCsv.js';
import { hasSameSerialNumber, MAX_DRIVE_COUNT } from '../../features/documents/drives.js';
import { TOO_MANY_DRIVES } from '../../features/documents/problems.js';
import { createDriveSchema } from './driveSchema.js';

export const DRIVE_COLUMNS = [
  { key: 'make', label: 'Make', aliases: ['Manufacturer', 'Brand', 'Vendor'] },
  { key: 'model', label: 'Model', aliases: ['Model number'] },
  { key: 'serialNumber', label: 'Serial number', aliases: ['Serial', 'Serial no', 'S/N'] },
  { key: 'mediaType', label: 'Media type', aliases: ['Media', 'Type', 'Drive type'] },
  { key: 'method', label: 'Method', aliases: ['Sanitization method'], isOptional: true },
  { key: 'tool', label: 'Tool', aliases: ['Tool used', 'Software'], isOptional: true },
  { key: 'verification', label: 'Verification', aliases: ['Verified', 'Result'], isOptional: true },
  { key: 'technician', label: 'Technician', aliases: ['Tech', 'Operator'], isOptional: true },
  {
    key: 'sanitizedOn',
    label: 'Date',
    aliases: ['Date sanitized', 'Date wiped'],
    isOptional: true,
  },
];

const METHOD_SPELLINGS = {
  clear: ['clear', 'cleared'],
  purge: ['purge', 'purged'],
  destroy: ['destroy', 'destroyed'],
};
const VERIFICATION_SPELLINGS = {
  passed: ['passed', 'pass', 'verified', 'success', 'ok', 'yes', 'true'],
  failed: ['failed', 'fail', 'no', 'false'],
};
const CHOICE_MESSAGES = {
  method: 'Write Clear, Purge or Destroy.',
  verification: 'Write Passed or Failed.',
};

const MAX_LISTED_ERROR_COUNT = 3;
const TIME_SUFFIX_PATTERN = /[ T]\d{1,2}:\d\d(:\d\d)?( ?[AP]M)?$/i;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

function normalizeChoice(cell, spellings) {
  return (
    Object.keys(spellings).find((value) => spellings[value].includes(cell.toLowerCase())) ?? cell
  );
}

/** Returns `{ drive }`, or the first error as `{ key, message }`. */
function parseRow(values, driveSchema, now) {
  const errorKey = findFormulaErrorKey(values);
  if (errorKey) return { key: errorKey, message: FORMULA_ERROR_MESSAGE };
  if (SCIENTIFIC_NOTATION_PATTERN.test(values.serialNumber)) {
    return {
      key: 'serialNumber',
      message: 'The spreadsheet rounded it. Format the column as text and enter it again.',
    };
  }
  const sanitizedOn =
    values.sanitizedOn && parseDateCell(values.sanitizedOn.replace(TIME_SUFFIX_PATTERN, ''), now);
  if (sanitizedOn === null) return { key: 'sanitizedOn', message: DATE_MESSAGE };

  const { data: drive, error } = driveSchema.safeParse({
    ...values,
    sanitizedOn,
    method: normalizeChoice(values.method, METHOD_SPELLINGS),
    verification: normalizeChoice(values.verification, VERIFICATION_SPELLINGS),
  });
  if (!error) return { drive };
  const { path, message } = error.issues[0];
  const [key] = path;
  return { key, message: CHOICE_MESSAGES[key] ?? message };
}

function describeError({ rowNumber, values }, { key, message }) {
  const { label } = DRIVE_COLUMNS.find((column) => column.key === key);
  return `Row ${rowNumber}, ${label}${values[key] && ` "${values[key].slice(0, 60)}"`}: ${message}`;
}

/** Returns `{ drives, ignoredHeaders }`. Throws `unreadable_file` if any row is invalid. */
export function readDriveCsv(buffer, now) {
  const { rows, ignoredHeaders } = readCsv(buffer, DRIVE_COLUMNS);
  if (rows.length > MAX_DRIVE_COUNT) throw createFileProblem(TOO_MANY_DRIVES.title);

  const driveSchema = createDriveSchema(now);
  const drives = [];
  const errors = [];
  for (const row of rows) {
    const { drive, ...error } = parseRow(clearPlaceholders(row.values), driveSchema, now);
    if (!drive) {
      errors.push(describeError(row, error));
    } else if (drives.some((other) => hasSameSerialNumber(other, drive))) {
      errors.push(
        describeError(row, { key: 'serialNumber', message: 'An earlier row has it too.' }),
      );
    } else {
      drives.push(drive);
    }
  }
  if (errors.length > 0) {
    const listedErrors = errors.slice(0, MAX_LISTED_ERROR_COUNT).join(' ');
    throw createFileProblem(
      `Nothing was imported. Fix ${formatCount(errors.length, 'row')} and try again. ${listedErrors}`,
    );
  }
  return { drives, ignoredHeaders };
}
