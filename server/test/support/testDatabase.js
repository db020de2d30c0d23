import { randomBytes } from 'node:crypto';
import pg from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';

function getDatabaseUrl(databaseName) {
  const url = new URL(SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runMaintenanceQuery(sql) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    return await client.query(sql);
  } finally {
    await client.end();
  }
}

export async function runDuringDatabaseOutage({ config }, callback) {
  const databaseName = new URL(config.databaseUrl).pathname.slice(1);
  await runMaintenanceQuery(`alter database ${databaseName} allow_connections false`);
  await runMaintenanceQuery(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${databaseName}'`,
  );
  try {
    return await callback();
  } finally {
    await runMaintenanceQuery(`alter database ${databaseName} allow_connections true`);
  }
}

/** Creates an empty database on the PostgreSQL server that DATABASE_URL names. */
export async function createTestDatabase() {
  const name = `respruce_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(`create database ${name} template template0 encoding 'UTF8'`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runMaintenanceQuery(`drop database ${name} with (force)`),
  };
}

/** Records the rows of a migrated database and returns a function that restores them. */
export async function snapshotDatabase(database) {
  const { rows: tables } = await database.raw(`
    select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
    from information_schema.columns
    join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER'
      and table_name not like 'knex%'
    group by table_name
  `);
  const copyStatements = tables.map(
    ({ name, columns }) => `create table snapshot.${name} as select ${columns} from ${name};`,
  );
  const restoreStatements = tables.map(
    ({ name, columns }) =>
      `insert into ${name} (${columns}) overriding system value table snapshot.${name};`,
  );
  await database.raw(`create schema snapshot; ${copyStatements.join('')}`);

  return async function restoreSnapshot() {
    await database.raw(`
      select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs));
      truncate ${tables.map(({ name }) => name).join(', ')};
      ${restoreStatements.join('')}
    `);
  };
}
