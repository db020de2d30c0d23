import {
  removePendingReceipt,
  savePendingReceipt,
  selectPendingReceipts,
  usePendingReceiptStore,
} from '../stores/pendingReceiptStore';
import { useSessionStore } from '../stores/sessionStore';
import { createSerialExecutor } from '../utils/createSerialExecutor';
import { isPermanentFailure } from './api/ApiError';
import { createReceipt } from './api/receipts';
import { cacheNewReceipt } from './receiptCache';

const runSerially = createSerialExecutor();

function getSessionUserId() {
  return useSessionStore.getState().user?.id;
}

async function sendPendingReceipt(pendingReceipt, sessionUserId) {
  const { request, userId } = pendingReceipt;
  try {
    const receipt = await createReceipt(request, { asGuest: userId === null });
    if (getSessionUserId() === sessionUserId) cacheNewReceipt(sessionUserId, receipt);
  } catch (error) {
    if (error.code === 'donation_in_future') {
      // The phone's clock is ahead. Without donatedAt, the server uses its own time.
      const undatedReceipt = { ...pendingReceipt, request: { ...request, donatedAt: undefined } };
      await savePendingReceipt(undatedReceipt);
      if (getSessionUserId() === sessionUserId) {
        await sendPendingReceipt(undatedReceipt, sessionUserId);
      }
    } else {
      await savePendingReceipt({
        ...pendingReceipt,
        failureCode: error.code,
        isRefused: isPermanentFailure(error),
      });
    }
    return;
  }
  await removePendingReceipt(request.id);
}

async function sendPendingReceipts() {
  const sessionUserId = getSessionUserId();
  const pendingReceipts = selectPendingReceipts(usePendingReceiptStore.getState(), sessionUserId);
  for (const pendingReceipt of pendingReceipts) {
    if (getSessionUserId() !== sessionUserId) return;
    if (!pendingReceipt.isRefused) await sendPendingReceipt(pendingReceipt, sessionUserId);
  }
}

/** Tries once to send each waiting receipt. Calls run one after the other. */
export function syncPendingReceipts() {
  return runSerially(sendPendingReceipts);
}

/** Resolves once the receipt is saved on the phone; sending continues afterwards. */
export async function submitPendingReceipt(pendingReceipt) {
  await savePendingReceipt({ ...pendingReceipt, failureCode: null, isRefused: false });
  syncPendingReceipts();
}
