import { beforeEach, describe, expect, it } from 'vitest';
import { findReceipt } from '../../src/features/receipts/queries.js';
import { completeOrganization } from '../factories/organization.js';
import { createReceipt } from '../factories/receipts.js';
import { getPageText, signInAsStaff } from '../support/adminClient.js';
import { readPdfText } from '../support/readPdf.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let staff;

beforeEach(async () => {
  await completeOrganization(server);
  staff = await signInAsStaff(server);
});

describe('the receipt list', () => {
  it.each(['coombs bea', 'bea@exam', 'Bea@Example.org', 'co'])(
    'finds a donor by "%s"',
    async (searchText) => {
      await createReceipt(server);
      await createReceipt(server, { donorName: 'Bea Coombs', email: 'bea@example.org' });

      const text = await staff.getText(`/admin/receipts?q=${searchText}`);

      expect(text).toContain('Bea Coombs');
      expect(text).not.toContain('Alex Morin');
    },
  );

  it('finds a receipt by its number', async () => {
    const { number } = await createReceipt(server);
    await createReceipt(server);

    const text = await staff.getText(`/admin/receipts?q=${number}`);

    expect(text.match(/R-\d+/g)).toEqual([number]);
  });

  it('treats % in a search as text', async () => {
    await createReceipt(server);

    expect(await staff.getText('/admin/receipts?q=%25')).toContain('Nothing matches');
  });

  it('puts the 26th receipt on the second page', async () => {
    const oldestReceipt = await createReceipt(server);
    await Promise.all(Array.from({ length: 25 }, () => createReceipt(server)));

    const text = await staff.getText('/admin/receipts?q=alex&page=2');

    expect(text.match(/R-\d+/g)).toEqual([oldestReceipt.number]);
  });

  it('keeps the filters in the link to the next page', async () => {
    await Promise.all(Array.from({ length: 26 }, () => createReceipt(server)));

    const response = await staff.get('/admin/receipts?q=alex');

    expect(response.text).toContain('href="?q=alex&amp;page=2"');
  });
});

describe('a receipt page', () => {
  it('escapes markup in the donor name', async () => {
    const { id } = await createReceipt(server, { donorName: '<b>Alex</b>' });

    const response = await staff.get(`/admin/receipts/${id}`);

    expect(response.text).not.toContain('<b>');
    expect(getPageText(response)).toContain('<b>Alex</b>');
  });

  it('offers the PDF', async () => {
    const { id, number } = await createReceipt(server);

    const response = await staff.get(`/admin/receipts/${id}/pdf`);

    expect(await readPdfText(response.body)).toContain(number);
  });
});

describe('resending', () => {
  it('sends the same receipt to the corrected address', async () => {
    const { id, number } = await createReceipt(server, { email: 'alxe@example.org' });
    await server.runJobs();

    await staff.post(`/admin/receipts/${id}/resend`, { email: 'Alex@example.org' }).expect(303);
    await server.runJobs();

    expect(server.mailbox.getMessages().at(-1)).toMatchObject({
      to: 'alex@example.org',
      subject: `Your donation receipt ${number}`,
    });
  });

  it('keeps an invalid address in the form', async () => {
    const { id } = await createReceipt(server);

    const response = await staff.post(`/admin/receipts/${id}/resend`, { email: 'alex@"home' });

    expect(response.status).toBe(422);
    expect(response.text).toContain('value="alex@&quot;home"');
    expect(getPageText(response)).toContain('Enter an e-mail address');
  });
});

describe('voiding', () => {
  it('tells the donor why', async () => {
    const { id } = await createReceipt(server);

    await staff.post(`/admin/receipts/${id}/void`, { reason: 'Entered twice' });
    await server.runJobs();

    expect(server.mailbox.getMessages()).toMatchObject([
      { to: 'alex@example.org', text: expect.stringContaining('Entered twice') },
    ]);
  });

  it('is recorded in the audit log', async () => {
    const { id, number } = await createReceipt(server);

    await staff.post(`/admin/receipts/${id}/void`, { reason: 'Entered twice' });

    expect(await staff.getText('/admin/audit-log?section=receipts')).toContain(
      `Voided receipt ${number} Entered twice Dana Thibodeau`,
    );
  });

  it('keeps the first reason when it is submitted twice', async () => {
    const { id } = await createReceipt(server);
    await staff.post(`/admin/receipts/${id}/void`, { reason: 'Entered twice' });

    const response = await staff.post(`/admin/receipts/${id}/void`, { reason: 'Other' });

    expect(getPageText(response)).toContain('This receipt is void.');
    expect((await findReceipt(server, id)).voidReason).toBe('Entered twice');
    expect(await server.database('auditEntries')).toHaveLength(1);
  });
});
