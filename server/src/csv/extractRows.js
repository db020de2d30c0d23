import { cleanCell } from './cleanCell.js';
import { createFileProblem } from './problems.js';

function isDataRow({ rowNumber, cells }, header) {
  const isHeaderRow = header.cells.every((cell, index) => cell === (cells[index] ?? ''));
  return rowNumber > header.rowIndex && cells.some(Boolean) && !isHeaderRow;
}

function assertNoExtraCells(rows, header) {
  const columnCount = header.cells.findLastIndex(Boolean) + 1;
  const longRow = rows.find(({ cells }) => cells.slice(columnCount).some(Boolean));
  if (longRow) {
    throw createFileProblem(
      `Row ${longRow.rowNumber} has more cells than the header. Name the extra column, or put quotation marks around text that contains "${header.delimiter}".`,
    );
  }
}

/**
 * Converts Papa Parse's rows to `{ rowNumber, values }`, with one value for each of `columns`.
 * Title rows, empty rows and header rows are left out.
 */
export function extractRows(parsedRows, { header, columns, firstRowNumber = 1 }) {
  const rows = parsedRows
    .map((cells, index) => ({ rowNumber: firstRowNumber + index, cells: cells.map(cleanCell) }))
    .filter((row) => isDataRow(row, header));
  assertNoExtraCells(rows, header);
  const cellIndexes = columns.map((column) => [column.key, header.cellColumns.indexOf(column)]);
  return rows.map(({ rowNumber, cells }) => ({
    rowNumber,
    values: Object.fromEntries(cellIndexes.map(([key, index]) => [key, cells[index] ?? ''])),
  }));
}
