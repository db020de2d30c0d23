import { buildKnexConfig } from './src/database/createDatabase.js';

export default buildKnexConfig(process.env.DATABASE_URL);
