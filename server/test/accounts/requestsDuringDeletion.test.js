import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createPassEnvironment } from '../../dev/passCertificate.js';
import { runInTransaction } from '../../src/context.js';
import { deleteAccount } from '../../src/features/accounts/deleteAccount.js';
import { declineCorrection } from '../../src/features/corrections/service.js';
import { completeOrganization } from '../factories/organization.js';
import { createCorrectionRequest } from '../factories/shifts.js';
import { createSignedInUser, createUser } from '../factories/users.js';
import { callOperation } from '../support/operations.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { buildValidRequest } from '../support/validRequests/index.js';

const server = setUpTestServer(createPassEnvironment());
let session;

beforeEach(async () => {
  await completeOrganization(server);
  session = await createSignedInUser(server);
});

function waitUntilQueryIsBlocked() {
  const findBlockedQuery = () =>
    server
      .database('pgStatActivity')
      .whereRaw("datname = current_database() and wait_event_type = 'Lock'")
      .first();
  return vi.waitUntil(findBlockedQuery, { timeout: 10_000 });
}

/** Starts `operation` after the deletion has locked the account and before it commits. */
async function runDuringDeletion(operation) {
  let outcome;
  await runInTransaction(server, async (transaction) => {
    await deleteAccount(transaction, session.user.id);
    outcome = operation().catch((error) => error);
    await waitUntilQueryIsBlocked();
  });
  return outcome;
}

describe('while an account is being deleted', () => {
  it.each([
    'createCorrectionRequest',
    'createEquipmentRequest',
    'createHoursLetter',
    'createPickup',
    'createWalletPassLink',
    'updateNotificationPreferences',
    'uploadPhoto',
  ])('its request to %s gets a 401', async (operationId) => {
    const request = await buildValidRequest(server, operationId, session);

    const response = await runDuringDeletion(() => callOperation(server.url, operationId, request));

    expect(response.status).toBe(401);
  });

  it('its clock-in opens no shift', async () => {
    const request = await buildValidRequest(server, 'createClockAction', session);

    await runDuringDeletion(() => callOperation(server.url, 'createClockAction', request));

    expect(await server.database('shifts')).toEqual([]);
  });

  it('a decision on its correction request finds no record', async () => {
    const { id: staffId } = await createUser(server, { role: 'staff' });
    const { id } = await createCorrectionRequest(server, session.user.id);

    const error = await runDuringDeletion(() => declineCorrection(server, id, { staffId }));

    expect(error.code).toBe('not_found');
  });
});
