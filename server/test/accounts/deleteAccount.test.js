import { HOUR_MS } from '@respruce/rules';
import { beforeEach, describe, expect, it } from 'vitest';
import { insertAuditEntry } from '../../src/admin/audit/queries.js';
import { changeEmail, inviteUser, replaceBadge } from '../../src/features/accounts/service.js';
import { setBadgePhoto } from '../../src/features/badges/photos.js';
import { createDownloadLink } from '../../src/features/downloads/service.js';
import { createApplication } from '../factories/applications.js';
import { createCertificate, createCertificatePickup } from '../factories/documents.js';
import { createEquipmentRequest } from '../factories/equipmentRequests.js';
import { createNotification, setNotificationPreferences } from '../factories/notifications.js';
import { completeOrganization } from '../factories/organization.js';
import { createPickup } from '../factories/pickups.js';
import { createReceipt } from '../factories/receipts.js';
import { createCorrectionRequest, createShift } from '../factories/shifts.js';
import { createApiSession, createSignedInUser, createUser } from '../factories/users.js';
import { buildPhoto } from '../support/buildPhoto.js';
import { findTablesContaining } from '../support/searchDatabase.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { receiveSignInCode } from '../support/signInRequests.js';

const PRIVATE_TEXT = 'Private to this person';
const server = setUpTestServer();

beforeEach(async () => {
  server.clock.set('2027-03-02T12:00:00-05:00');
  await completeOrganization(server);
});

const deleteAccount = (headers) => server.api.delete('/me').set(headers);

function createOpenShift(userId) {
  const clockIn = new Date(server.clock.now() - 3 * HOUR_MS);
  return createShift(server, userId, { clockIn, inLat: 43.677, inLng: -70.3712 });
}

async function createAuditEntries(paths) {
  const { id: actorId } = await createUser(server, { role: 'staff' });
  const entry = { actorId, section: 'people', summary: 'Made a decision', note: PRIVATE_TEXT };
  for (const path of paths) await insertAuditEntry(server, { ...entry, path });
}

/** Gives a new user a record in every feature, with PRIVATE_TEXT in each free-text column. */
async function createUserWithEveryRecord() {
  const session = await createSignedInUser(server, { password: 'granite harbor lantern' });
  const { id: userId, email } = session.user;
  await receiveSignInCode(server, email);
  await setBadgePhoto(server, userId, await buildPhoto().toBuffer());
  const application = await createApplication(server, { email, message: PRIVATE_TEXT });
  await createOpenShift(userId);
  const correction = await createCorrectionRequest(server, userId, { reason: PRIVATE_TEXT });
  await createReceipt(server, { owner: { userId }, email });
  await createPickup(server, {
    userId,
    email,
    address: PRIVATE_TEXT,
    contactPhone: PRIVATE_TEXT,
    description: PRIVATE_TEXT,
    donorName: PRIVATE_TEXT,
    scheduleNote: PRIVATE_TEXT,
  });
  const equipmentRequest = await createEquipmentRequest(server, {
    userId,
    purpose: PRIVATE_TEXT,
    staffNote: PRIVATE_TEXT,
  });
  await createNotification(server, { userId, body: PRIVATE_TEXT });
  await setNotificationPreferences(server, userId, { pushToken: PRIVATE_TEXT });
  const file = { fileName: PRIVATE_TEXT, contentType: 'text/plain', content: Buffer.from('file') };
  await createDownloadLink(server, file, userId);
  const completedPickup = await createCertificatePickup(server, { userId, email });
  const document = await createCertificate(server, completedPickup);
  await createAuditEntries([
    `/admin/people/${userId}`,
    `/admin/people/applications/${application.id}`,
    `/admin/shifts/corrections/${correction.id}`,
    `/admin/equipment/${equipmentRequest.id}`,
    `/admin/documents/${document.id}`,
  ]);
  // This leaves a message to the user in the job queue.
  await replaceBadge(server, userId);
  return { ...session, document };
}

describe('DELETE /me', () => {
  it('leaves the e-mail address on issued receipts only', async () => {
    const { user, headers } = await createUserWithEveryRecord();

    await deleteAccount(headers).expect(204);

    expect(await findTablesContaining(server, user.email)).toEqual(['receipts']);
  });

  it('leaves only shifts, receipts, documents and audit summaries linked to the user', async () => {
    const { user, headers } = await createUserWithEveryRecord();

    await deleteAccount(headers).expect(204);

    expect(await findTablesContaining(server, user.id)).toEqual([
      'audit_entries',
      'documents',
      'receipts',
      'shifts',
      'users',
    ]);
  });

  it('leaves no text by or about the person in any table', async () => {
    const { headers } = await createUserWithEveryRecord();

    await deleteAccount(headers).expect(204);

    expect(await findTablesContaining(server, PRIVATE_TEXT)).toEqual([]);
  });

  it('keeps an issued document verifiable', async () => {
    const { headers, document } = await createUserWithEveryRecord();

    await deleteAccount(headers).expect(204);

    const page = await server.api.get(`/verify/${document.verificationCode}`).expect(200);
    expect(page.text).toContain('We issued this document. Check that your copy matches');
  });

  it("ends the link to a receipt's PDF", async () => {
    const { user, headers } = await createSignedInUser(server);
    const { id } = await createReceipt(server, { owner: { userId: user.id } });
    const link = await server.api.post(`/receipts/${id}/pdf-link`).set(headers).expect(201);

    await deleteAccount(headers).expect(204);

    await server.api.get(new URL(link.body.url).pathname).expect(404);
  });

  it('deletes the badge photo and the pickup photos', async () => {
    const { headers } = await createUserWithEveryRecord();

    await deleteAccount(headers).expect(204);

    expect(await server.database('files').pluck('id')).toEqual([]);
  });

  it("leaves another user's records alone", async () => {
    const { user: otherUser } = await createUserWithEveryRecord();
    const expectedTables = await findTablesContaining(server, otherUser.id);

    await deleteAccount((await createSignedInUser(server)).headers).expect(204);

    expect(await findTablesContaining(server, otherUser.id)).toEqual(expectedTables);
  });

  it('keeps only the id and name in the user row', async () => {
    const { user, headers } = await createUserWithEveryRecord();

    await deleteAccount(headers);

    const row = await server.database('users').where({ id: user.id }).first();
    const filledColumns = Object.keys(row).filter((column) => row[column] !== null);
    expect(filledColumns).toEqual(['id', 'displayName', 'deletedAt']);
  });

  it('closes an open shift and keeps it without coordinates', async () => {
    const { user, headers } = await createSignedInUser(server);
    await createOpenShift(user.id);

    await deleteAccount(headers);

    expect(await server.database('shifts')).toMatchObject([
      { userId: user.id, status: 'closed', netMinutes: 180, inLat: null, inLng: null },
    ]);
  });

  it('deletes an application that was sent from an earlier address', async () => {
    const user = await inviteUser(server, await createApplication(server));
    await changeEmail(server, user.id, 'new@example.org');
    const { token } = await createApiSession(server, user.id);

    await deleteAccount({ Authorization: `Bearer ${token}` });

    expect(await server.database('applications')).toEqual([]);
  });

  it('revokes the session', async () => {
    const { headers } = await createSignedInUser(server);

    await deleteAccount(headers);

    await server.api.get('/me').set(headers).expect(401);
  });

  it('frees the address for a new account', async () => {
    const { user, headers } = await createSignedInUser(server);
    await deleteAccount(headers);

    const newUser = await inviteUser(server, user);

    expect(newUser.id).not.toBe(user.id);
  });

  it('deletes a closed account', async () => {
    const { headers } = await createSignedInUser(server, { accountStatus: 'closed' });

    await deleteAccount(headers).expect(204);
  });

  it('refuses the last active staff account', async () => {
    await createUser(server, { role: 'staff', accountStatus: 'closed' });
    const { headers } = await createSignedInUser(server, { role: 'staff' });

    const response = await deleteAccount(headers);

    expect(response.body).toMatchObject({ status: 409, code: 'last_staff_account' });
  });

  it('refuses one of the last two staff accounts when both ask at once', async () => {
    const sessions = [
      await createSignedInUser(server, { role: 'staff' }),
      await createSignedInUser(server, { role: 'staff' }),
    ];

    const responses = await Promise.all(sessions.map(({ headers }) => deleteAccount(headers)));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });
});
