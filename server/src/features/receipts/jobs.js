import { runInTransaction } from '../../context.js';
import { acquireAdvisoryLock } from '../../database/acquireAdvisoryLock.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { deliverMessage } from '../../mail/deliverMessage.js';
import { buildReceiptMessage } from './content.js';
import { findReceipt, updateReceipt } from './queries.js';

export function enqueueReceiptEmail(context, receiptId) {
  return enqueueJob(context, 'send_receipt', { receiptId }, { jobKey: `receipt:${receiptId}` });
}

/** Records the outcome of one attempt, and returns the error if it failed. */
async function attemptDelivery(transaction, id) {
  // Serializes a manual retry with an automatic one, so that the donor gets one e-mail.
  await acquireAdvisoryLock(transaction, `receipt:${id}`);
  const receipt = await findReceipt(transaction, id);
  if (receipt.emailStatus === 'sent' || receipt.voidedAt) return undefined;

  // If staff correct the address meanwhile, this attempt's outcome no longer applies.
  const conditions = { id, email: receipt.email };
  try {
    await deliverMessage(transaction, await buildReceiptMessage(transaction, receipt));
  } catch (error) {
    await updateReceipt(transaction, conditions, {
      emailStatus: 'failed',
      emailError: error.reason ?? error.message,
    });
    return error;
  }
  await updateReceipt(transaction, conditions, { emailStatus: 'sent', emailError: null });
  return undefined;
}

async function sendReceipt(context, { receiptId }) {
  const error = await runInTransaction(context, (transaction) =>
    attemptDelivery(transaction, receiptId),
  );
  if (error) throw error;
}

export const receiptJobs = [{ name: 'send_receipt', run: sendReceipt }];
