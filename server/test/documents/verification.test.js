import { beforeEach, describe, expect, it } from 'vitest';
import { voidDocument } from '../../src/features/documents/service.js';
import { voidReceipt } from '../../src/features/receipts/service.js';
import { createCertificate, createCertificatePickup } from '../factories/documents.js';
import { completeOrganization } from '../factories/organization.js';
import { createReceipt } from '../factories/receipts.js';
import { getPageText } from '../support/adminClient.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

beforeEach(() => completeOrganization(server));

async function getVerificationText({ verificationCode }) {
  return getPageText(await server.api.get(`/verify/${verificationCode}`).expect(200));
}

async function issueTestCertificate() {
  return createCertificate(server, await createCertificatePickup(server));
}

describe('the verification page', () => {
  it("shows a receipt's kind, name, date and total", async () => {
    const receipt = await createReceipt(server, {
      donorName: 'Alex <b>Morin</b>',
      donatedAt: '2026-06-01T12:00:00Z',
    });

    expect(await getVerificationText(receipt)).toMatch(
      /Valid .* Donation receipt .* Donor Alex <b>Morin<\/b> Donation date June 1, 2026 Items 2/,
    );
  });

  it("shows a document's details as they were when it was issued", async () => {
    const certificate = await issueTestCertificate();
    await completeOrganization(server, { legalName: 'Renamed, Inc.' });
    await server.database('drives').delete();

    expect(await getVerificationText(certificate)).toMatch(
      /Issued by Respruce Maine, Inc. Donor Harbor Dental .* Drives 2/,
    );
  });

  it('shows no contact details', async () => {
    const receiptText = await getVerificationText(await createReceipt(server));
    const certificateText = await getVerificationText(await issueTestCertificate());

    expect(receiptText + certificateText).not.toMatch(/@|\(207\)|, ME /);
  });

  it('marks a void receipt', async () => {
    const receipt = await voidReceipt(server, (await createReceipt(server)).id, 'Duplicate');

    expect(await getVerificationText(receipt)).toContain('Void We issued this document');
  });

  it('marks a void document without giving the reason', async () => {
    const document = await voidDocument(server, (await issueTestCertificate()).id, 'Private note');

    const text = await getVerificationText(document);

    expect(text).toContain('Void We issued this document');
    expect(text).not.toContain('Private note');
  });

  it('accepts a typed code in lowercase, with spaces and look-alike letters', async () => {
    await createReceipt(server);
    await server.database('receipts').update({ verificationCode: '01ABC-11111-22222-33333' });

    const response = await server.api.get('/verify').query({ code: 'olabc 11111 22222 33333' });

    expect(getPageText(response)).toContain('Alex Morin');
  });

  it.each(['00000-00000-00000-00000', '%00', '%E0'])(
    'is a 404 page for the code "%s"',
    async (code) => {
      const response = await server.api.get(`/verify/${code}`);

      expect(response.status).toBe(404);
      expect(getPageText(response)).toContain('No document has this code');
    },
  );

  it('refuses the 301st check from one address', async () => {
    await server.api.get('/verify/A');
    await server.database('rateLimits').update({ points: 299 });
    await server.api.get('/verify/A').expect(404);

    const response = await server.api.get('/verify/A');

    expect(response.status).toBe(429);
    expect(getPageText(response)).toContain('Too many checks');
  });
});
