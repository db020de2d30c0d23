import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createDatabase } from '../../src/database/createDatabase.js';
import { createLocation } from '../factories/locations.js';
import { completeOrganization } from '../factories/organization.js';
import { buildGuest } from '../factories/users.js';
import { callOperation } from '../support/operations.js';
import { startProductionServer } from '../support/productionServer.js';
import { buildReceiptRequest } from '../support/receiptRequests.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { startTestMailbox } from '../support/testMailbox.js';

async function createEmptyInstallation() {
  const [testDatabase, mailbox] = await Promise.all([createTestDatabase(), startTestMailbox()]);
  const database = createDatabase(testDatabase.url);
  onTestFinished(async () => {
    await Promise.all([database.destroy(), mailbox.stop()]);
    await testDatabase.drop();
  });
  return {
    database,
    mailbox,
    environment: { DATABASE_URL: testDatabase.url, SMTP_URL: mailbox.url },
  };
}

describe('the production entry', { timeout: 90_000 }, () => {
  it('starts with no account, site or organization details', async () => {
    const { database, environment } = await createEmptyInstallation();

    await startProductionServer(environment);

    expect(await database('users')).toEqual([]);
    expect(await database('locations')).toEqual([]);
    expect(await database('organization')).toMatchObject([{ legalName: null }]);
  });

  it('e-mails a receipt with its PDF', async () => {
    const { database, mailbox, environment } = await createEmptyInstallation();
    const { url } = await startProductionServer(environment);
    await completeOrganization({ database });
    const body = buildReceiptRequest(await createLocation({ database }));

    await callOperation(url, 'createReceipt', { ...buildGuest(), body });

    const message = await vi.waitUntil(() => mailbox.getMessages()[0], 30_000);
    expect(message.attachments).toMatchObject([{ contentType: 'application/pdf' }]);
  });

  it('sends no CORS header', async () => {
    const { environment } = await createEmptyInstallation();
    const { url } = await startProductionServer(environment);

    const response = await fetch(`${url}/locations`, {
      headers: { Origin: 'https://example.com' },
    });

    expect(response.headers.get('Access-Control-Allow-Origin')).toBeNull();
  });

  it('migrates once when two instances start together', async () => {
    const { environment } = await createEmptyInstallation();

    const instances = await Promise.all([1, 2].map(() => startProductionServer(environment)));

    const responses = await Promise.all(instances.map(({ url }) => fetch(`${url}/health`)));
    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });

  it('exits with code 0 on SIGTERM', async () => {
    const { environment } = await createEmptyInstallation();
    const { url, stop } = await startProductionServer(environment);
    await fetch(`${url}/health`);

    expect(await stop('SIGTERM')).toBe(0);
  });

  it('refuses to start without SESSION_SECRET, and names it', async () => {
    const { environment } = await createEmptyInstallation();

    const start = startProductionServer({ ...environment, SESSION_SECRET: undefined });

    await expect(start).rejects.toThrow('SESSION_SECRET');
  });
});
