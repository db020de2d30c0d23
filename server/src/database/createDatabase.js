import { fileURLToPath } from 'node:url';
import knex from 'knex';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 8000;

// By default pg parses a date as local midnight and leaves a bigint, such as count(*), a string.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const propertyNamesByColumn = new Map();

function toPropertyName(columnName) {
  if (!propertyNamesByColumn.has(columnName)) {
    const propertyName = columnName.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase());
    propertyNamesByColumn.set(columnName, propertyName);
  }
  return propertyNamesByColumn.get(columnName);
}

function toColumnName(propertyName) {
  return propertyName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function convertRow(row) {
  if (row?.constructor !== Object) return row;
  const convertedRow = {};
  for (const columnName in row) convertedRow[toPropertyName(columnName)] = row[columnName];
  return convertedRow;
}

function convertResult(result) {
  if (Array.isArray(result)) return result.map(convertRow);
  if (result instanceof pg.Result) return { ...result, rows: result.rows.map(convertRow) };
  return convertRow(result);
}

// The default of 4 models a spinning disk, and makes name searches skip their trigram indexes.
function configureConnection(connection, done) {
  connection.query('set random_page_cost = 1.1', (error) => done(error, connection));
}

/**
 * Identifiers are camelCase in JavaScript and snake_case in SQL, including raw SQL. `pluck` reads
 * rows before they are converted, so it takes the snake_case name.
 */
export function buildKnexConfig(databaseUrl) {
  return {
    client: 'pg',
    connection: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    pool: { min: 0, max: 10, afterCreate: configureConnection },
    acquireConnectionTimeout: CONNECTION_TIMEOUT_MS,
    // Keeps bound values out of error messages, and therefore out of the logs.
    compileSqlOnError: false,
    migrations: { directory: fileURLToPath(new URL('../../migrations', import.meta.url)) },
    wrapIdentifier: (identifier, quoteIdentifier) => quoteIdentifier(toColumnName(identifier)),
    postProcessResponse: convertResult,
  };
}

export function createDatabase(databaseUrl, logger = console) {
  return knex({
    ...buildKnexConfig(databaseUrl),
    log: { warn: (message) => logger.warn(message), error: (message) => logger.error(message) },
  });
}
