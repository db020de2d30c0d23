// Creates a staff account, or gives an existing account active staff rights.
import { parseArgs } from 'node:util';
import { DISPLAY_NAME_MAX_LENGTH, isValidEmail, normalizeEmail } from '@respruce/rules';
import { loadConfig } from '../config.js';
import { createContext } from '../context.js';
import { migrateDatabase } from '../database/migrateDatabase.js';
import { updateUser } from '../features/accounts/queries.js';
import { inviteUser } from '../features/accounts/service.js';

const USAGE = 'Usage: npm run create-staff -- --email ADDRESS --name "FULL NAME"';

function parseArguments() {
  const options = { email: { type: 'string' }, name: { type: 'string' } };
  const { email = '', name = '' } = parseArgs({ options }).values;
  if (!isValidEmail(email)) {
    throw new Error(`--email must be an e-mail address; received "${email}"`);
  }
  if (name.trim() === '' || name.length > DISPLAY_NAME_MAX_LENGTH) {
    throw new Error(`--name must have 1 to ${DISPLAY_NAME_MAX_LENGTH} characters`);
  }
  return { email: normalizeEmail(email), displayName: name };
}

async function createStaff(context, { email, displayName }) {
  await migrateDatabase(context);
  const user =
    (await updateUser(context, { email }, { role: 'staff', accountStatus: 'active' })) ??
    (await inviteUser(context, { email, displayName, role: 'staff' }));
  console.log(`${user.displayName} <${user.email}> is now staff.`);
  console.log(`Sign in with an e-mail code at ${context.config.publicBaseUrl}/admin`);
}

let profile;
try {
  profile = parseArguments();
} catch (error) {
  console.error(`${error.message}\n${USAGE}`);
  process.exit(2);
}

const context = createContext(loadConfig(process.env));
try {
  await createStaff(context, profile);
} finally {
  await context.database.destroy();
}
