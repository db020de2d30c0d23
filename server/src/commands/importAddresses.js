import path from 'node:path';
import { formatCount } from '@respruce/rules';
import { cleanEnv, str } from 'envalid';
import { streamCsvFile } from '../csv/streamCsvFile.js';
import { createDatabase } from '../database/createDatabase.js';
import { migrateDatabase } from '../database/migrateDatabase.js';
import { ADDRESS_COLUMNS } from '../features/geo/addressRows.js';
import { importAddresses } from '../features/geo/importAddresses.js';
import { createLogger } from '../logger.js';

const USAGE =
  'Usage: npm run import-addresses -- FILE\nFILE is an OpenAddresses .csv or .csv.gz file.';
const PROGRESS_ROW_INTERVAL = 50_000;
const MESSAGES_BY_ERROR_CODE = {
  ERR_ENCODING_INVALID_ENCODED_DATA:
    'The file is not UTF-8 text. Save it as "CSV UTF-8", or name it .gz if it is gzipped.',
  Z_BUF_ERROR: 'The gzip file is truncated.',
  Z_DATA_ERROR: 'The file is not valid gzip data.',
  ECONNREFUSED: 'The PostgreSQL server in DATABASE_URL refused the connection.',
};

function createProgressReporter() {
  let reportedRowCount = 0;
  return function reportProgress(rowCount) {
    if (rowCount - reportedRowCount < PROGRESS_ROW_INTERVAL) return;
    reportedRowCount = rowCount;
    console.error(`Read ${formatCount(rowCount, 'row')}`);
  };
}

const fileArguments = process.argv.slice(2);
if (fileArguments.length !== 1 || fileArguments[0].startsWith('-')) {
  console.error(USAGE);
  process.exit(2);
}

// npm runs scripts in the package's directory, and sets INIT_CWD to where it was called.
const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileArguments[0]);
const { DATABASE_URL: databaseUrl } = cleanEnv(process.env, { DATABASE_URL: str() });
const logger = createLogger('error');
const context = { config: { databaseUrl }, logger, database: createDatabase(databaseUrl, logger) };

try {
  await migrateDatabase(context);
  const rowBatches = streamCsvFile(filePath, ADDRESS_COLUMNS);
  const result = await importAddresses(context, rowBatches, createProgressReporter());
  console.log(
    [`Imported ${formatCount(result.importedRowCount, 'row')}.`, ...result.warnings].join('\n'),
  );
} catch (error) {
  console.error(`Nothing was imported. ${MESSAGES_BY_ERROR_CODE[error.code] ?? error.message}`);
  process.exitCode = 1;
} finally {
  await context.database.destroy();
}
