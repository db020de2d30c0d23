import { TAX_STATEMENTS } from '@respruce/rules';
import { beforeEach, expect, it } from 'vitest';
import { voidReceipt } from '../../src/features/receipts/service.js';
import { completeOrganization } from '../factories/organization.js';
import { createReceipt } from '../factories/receipts.js';
import { buildGuest, createSignedInUser } from '../factories/users.js';
import { downloadPdfText } from '../support/documents.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let donor;

beforeEach(async () => {
  server.clock.set('2027-01-08T10:00:00-05:00');
  await completeOrganization(server);
  donor = await createSignedInUser(server);
});

function addReceipt(overrides) {
  return createReceipt(server, {
    owner: { userId: donor.user.id },
    donatedAt: '2026-06-01T12:00:00Z',
    ...overrides,
  });
}

function postStatement({ headers } = donor) {
  return server.api.post('/giving-statements').set(headers).send({ taxYear: 2026 });
}

it('lists the receipts of the local tax year only', async () => {
  const decemberReceipt = await addReceipt({ donatedAt: '2026-12-31T23:30:00-05:00' });
  const januaryReceipt = await addReceipt({ donatedAt: '2027-01-01T00:00:00-05:00' });

  const text = await downloadPdfText(await postStatement());

  expect(text).toContain(
    `Dec 31, 2026 ${decemberReceipt.number} Westbrook warehouse Laptops ThinkPad T480 Working 2 Total 2`,
  );
  expect(text).not.toContain(januaryReceipt.number);
});

it("carries the receipt's IRS wording and no other amount", async () => {
  await addReceipt();

  const text = await downloadPdfText(await postStatement());

  expect(text).toContain(TAX_STATEMENTS.join(' '));
  expect(text.match(/\$\d+/g)).toEqual(['$500']);
});

it('names the donor of each receipt when they differ', async () => {
  await addReceipt();
  await addReceipt({ donorName: 'Bea Coombs' });

  expect(await downloadPdfText(await postStatement())).toMatch(/From Alex Morin.*From Bea Coombs/);
});

it('is voided with one of its receipts', async () => {
  const receipt = await addReceipt();
  await postStatement();

  await voidReceipt(server, receipt.id, 'Duplicate');

  expect(await server.database('documents')).toMatchObject([
    { voidReason: 'A receipt in this statement was voided.' },
  ]);
});

it('leaves out a void receipt', async () => {
  await addReceipt();
  const { id, number } = await addReceipt();
  await voidReceipt(server, id, 'Duplicate');

  expect(await downloadPdfText(await postStatement())).not.toContain(number);
});

it("does not use another person's receipts", async () => {
  await addReceipt();

  expect((await postStatement(buildGuest())).body.code).toBe('no_eligible_receipts');
});
