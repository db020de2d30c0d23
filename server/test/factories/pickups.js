import { randomUUID } from 'node:crypto';
import { uploadPhoto } from '../../src/features/photos/service.js';
import { findPickup, updatePickup } from '../../src/features/pickups/queries.js';
import { requestPickup } from '../../src/features/pickups/service.js';
import { generateToken, hashToken } from '../../src/secrets.js';
import { buildPhoto } from '../support/buildPhoto.js';
import { buildPickupRequest } from '../support/pickupRequests.js';

/**
 * Requests a pickup with one photo as `userId`, or as the guest with `installationToken`, then sets
 * any other `columns`, such as `{ status: 'completed', completedDate }`.
 */
export async function createPickup(context, overrides = {}) {
  const { userId = null, installationToken = generateToken(), ...columns } = overrides;
  const owner = { userId, installationHash: hashToken(installationToken) };
  const bytes = await buildPhoto().toBuffer();
  const { photo } = await uploadPhoto(context, owner, { id: randomUUID(), bytes });
  const body = buildPickupRequest(context, { photos: [photo.id] });
  await requestPickup(context, { owner, ipAddress: '127.0.0.1' }, body);
  await updatePickup(context, { id: body.id }, { status: 'submitted', ...columns });
  return findPickup(context, body.id);
}
