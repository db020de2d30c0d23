import { randomUUID } from 'node:crypto';
import {
  countReceiptItems,
  getLocalDate,
  MINUTE_MS,
  normalizeDisplayName,
  ORGANIZATION_TIMEZONE,
} from '@respruce/rules';
import { runInTransaction } from '../../context.js';
import { getOwnerColumns } from '../../http/ownership.js';
import { Problem } from '../../http/problems.js';
import { generateVerificationCode } from '../../secrets.js';
import { parseEmail } from '../accounts/parseEmail.js';
import { getIssuer } from '../organization/issuer.js';
import { enqueueReceiptEmail } from './jobs.js';
import { DONATION_IN_FUTURE, RECEIPT_VOID } from './problems.js';
import { findReceipt, insertReceipt, updateReceipt } from './queries.js';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const NO_OWNER = { userId: null, installationHash: null };

/**
 * Stores a receipt and queues its e-mail in one transaction. If `donation.id` is already stored,
 * returns that receipt and changes nothing.
 *
 * @param {object} donation
 * @param {'site' | 'pickup' | 'event' | 'walk_in'} donation.source
 * @param {{ name: string, address: string, timezone?: string, locationId?: string }} donation.site
 * @param {Date} donation.donatedAt
 */
export async function issueReceipt(context, donation) {
  const { id = randomUUID(), owner = NO_OWNER, site, items, donatedAt } = donation;
  const { timezone = ORGANIZATION_TIMEZONE } = site;
  const now = context.clock.now();
  if (donatedAt - now > MAX_CLOCK_SKEW_MS) {
    throw new Problem(
      DONATION_IN_FUTURE,
      `donatedAt must not be after server time; received ${donatedAt.toISOString()}`,
    );
  }

  const row = {
    id,
    ...getOwnerColumns(owner),
    requestHash: donation.requestHash,
    verificationCode: generateVerificationCode(),
    source: donation.source,
    locationId: site.locationId,
    siteName: site.name,
    siteAddress: site.address,
    issuer: await getIssuer(context),
    donorName: normalizeDisplayName(donation.donorName),
    email: parseEmail(donation.email),
    items: items.map(({ category, qty, condition, description = '' }) => ({
      category,
      qty,
      condition,
      description: description.trim(),
    })),
    itemCount: countReceiptItems(items),
    donatedAt,
    donationDate: getLocalDate(donatedAt, timezone),
    createdAt: now,
    issueDate: getLocalDate(now, timezone),
  };

  return runInTransaction(context, async (transaction) => {
    const receipt = await insertReceipt(transaction, row);
    if (!receipt) return findReceipt(transaction, id);
    await enqueueReceiptEmail(transaction, id);
    return receipt;
  });
}

/** Queues the e-mail of an existing receipt again, to `email`, which replaces its address. */
export function resendReceipt(context, id, email) {
  return runInTransaction(context, async (transaction) => {
    const receipt = await updateReceipt(
      transaction,
      { id, voidedAt: null },
      { email: parseEmail(email), emailStatus: 'queued', emailError: null },
    );
    if (!receipt) throw new Problem(RECEIPT_VOID, `receipt ${id} is void and cannot be sent`);
    await enqueueReceiptEmail(transaction, id);
    return receipt;
  });
}

export async function voidReceipt(context, id, voidReason) {
  const receipt = await updateReceipt(
    context,
    { id, voidedAt: null },
    { voidedAt: context.clock.now(), voidReason },
  );
  if (!receipt) throw new Problem(RECEIPT_VOID, `receipt ${id} is already void`);
  return receipt;
}

/** Queues the e-mail at once if its last attempt failed; otherwise changes nothing. */
export function retryReceiptEmail(context, id) {
  return runInTransaction(context, async (transaction) => {
    const receipt = await updateReceipt(
      transaction,
      { id, emailStatus: 'failed', voidedAt: null },
      { emailStatus: 'queued' },
    );
    if (!receipt) return findReceipt(transaction, id);
    await enqueueReceiptEmail(transaction, id);
    return receipt;
  });
}
