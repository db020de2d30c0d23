import {
  removePendingReceipt,
  selectPendingReceipts,
  usePendingReceiptStore,
} from '../stores/pendingReceiptStore';
import { useSessionStore } from '../stores/sessionStore';
import { deleteAccount } from './api/account';
import { discardClockActions, syncClockQueue } from './clockQueue';
import { syncPendingReceipts } from './pendingReceipts';
import { endSession } from './session';

async function discardPendingReceipts(userId) {
  for (const receipt of selectPendingReceipts(usePendingReceiptStore.getState(), userId)) {
    if (receipt.userId === userId) await removePendingReceipt(receipt.request.id);
  }
}

/** Sends what is still queued, deletes the account, and removes all of its data from the device. */
export async function deleteSignedInAccount() {
  const { id: userId } = useSessionStore.getState().user;
  await Promise.all([syncClockQueue(), syncPendingReceipts()]);
  await deleteAccount();
  await endSession('deleted');
  await Promise.all([discardClockActions(userId), discardPendingReceipts(userId)]);
}
