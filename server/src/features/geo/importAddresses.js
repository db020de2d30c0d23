import { formatCount } from '@respruce/rules';
import { runInTransaction } from '../../context.js';
import { acquireAdvisoryLock } from '../../database/acquireAdvisoryLock.js';
import { parseAddressRow } from './addressRows.js';
import {
  createStagingTable,
  mergeStagedPoints,
  refreshLocalities,
  stagePoints,
} from './importQueries.js';

function parseNumberedRow({ rowNumber, values }) {
  try {
    return parseAddressRow(values);
  } catch (error) {
    throw new Error(`Row ${rowNumber}: ${error.message}.`, { cause: error });
  }
}

function describeSkippedRows(skipsByReason) {
  return [...skipsByReason].map(
    ([reason, { rowCount, firstRowNumber }]) =>
      `Skipped ${formatCount(rowCount, 'row')} ${reason}, first at row ${firstRowNumber}.`,
  );
}

/**
 * Adds address points in one transaction; an address that exists gets the new coordinates. Returns
 * `{ importedRowCount, warnings }`.
 *
 * @param {AsyncIterable<{ rowNumber: number, values: object }[]>} rowBatches Keyed by ADDRESS_COLUMNS.
 * @param {(rowCount: number) => void} [onProgress] Receives the number of usable rows so far.
 */
export function importAddresses(context, rowBatches, onProgress) {
  return runInTransaction(context, async (transaction) => {
    const skipsByReason = new Map();
    let importedRowCount = 0;

    function collectPoint(row) {
      const { point, skipReason } = parseNumberedRow(row);
      if (point) return [{ rowNumber: row.rowNumber, ...point }];
      const skips = skipsByReason.get(skipReason) ?? { rowCount: 0, firstRowNumber: row.rowNumber };
      skipsByReason.set(skipReason, { ...skips, rowCount: skips.rowCount + 1 });
      return [];
    }

    await acquireAdvisoryLock(transaction, 'address_import');
    await createStagingTable(transaction);
    for await (const rows of rowBatches) {
      const points = rows.flatMap(collectPoint);
      await stagePoints(transaction, points);
      importedRowCount += points.length;
      onProgress?.(importedRowCount);
    }

    const warnings = describeSkippedRows(skipsByReason);
    if (importedRowCount === 0) {
      throw new Error(['The file has no usable address.', ...warnings].join(' '));
    }
    await mergeStagedPoints(transaction);
    await refreshLocalities(transaction);
    return { importedRowCount, warnings };
  });
}
