// PostgreSQL accepts at most 65,535 parameters in one statement.
const BATCH_ROW_COUNT = 1000;

/** Yields slices of `rows` that each fit in one insert statement. */
export function* splitIntoBatches(rows) {
  for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
    yield rows.slice(offset, offset + BATCH_ROW_COUNT);
  }
}
