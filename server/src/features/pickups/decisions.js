import {
  formatPickupDate,
  getInstant,
  getLocalDate,
  normalizeEmail,
  OPEN_PICKUP_STATUSES,
} from '@respruce/rules';
import { runInTransaction } from '../../context.js';
import { Problem, STATUS_CONFLICT } from '../../http/problems.js';
import { findReceipt } from '../receipts/queries.js';
import { issueReceipt } from '../receipts/service.js';
import { notifyDonor } from './notifyDonor.js';
import { INVALID_COMPLETED_DATE, SCHEDULED_DATE_IN_PAST } from './problems.js';
import { lockPickup, updatePickup } from './queries.js';

/** The condition is part of the update, so of two concurrent final decisions exactly one wins. */
async function updateOpenPickup(context, id, changes) {
  const isOpen = (builder) => builder.where({ id }).whereIn('status', OPEN_PICKUP_STATUSES);
  const pickup = await updatePickup(context, isOpen, changes);
  if (!pickup) {
    throw new Problem(STATUS_CONFLICT, `pickup ${id} must be ${OPEN_PICKUP_STATUSES.join(' or ')}`);
  }
  return pickup;
}

/** Sets or moves the date. `scheduleNote` is shown to the donor, as in "Between 9 and noon". */
export async function schedulePickup(context, id, { scheduledDate, scheduleNote = '' }) {
  if (scheduledDate < getLocalDate(context.clock.now())) {
    throw new Problem(
      SCHEDULED_DATE_IN_PAST,
      `scheduledDate must not be before today; received ${scheduledDate}`,
    );
  }
  return runInTransaction(context, async (transaction) => {
    const changes = { status: 'scheduled', scheduledDate, scheduleNote };
    const pickup = await updateOpenPickup(transaction, id, changes);
    await notifyDonor(transaction, pickup, {
      title: 'Your pickup is scheduled',
      body: `We'll come on ${formatPickupDate(scheduledDate)}. ${scheduleNote}`.trim(),
    });
    return pickup;
  });
}

export function declinePickup(context, id, declineReason) {
  return runInTransaction(context, async (transaction) => {
    const changes = { status: 'declined', declineReason, declinedAt: context.clock.now() };
    const pickup = await updateOpenPickup(transaction, id, changes);
    await notifyDonor(transaction, pickup, {
      title: "We can't collect your donation",
      body: `Thank you for the offer, and we're sorry. ${declineReason}`,
    });
    return pickup;
  });
}

function toCollectionColumns({ completedDate, items, donorName, email, wantsCertificate }) {
  return {
    status: 'completed',
    completedDate,
    collectedItems: JSON.stringify(items),
    donorName: donorName || null,
    email: email ? normalizeEmail(email) : null,
    wantsCertificate,
  };
}

/** Issues the receipt of a completed pickup, and returns the pickup with its `receiptId`. */
async function issuePickupReceipt(context, pickup) {
  const receipt = await issueReceipt(context, {
    source: 'pickup',
    owner: pickup,
    site: { name: `Pickup ${pickup.number}`, address: pickup.address },
    donorName: pickup.donorName,
    email: pickup.email,
    items: pickup.collectedItems,
    donatedAt: new Date(Math.min(getInstant(pickup.completedDate, '12:00'), context.clock.now())),
  });
  return updatePickup(context, { id: pickup.id }, { receiptId: receipt.id });
}

function assertCompletedDate({ completedDate, createdAt }, now) {
  const [minDate, maxDate] = [getLocalDate(createdAt), getLocalDate(now)];
  if (completedDate < minDate || completedDate > maxDate) {
    throw new Problem(
      INVALID_COMPLETED_DATE,
      `completedDate must be from ${minDate} to ${maxDate}; received ${completedDate}`,
    );
  }
}

/**
 * Records what was collected. The receipt is issued at once if `donorName` and `email` are given,
 * and otherwise by `updateCollection`.
 *
 * @param {{ completedDate: string, items: object[], donorName: ?string, email: ?string, wantsCertificate?: boolean }} collection
 */
export function completePickup(context, id, collection) {
  return runInTransaction(context, async (transaction) => {
    const pickup = await updateOpenPickup(transaction, id, toCollectionColumns(collection));
    assertCompletedDate(pickup, context.clock.now());
    const isDonorKnown = Boolean(pickup.donorName && pickup.email);
    await notifyDonor(transaction, pickup, {
      title: 'Thank you for your donation',
      body: isDonorKnown
        ? 'We have collected your items, and your tax receipt is ready.'
        : 'We have collected your items. For a tax receipt, give our staff your name and e-mail.',
      // The receipt has its own e-mail.
      sendEmail: !isDonorKnown,
    });
    return isDonorKnown ? issuePickupReceipt(transaction, pickup) : pickup;
  });
}

/** Returns whether `pickup` is completed, has a known owner, and has no receipt or a void one. */
export async function canUpdateCollection(context, { status, receiptId, anonymizedAt }) {
  if (status !== 'completed' || anonymizedAt) return false;
  return !receiptId || (await findReceipt(context, receiptId)).voidedAt !== null;
}

/** Replaces what `completePickup` recorded, and issues the receipt. */
export function updateCollection(context, id, collection) {
  return runInTransaction(context, async (transaction) => {
    if (!(await canUpdateCollection(transaction, await lockPickup(transaction, id)))) {
      throw new Problem(
        STATUS_CONFLICT,
        `pickup ${id} must be completed and have no valid receipt`,
      );
    }
    const pickup = await updatePickup(transaction, { id }, toCollectionColumns(collection));
    assertCompletedDate(pickup, context.clock.now());
    await notifyDonor(transaction, pickup, {
      title: 'Your tax receipt is ready',
      body: `It lists what we collected for ${pickup.number}.`,
      sendEmail: false,
    });
    return issuePickupReceipt(transaction, pickup);
  });
}
