import { createApp } from './app.js';
import { loadConfig } from './config.js';
import { createContext } from './context.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { startServer, stopOnSignal } from './server.js';

const context = createContext(loadConfig(process.env));
await migrateDatabase(context);
const stopServer = await startServer(context, createApp(context));
stopOnSignal(context, stopServer);
