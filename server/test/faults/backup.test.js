import { execFileSync } from 'node:child_process';
import { describe, expect, it, onTestFinished } from 'vitest';
import { completeOrganization } from '../factories/organization.js';
import { callOperation } from '../support/operations.js';
import { startProductionServer } from '../support/productionServer.js';
import { readPdfText } from '../support/readPdf.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { buildValidRequest } from '../support/validRequests/index.js';

const server = setUpTestServer();

/** Runs the backup and restore commands of docs/deployment.md, and starts a server on the copy. */
async function startRestoredServer() {
  const { url: databaseUrl, drop } = await createTestDatabase();
  onTestFinished(drop);
  const dump = execFileSync('pg_dump', ['--format=custom', server.config.databaseUrl], {
    maxBuffer: Infinity,
  });
  execFileSync('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${databaseUrl}`], {
    input: dump,
  });
  const { url } = await startProductionServer({
    DATABASE_URL: databaseUrl,
    SMTP_URL: server.mailbox.url,
  });
  return { url };
}

async function prepareRequest(operationId) {
  await completeOrganization(server);
  return buildValidRequest(server, operationId);
}

async function fetchPdfText(baseUrl, operationId, request) {
  const { content } = await callOperation(baseUrl, operationId, request);
  const response = await fetch(JSON.parse(content).url);
  return (await readPdfText(await response.arrayBuffer())).replaceAll(new URL(baseUrl).host, '');
}

describe('a pg_dump restored into an empty database', { timeout: 90_000 }, () => {
  it('serves the same bytes for a photo, to the same session', async () => {
    const request = await prepareRequest('getPhoto');
    const { content } = await callOperation(server.url, 'getPhoto', request);

    const { url } = await startRestoredServer();

    expect(await callOperation(url, 'getPhoto', request)).toEqual({ status: 200, content });
  });

  it.each(['createReceiptPdfLink', 'createCertificatePdfLink'])(
    'gives the same document for %s',
    async (operationId) => {
      const request = await prepareRequest(operationId);
      const originalText = await fetchPdfText(server.url, operationId, request);

      const { url } = await startRestoredServer();

      expect(await fetchPdfText(url, operationId, request)).toBe(originalText);
    },
  );

  it('continues the receipt numbers', async () => {
    await prepareRequest('getReceipt');
    const request = await prepareRequest('createReceipt');
    const [{ serialNumber }] = await server.database('receipts');
    const { url } = await startRestoredServer();

    const { content } = await callOperation(url, 'createReceipt', request);

    expect(JSON.parse(content).number).toBe(`R-${serialNumber + 1}`);
  });
});
