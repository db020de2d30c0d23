import pg from 'pg';

export const DEVELOPMENT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/respruce_dev';

const UNKNOWN_DATABASE_CODE = '3D000';

async function runQuery(url, sql) {
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 5000 });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

async function createMissingDatabase(url) {
  try {
    await runQuery(url, 'select 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
    const name = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
    const maintenanceUrl = new URL(`/postgres${url.search}`, url);
    await runQuery(maintenanceUrl, `create database ${name} template template0 encoding 'UTF8'`);
  }
}

/** Creates the database if it is missing. Exits with one line if PostgreSQL is unreachable. */
export async function ensureDatabase(databaseUrl) {
  try {
    await createMissingDatabase(new URL(databaseUrl));
  } catch (error) {
    console.error(
      `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/respruce_dev`,
    );
    process.exit(1);
  }
}
