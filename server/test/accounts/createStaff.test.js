import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { createUser } from '../factories/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { postSession, receiveSignInCode } from '../support/signInRequests.js';

const COMMAND_PATH = fileURLToPath(new URL('../../src/commands/createStaff.js', import.meta.url));
const server = setUpTestServer();

function runCreateStaff(...commandArguments) {
  const { config } = server;
  return promisify(execFile)(process.execPath, [COMMAND_PATH, ...commandArguments], {
    env: {
      DATABASE_URL: config.databaseUrl,
      PUBLIC_BASE_URL: config.publicBaseUrl,
      SMTP_URL: config.smtpUrl,
      MAIL_FROM: config.mailFrom,
      SESSION_SECRET: config.sessionSecret,
    },
  });
}

describe('npm run create-staff', () => {
  it('creates a staff account that can sign in with a code', async () => {
    await runCreateStaff('--email', 'Dana@Example.org', '--name', 'Dana Thibodeau');

    const code = await receiveSignInCode(server, 'dana@example.org');
    const response = await postSession(server, { email: 'dana@example.org', code });

    expect(response.body.user).toMatchObject({ displayName: 'Dana Thibodeau', role: 'staff' });
  });

  it('gives an existing closed account active staff rights', async () => {
    const { id, email } = await createUser(server, { accountStatus: 'closed' });

    await runCreateStaff('--email', email, '--name', 'Robin Pelletier');

    expect(await server.database('users')).toMatchObject([
      { id, role: 'staff', accountStatus: 'active' },
    ]);
  });

  it('names the invalid option and prints the usage', async () => {
    await expect(runCreateStaff('--email', 'dana', '--name', 'Dana')).rejects.toMatchObject({
      code: 2,
      stderr: expect.stringMatching(/--email must be an e-mail address; received "dana"\nUsage:/),
    });
  });
});
