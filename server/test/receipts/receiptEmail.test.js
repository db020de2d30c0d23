import { beforeEach, describe, expect, it } from 'vitest';
import { resendReceipt, voidReceipt } from '../../src/features/receipts/service.js';
import { createLocation } from '../factories/locations.js';
import { completeOrganization } from '../factories/organization.js';
import { buildGuest } from '../factories/users.js';
import { readPdfText } from '../support/readPdf.js';
import { buildReceiptRequest } from '../support/receiptRequests.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
const { headers } = buildGuest();

beforeEach(async () => {
  server.clock.set('2027-12-31T19:30:00-05:00');
  await completeOrganization(server);
});

async function submitReceipt(overrides) {
  const body = buildReceiptRequest(await createLocation(server), overrides);
  return (await server.api.post('/receipts').set(headers).send(body).expect(201)).body;
}

async function fetchReceipt(id) {
  return (await server.api.get(`/receipts/${id}`).set(headers).expect(200)).body;
}

async function deliverMessage() {
  await server.runJobs();
  const [{ text, html, attachments }] = server.mailbox.getMessages();
  return { text, html, pdf: await readPdfText(attachments[0].content) };
}

async function submitReceiptDuringOutage() {
  server.mailbox.setAvailable(false);
  const receipt = await submitReceipt();
  await server.runJobs();
  server.mailbox.setAvailable(true);
  return receipt;
}

describe('receipt content', () => {
  it.each(['text', 'html', 'pdf'])('has every IRS detail in the %s', async (format) => {
    const { number } = await submitReceipt();

    const content = (await deliverMessage())[format];

    for (const expectedText of [
      number,
      'Respruce Maine, Inc.',
      '12 Millrace Way, Westbrook, ME 04092',
      'EIN 00-1234567',
      'Alex Morin',
      'Bayside Hardware',
      'December 31, 2027',
      'ThinkPad T480',
      'Inkjet',
      'No goods or services were provided',
      'as far as the law allows',
      'Form 8283',
    ]) {
      expect(content).toContain(expectedText);
    }
  });

  it.each([
    ['text', '27" monitor <HDMI> & cable'],
    ['pdf', '27" monitor <HDMI> & cable'],
    ['html', '27&quot; monitor &lt;HDMI&gt; &amp; cable'],
  ])('keeps diacritics and markup characters in the %s', async (format, expectedDescription) => {
    await submitReceipt({
      donorName: 'Linh Nguyễn',
      items: [
        {
          category: 'Monitors',
          qty: 1,
          condition: 'working',
          description: '27" monitor <HDMI> & cable',
        },
      ],
    });

    const content = (await deliverMessage())[format];

    expect(content).toContain('Linh Nguyễn');
    expect(content).toContain(expectedDescription);
  });

  it('links to its verification page', async () => {
    const { verificationCode } = await submitReceipt();

    expect((await deliverMessage()).text).toContain(`${server.url}/verify/${verificationCode}`);
  });

  it('keeps the legal name that the organization had when the receipt was issued', async () => {
    await submitReceipt();
    await completeOrganization(server, { legalName: 'Renamed, Inc.' });

    expect((await deliverMessage()).pdf).toContain('Respruce Maine, Inc.');
  });
});

describe('receipt delivery', () => {
  it('is sent once the SMTP server accepts the message', async () => {
    const { id } = await submitReceipt();

    await server.runJobs();

    expect((await fetchReceipt(id)).emailStatus).toBe('sent');
  });

  it('is failed when the SMTP server is down', async () => {
    const { id } = await submitReceiptDuringOutage();

    expect((await fetchReceipt(id)).emailStatus).toBe('failed');
  });

  it('is retried by the job after the SMTP server recovers', async () => {
    const { id } = await submitReceiptDuringOutage();

    await server.runJobs({ includeDelayed: true });

    expect((await fetchReceipt(id)).emailStatus).toBe('sent');
  });

  it('keeps the number and the December 31 date when retried on January 2', async () => {
    const { id, number } = await submitReceiptDuringOutage();
    server.clock.set('2028-01-02T10:00:00-05:00');

    await server.api.post(`/receipts/${id}/retry`).set(headers).expect(200);

    expect((await deliverMessage()).text).toContain('Donation date: December 31, 2027');
    expect(await server.database('receipts')).toMatchObject([
      { number, donationDate: '2027-12-31' },
    ]);
  });

  it('sends one message however often the donor retries', async () => {
    const { id } = await submitReceiptDuringOutage();

    for (let index = 0; index < 3; index += 1) {
      await server.api.post(`/receipts/${id}/retry`).set(headers).expect(200);
      await server.runJobs({ includeDelayed: true });
    }

    expect(server.mailbox.getMessages()).toHaveLength(1);
  });

  it('goes to the corrected address when staff resend it', async () => {
    const { id } = await submitReceiptDuringOutage();

    await resendReceipt(server, id, 'corrected@example.org');
    await server.runJobs({ includeDelayed: true });

    expect(server.mailbox.getMessages()).toMatchObject([{ to: 'corrected@example.org' }]);
  });

  it('stops when the receipt is voided', async () => {
    const { id } = await submitReceiptDuringOutage();

    await voidReceipt(server, id, 'Entered twice');
    await server.runJobs({ includeDelayed: true });

    expect(server.mailbox.getMessages()).toEqual([]);
  });
});
