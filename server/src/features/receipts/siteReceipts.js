import {
  DAY_MS,
  getDistanceMeters,
  normalizeEmail,
  RECEIPT_MAX_AGE_DAYS,
  RECEIPT_RADIUS_METERS,
} from '@respruce/rules';
import { assertSameRequest, hashRequestBody } from '../../http/idempotency.js';
import { getOwnerKey } from '../../http/ownership.js';
import { Problem } from '../../http/problems.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { listCategoryNames } from '../accepted-categories/queries.js';
import { findLocation } from '../locations/queries.js';
import {
  DONATION_TOO_OLD,
  TOO_FAR_FROM_SITE,
  UNKNOWN_CATEGORY,
  UNKNOWN_LOCATION,
} from './problems.js';
import { findReceipt } from './queries.js';
import { issueReceipt } from './service.js';

const IP_ADDRESS_LIMIT = { name: 'receipts_per_ip', maxCount: 1000, windowSeconds: 3600 };
const OWNER_LIMIT = { name: 'receipts_per_owner', maxCount: 30, windowSeconds: 3600 };
const RECIPIENT_LIMIT = { name: 'receipts_per_recipient', maxCount: 10, windowSeconds: 3600 };

// A receipt that waited on the phone can arrive after staff have hidden its site.
function wasActiveAt({ active, deactivatedAt }, instant) {
  return active || (deactivatedAt !== null && instant < deactivatedAt);
}

async function requireNearbyLocation(context, { locationId, lat, lng }, donatedAt) {
  const location = await findLocation(context, locationId);
  if (!location || !wasActiveAt(location, donatedAt)) {
    throw new Problem(UNKNOWN_LOCATION, `locationId ${locationId} was not active at donatedAt`);
  }
  const distanceMeters = getDistanceMeters({ lat, lng }, location);
  if (distanceMeters > RECEIPT_RADIUS_METERS) {
    throw new Problem(
      TOO_FAR_FROM_SITE,
      `lat and lng must be within ${RECEIPT_RADIUS_METERS} m of the location; they are ${Math.ceil(distanceMeters)} m away`,
    );
  }
  return location;
}

async function assertKnownCategories(context, items) {
  const categoryNames = await listCategoryNames(context);
  const unknownItem = items.find(({ category }) => !categoryNames.includes(category));
  if (unknownItem) {
    throw new Problem(
      UNKNOWN_CATEGORY,
      `category must be the name of an accepted category; received "${unknownItem.category}"`,
    );
  }
}

function getDonatedAt({ clock }, body) {
  const donatedAt = body.donatedAt ? new Date(body.donatedAt) : clock.now();
  if (clock.now() - donatedAt > RECEIPT_MAX_AGE_DAYS * DAY_MS) {
    throw new Problem(
      DONATION_TOO_OLD,
      `donatedAt must be within ${RECEIPT_MAX_AGE_DAYS} days of server time; received ${body.donatedAt}`,
    );
  }
  return donatedAt;
}

async function issueSiteReceipt(context, { owner, ipAddress }, body) {
  await consumeRateLimit(context, IP_ADDRESS_LIMIT, ipAddress);
  const donatedAt = getDonatedAt(context, body);
  const location = await requireNearbyLocation(context, body, donatedAt);
  await assertKnownCategories(context, body.items);
  await consumeRateLimit(context, OWNER_LIMIT, getOwnerKey(owner));
  await consumeRateLimit(context, RECIPIENT_LIMIT, normalizeEmail(body.email));

  return issueReceipt(context, {
    id: body.id,
    owner,
    requestHash: hashRequestBody(body),
    source: 'site',
    site: { ...location, locationId: location.id },
    donorName: body.donorName,
    email: body.email,
    items: body.items,
    donatedAt,
  });
}

/** Issues the receipt that a donor asks for at a site. A repeated request gets the same receipt. */
export async function requestSiteReceipt(context, requester, body) {
  const existingReceipt = await findReceipt(context, body.id);
  const receipt = existingReceipt ?? (await issueSiteReceipt(context, requester, body));
  assertSameRequest(receipt, requester.owner, body);
  return { receipt, isNew: !existingReceipt };
}
