import {
  getPickupDateRange,
  isValidPickupDate,
  normalizeContactPhone,
  OPEN_PICKUP_STATUSES,
} from '@respruce/rules';
import { assertSameRequest, hashRequestBody } from '../../http/idempotency.js';
import { getOwnerColumns, getOwnerKey } from '../../http/ownership.js';
import { Problem } from '../../http/problems.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { parseEmail } from '../accounts/parseEmail.js';
import { runWithRequesterLock } from '../accounts/runWithRequesterLock.js';
import { checkAddress } from '../geo/service.js';
import { attachPhotos, deletePhotos } from '../photos/queries.js';
import { INVALID_PHONE, INVALID_PICKUP_DATE, UNKNOWN_PHOTO } from './problems.js';
import { findPickup, insertPickup } from './queries.js';

const IP_ADDRESS_LIMIT = { name: 'pickups_per_ip', maxCount: 400, windowSeconds: 3600 };
const OWNER_LIMIT = { name: 'pickups_per_owner', maxCount: 20, windowSeconds: 3600 };

const ANONYMIZED_COLUMNS = {
  userId: null,
  requestHash: null,
  description: '',
  address: '',
  lat: null,
  lng: null,
  addressPrecision: null,
  contactPhone: '',
  donorName: null,
  email: null,
  wantsCertificate: false,
  scheduleNote: '',
};
const ACCOUNT_DELETED_REASON = 'The donor deleted their account.';

function parseContactDetails({ contactPhone, donorName = '', email = '' }) {
  const normalizedPhone = normalizeContactPhone(contactPhone);
  if (!normalizedPhone) {
    throw new Problem(INVALID_PHONE, 'contactPhone must be a 10-digit North American number');
  }
  return {
    contactPhone: normalizedPhone,
    donorName: donorName.trim() || null,
    email: email.trim() ? parseEmail(email) : null,
  };
}

function assertPreferredDate(preferredDate, now) {
  if (isValidPickupDate(preferredDate, now)) return;
  const { minDate, maxDate } = getPickupDateRange(now);
  throw new Problem(
    INVALID_PICKUP_DATE,
    `preferredDate must be from ${minDate} to ${maxDate}; received ${preferredDate}`,
  );
}

async function storePickup(context, { owner, ipAddress }, body) {
  const { id, photos: photoIds, preferredDate } = body;
  const now = context.clock.now();
  await consumeRateLimit(context, IP_ADDRESS_LIMIT, ipAddress);
  await consumeRateLimit(context, OWNER_LIMIT, getOwnerKey(owner));
  assertPreferredDate(preferredDate, now);
  const { precision, ...location } = await checkAddress(context, body.address);
  const row = {
    id,
    ...getOwnerColumns(owner),
    requestHash: hashRequestBody(body),
    description: body.description.trim(),
    ...location,
    addressPrecision: precision,
    preferredDate,
    ...parseContactDetails(body),
    wantsCertificate: body.wantsCertificate,
    createdAt: now,
  };

  return runWithRequesterLock(context, owner.userId, async (transaction) => {
    if (await insertPickup(transaction, row)) {
      const attachedCount = await attachPhotos(transaction, { owner, photoIds, pickupId: id });
      if (attachedCount < photoIds.length) {
        throw new Problem(
          UNKNOWN_PHOTO,
          `photos must be ids of the caller's unattached photos; ${attachedCount} of ${photoIds.length} are`,
        );
      }
    }
    return findPickup(transaction, id);
  });
}

/** Stores a donor's request. A repeated request gets the same pickup. */
export async function requestPickup(context, requester, body) {
  const existingPickup = await findPickup(context, body.id);
  const pickup = existingPickup ?? (await storePickup(context, requester, body));
  assertSameRequest(pickup, requester.owner, body);
  return { pickup, isNew: !existingPickup };
}

/**
 * Deletes a user's photos, declines their open pickups, and leaves each pickup only its number,
 * status, dates and receipt, which the reports count.
 */
export async function deletePickupData(context, userId) {
  const now = context.clock.now();
  const selectUserPickups = () => context.database('pickups').where({ userId });
  await deletePhotos(context, { userId });
  await selectUserPickups()
    .whereIn('status', [...OPEN_PICKUP_STATUSES, 'declined'])
    .update({
      status: 'declined',
      declineReason: ACCOUNT_DELETED_REASON,
      declinedAt: context.database.raw('coalesce(declined_at, ?)', [now]),
    });
  await selectUserPickups().update({ ...ANONYMIZED_COLUMNS, anonymizedAt: now });
}
