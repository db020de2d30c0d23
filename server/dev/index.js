// Development entry: creates the database, loads sample data and starts MailDev with the server.
import cors from 'cors';
import express from 'express';
import pretty from 'pino-pretty';
import { createApp } from '../src/app.js';
import { loadConfig } from '../src/config.js';
import { createContext } from '../src/context.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { startServer, stopOnSignal } from '../src/server.js';
import { DEVELOPMENT_DATABASE_URL, ensureDatabase } from './ensureDatabase.js';
import { startMailDev } from './mailDev.js';
import { createPassEnvironment } from './passCertificate.js';
import { loadSampleData } from './sampleData/index.js';

const { PORT = '4000', MAILDEV_PORT = '1080', MAILDEV_SMTP_PORT = '1025' } = process.env;

const config = loadConfig({
  DATABASE_URL: DEVELOPMENT_DATABASE_URL,
  PUBLIC_BASE_URL: `http://localhost:${PORT}`,
  SMTP_URL: `smtp://127.0.0.1:${MAILDEV_SMTP_PORT}`,
  MAIL_FROM: 'Respruce <hello@example.org>',
  SESSION_SECRET: 'development-only-session-secret-value',
  LOG_LEVEL: 'warn',
  ...(await createPassEnvironment()),
  ...process.env,
});

await ensureDatabase(config.databaseUrl);
const context = createContext(config, { logStream: pretty({ sync: true }) });
await migrateDatabase(context);
await loadSampleData(context);
await startMailDev({ webPort: Number(MAILDEV_PORT), smtpPort: Number(MAILDEV_SMTP_PORT) });

// The browser preview is served from another origin.
const app = express().use(cors(), createApp(context, { validateResponses: true }));
stopOnSignal(context, await startServer(context, app));

console.log(`
  App preview  http://localhost:8081
  API          ${config.publicBaseUrl}
  Staff admin  ${config.publicBaseUrl}/admin
  MailDev      http://localhost:${MAILDEV_PORT}
  Test logins  dev/accounts.json
`);
