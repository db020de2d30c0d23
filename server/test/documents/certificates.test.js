import { beforeEach, describe, expect, it } from 'vitest';
import { voidDocument } from '../../src/features/documents/service.js';
import { createCertificate, createCertificatePickup } from '../factories/documents.js';
import { completeOrganization } from '../factories/organization.js';
import { buildGuest, createSignedInUser } from '../factories/users.js';
import { buildDrives, downloadPdfPages } from '../support/documents.js';
import { readPdfText } from '../support/readPdf.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let donor;
let pickup;

beforeEach(async () => {
  await completeOrganization(server);
  donor = await createSignedInUser(server);
  pickup = await createCertificatePickup(server, { userId: donor.user.id });
});

function getState({ headers } = donor) {
  return server.api.get(`/pickups/${pickup.id}/certificate`).set(headers);
}

function postPdfLink({ headers } = donor) {
  return server.api.post(`/pickups/${pickup.id}/certificate/pdf-link`).set(headers);
}

function listCertificateMessages() {
  return server.mailbox
    .getMessages()
    .filter(({ subject }) => subject.startsWith('Your data destruction certificate'));
}

describe('a certificate', () => {
  it('is pending until staff issue it', async () => {
    expect((await getState()).body).toEqual({ status: 'pending' });
  });

  it('prints each of 80 drives whole, under a header on its page', async () => {
    const drives = buildDrives(80);
    await createCertificate(server, pickup, drives);

    const pages = await downloadPdfPages(await postPdfLink());

    drives.forEach(({ serialNumber }, index) => {
      const row = `${index + 1} ${serialNumber} Seagate BarraCuda 1 TB HDD Purge hdparm 9.65 Passed Linh Nguyễn Dec 3, 2026`;
      expect(pages.find((page) => page.includes(row))).toContain('No. Serial number and drive');
    });
    expect(pages[0]).toContain('sanitized 80 drives received from Harbor Dental');
  });

  it('is e-mailed to the donor as a PDF', async () => {
    const { verificationCode } = await createCertificate(server, pickup);

    await server.runJobs();

    const [message] = listCertificateMessages();
    expect(message.to).toBe('office@example.org');
    expect(await readPdfText(message.attachments[0].content)).toContain(verificationCode);
  });

  it.each([
    { method: null },
    { tool: null },
    { verification: 'failed' },
    { technician: null },
    { sanitizedOn: null },
  ])('is refused while one drive has %j', async (overrides) => {
    const drives = [...buildDrives(1), ...buildDrives(1, { serialNumber: 'B2', ...overrides })];

    await expect(createCertificate(server, pickup, drives)).rejects.toMatchObject({
      code: 'drives_incomplete',
    });
  });

  it('is refused with no drives', async () => {
    await expect(createCertificate(server, pickup, [])).rejects.toMatchObject({
      code: 'drives_incomplete',
    });
  });

  it.each([
    ['another user', () => createSignedInUser(server)],
    ['a guest', buildGuest],
  ])('is hidden from %s', async (_, createCaller) => {
    await createCertificate(server, pickup);
    const caller = await createCaller();

    expect((await getState(caller)).status).toBe(404);
    expect((await postPdfLink(caller)).status).toBe(404);
  });
});

describe('a void certificate', () => {
  beforeEach(async () => {
    const { id } = await createCertificate(server, pickup);
    await voidDocument(server, id, 'Wrong serial number');
  });

  it('cannot be downloaded', async () => {
    expect((await postPdfLink()).status).toBe(404);
  });

  it('is not e-mailed', async () => {
    await server.runJobs();

    expect(listCertificateMessages()).toEqual([]);
  });

  it('can be replaced', async () => {
    const { number } = await createCertificate(server, pickup, buildDrives(3));

    expect((await getState()).body).toMatchObject({ status: 'issued', number, driveCount: 3 });
  });
});
