import { createPersistedStore } from './createPersistedStore';

/**
 * A receipt that the server has not accepted yet.
 *
 * @typedef {object} PendingReceipt
 * @property {import('../services/api/schema').components['schemas']['ReceiptRequest']} request
 * @property {string | null} userId Null for a guest's receipt.
 * @property {string} siteName
 * @property {string} donationDate
 * @property {string | null} failureCode The problem code of the last attempt.
 * @property {boolean} isRefused Whether that failure is permanent.
 */

export const usePendingReceiptStore = createPersistedStore({
  name: 'pendingReceipts',
  version: 1,
  initialState: { receiptsById: {} },
});

/** @param {PendingReceipt} pendingReceipt */
export function savePendingReceipt(pendingReceipt) {
  return usePendingReceiptStore.setState(({ receiptsById }) => ({
    receiptsById: { ...receiptsById, [pendingReceipt.request.id]: pendingReceipt },
  }));
}

export function removePendingReceipt(id) {
  return usePendingReceiptStore.setState(({ receiptsById }) => {
    const { [id]: removedReceipt, ...remainingReceipts } = receiptsById;
    return { receiptsById: remainingReceipts };
  });
}

/** Returns the installation's guest receipts plus those of `userId`, oldest first. */
export function selectPendingReceipts({ receiptsById }, userId) {
  return Object.values(receiptsById).filter(
    (pendingReceipt) => pendingReceipt.userId === null || pendingReceipt.userId === userId,
  );
}
