import { beforeEach, describe, expect, it } from 'vitest';
import { findReceipt } from '../../src/features/receipts/queries.js';
import { retryReceiptEmail } from '../../src/features/receipts/service.js';
import { requestSignInCode } from '../../src/features/sessions/service.js';
import { enqueueMessage } from '../../src/mail/jobs.js';
import { createCertificate, createCertificatePickup } from '../factories/documents.js';
import { completeOrganization } from '../factories/organization.js';
import { createReceipt } from '../factories/receipts.js';
import { createUser } from '../factories/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const email = 'robin@example.org';
const server = setUpTestServer();

beforeEach(() => completeOrganization(server));

async function queueSignInCode() {
  await createUser(server, { email });
  await requestSignInCode(server, { email, ipAddress: '127.0.0.1' });
}

async function queueCertificate() {
  await createCertificate(server, await createCertificatePickup(server, { email }));
}

/** Refuses the first attempt of each queued job, then accepts any retry. */
async function refuseFirstAttempt(responseCode, text) {
  server.mailbox.refuseRecipients(responseCode, text);
  await server.runJobs();
  server.mailbox.reset();
  await server.runJobs({ includeDelayed: true });
}

describe.each([
  ['a receipt', () => createReceipt(server, { email })],
  ['a message', () => enqueueMessage(server, { to: email, subject: 'Welcome' })],
  ['a sign-in code', queueSignInCode],
  ['a certificate', queueCertificate],
])('%s', (_description, queueMail) => {
  beforeEach(async () => {
    await queueMail();
  });

  it('is not retried when its recipient does not exist', async () => {
    await refuseFirstAttempt(550, '5.1.1 No such user');

    expect(server.mailbox.getMessages()).toEqual([]);
  });

  it.each([
    [450, '4.2.0 Mailbox busy'],
    [554, '5.7.1 Relay access denied'],
  ])('is retried after the reply %i %s', async (responseCode, text) => {
    await refuseFirstAttempt(responseCode, text);

    expect(server.mailbox.getMessages()).toMatchObject([{ to: email }]);
  });

  it.each([450, 550])('logs a %i reply without the address', async (responseCode) => {
    await refuseFirstAttempt(responseCode, 'Refused');

    expect(server.logLines.join('')).toContain('SMTP delivery failed');
    expect(server.logLines.join('')).not.toContain(email);
  });
});

describe('a receipt whose recipient does not exist', () => {
  let receiptId;

  beforeEach(async () => {
    receiptId = (await createReceipt(server, { email })).id;
    await refuseFirstAttempt(550, '5.1.1 No such user');
  });

  it('is failed, with the reply for staff', async () => {
    expect(await findReceipt(server, receiptId)).toMatchObject({
      emailStatus: 'failed',
      emailError: expect.stringContaining('No such user'),
    });
  });

  it('is sent again when the donor retries', async () => {
    await retryReceiptEmail(server, receiptId);
    await server.runJobs();

    expect(server.mailbox.getMessages()).toMatchObject([{ to: email }]);
  });
});
