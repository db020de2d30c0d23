const { randomBytes } = require('node:crypto');

// The browser tests use four consecutive ports of their own, so they can run beside `npm run dev`.
const FIRST_PORT = Number(process.env.E2E_FIRST_PORT ?? 4100);
const PORTS = {
  api: FIRST_PORT,
  preview: FIRST_PORT + 1,
  mailDev: FIRST_PORT + 2,
  smtp: FIRST_PORT + 3,
};

// Playwright's workers inherit the variable, and so agree on the name.
process.env.E2E_DATABASE_NAME ??= `respruce_e2e_${randomBytes(4).toString('hex')}`;
const DATABASE_NAME = process.env.E2E_DATABASE_NAME;
const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432',
);
databaseUrl.pathname = `/${DATABASE_NAME}`;

module.exports = {
  PORTS,
  DATABASE_NAME,
  DATABASE_URL: databaseUrl.href,
  API_URL: `http://localhost:${PORTS.api}`,
  PREVIEW_URL: `http://localhost:${PORTS.preview}`,
  MAILDEV_URL: `http://127.0.0.1:${PORTS.mailDev}`,
  // With E2E_REUSE_SERVERS=1, servers already on these ports are used and their data is kept.
  REUSE_SERVERS: Boolean(process.env.E2E_REUSE_SERVERS),
};
