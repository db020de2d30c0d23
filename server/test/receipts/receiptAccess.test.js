import { MINUTE_MS } from '@respruce/rules';
import { beforeEach, describe, expect, it } from 'vitest';
import { voidReceipt } from '../../src/features/receipts/service.js';
import { createLocation } from '../factories/locations.js';
import { completeOrganization } from '../factories/organization.js';
import { createReceipt } from '../factories/receipts.js';
import { buildGuest, createSignedInUser } from '../factories/users.js';
import { readPdfText } from '../support/readPdf.js';
import { buildReceiptRequest } from '../support/receiptRequests.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
const guest = buildGuest();

beforeEach(() => completeOrganization(server));

async function submitReceipt(headers) {
  const body = buildReceiptRequest(await createLocation(server));
  return (await server.api.post('/receipts').set(headers).send(body).expect(201)).body;
}

async function listReceipts(headers, query = {}) {
  return (await server.api.get('/receipts').query(query).set(headers).expect(200)).body;
}

describe('receipt ownership', () => {
  it.each([
    ['get', ''],
    ['post', '/retry'],
    ['post', '/pdf-link'],
  ])("hides a guest's receipt from another guest on %s /receipts/:id%s", async (method, suffix) => {
    const { id } = await submitReceipt(guest.headers);

    const response = await server.api[method](`/receipts/${id}${suffix}`).set(buildGuest().headers);

    expect(response.status).toBe(404);
  });

  it("lists the installation's guest receipts for a signed-in user", async () => {
    const { id } = await submitReceipt(guest.headers);
    const { headers } = await createSignedInUser(server);

    expect((await listReceipts({ ...guest.headers, ...headers })).items).toMatchObject([{ id }]);
  });

  it("does not list a user's receipt on the installation after sign-out", async () => {
    const { headers } = await createSignedInUser(server);
    await submitReceipt({ ...guest.headers, ...headers });

    expect((await listReceipts(guest.headers)).items).toEqual([]);
  });

  it("lists receipts sent to the account's e-mail address", async () => {
    const { id, email } = await submitReceipt(guest.headers);
    const { headers } = await createSignedInUser(server, { email });

    expect((await listReceipts(headers)).items).toMatchObject([{ id }]);
  });
});

describe('GET /receipts', () => {
  it('pages through receipts with the same timestamp without a gap or a repeat', async () => {
    const { user, headers } = await createSignedInUser(server);
    const donation = { email: user.email, donatedAt: '2026-06-01T12:00:00Z' };
    const receipts = await Promise.all([1, 2, 3].map(() => createReceipt(server, donation)));

    const firstPage = await listReceipts(headers, { limit: 2 });
    const lastPage = await listReceipts(headers, { limit: 2, cursor: firstPage.nextCursor });

    const listedIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(receipts.map(({ id }) => id).sort());
    expect(lastPage.nextCursor).toBeUndefined();
  });
});

describe('GET /receipt-totals', () => {
  it('counts valid receipts by the local year of the donation', async () => {
    const {
      user: { email },
      headers,
    } = await createSignedInUser(server);
    await createReceipt(server, { email, donatedAt: '2025-12-31T23:30:00-05:00' });
    const { id } = await createReceipt(server, { email, donatedAt: '2026-02-01T12:00:00-05:00' });
    await voidReceipt(server, id, 'Entered twice');

    const { body } = await server.api.get('/receipt-totals').set(headers).expect(200);

    expect(body.items).toEqual([{ taxYear: 2025, receiptCount: 1, itemCount: 2 }]);
  });
});

describe('receipt PDF link', () => {
  async function createPdfUrl(id) {
    return (await server.api.post(`/receipts/${id}/pdf-link`).set(guest.headers).expect(201)).body
      .url;
  }

  it('opens without a token', async () => {
    const { id, number } = await submitReceipt(guest.headers);

    const response = await fetch(await createPdfUrl(id));

    expect(await readPdfText(await response.arrayBuffer())).toContain(number);
  });

  it('expires after 2 minutes', async () => {
    const { id } = await submitReceipt(guest.headers);
    const url = await createPdfUrl(id);

    server.clock.advance(2 * MINUTE_MS);

    expect((await fetch(url)).status).toBe(404);
  });
});
