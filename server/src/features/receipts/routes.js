import { Router } from 'express';
import { requireRecord } from '../../http/problems.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { createDownloadLink } from '../downloads/service.js';
import { renderReceiptFile } from './content.js';
import { findVisibleReceipt, listVisibleReceipts, sumVisibleReceiptsByYear } from './queries.js';
import { retryReceiptEmail } from './service.js';
import { requestSiteReceipt } from './siteReceipts.js';

const RETRY_LIMIT = { name: 'retries_per_receipt', maxCount: 10, windowSeconds: 3600 };
const PDF_LIMIT = { name: 'pdfs_per_receipt', maxCount: 30, windowSeconds: 3600 };

function serializeReceipt(receipt) {
  return {
    id: receipt.id,
    number: receipt.number,
    verificationCode: receipt.verificationCode,
    locationId: receipt.locationId,
    siteName: receipt.siteName,
    siteAddress: receipt.siteAddress,
    issuer: receipt.issuer,
    donorName: receipt.donorName,
    email: receipt.email,
    items: receipt.items,
    donatedAt: receipt.donatedAt,
    donationDate: receipt.donationDate,
    createdAt: receipt.createdAt,
    issueDate: receipt.issueDate,
    emailStatus: receipt.emailStatus,
    isVoid: receipt.voidedAt !== null,
  };
}

export function createReceiptRouter(context) {
  const router = Router();

  async function requireReceipt({ owner, user, params: { id } }) {
    return requireRecord(await findVisibleReceipt(context, { owner, user }, id), `receipt ${id}`);
  }

  router.post('/receipts', async (request, response) => {
    const requester = { owner: request.owner, ipAddress: request.ip };
    const { receipt, isNew } = await requestSiteReceipt(context, requester, request.body);
    response.status(isNew ? 201 : 200).json(serializeReceipt(receipt));
  });

  router.get('/receipts', async ({ owner, user, query }, response) => {
    const page = await listVisibleReceipts(context, { owner, user }, query);
    response.json({ ...page, items: page.items.map(serializeReceipt) });
  });

  router.get('/receipt-totals', async ({ owner, user }, response) => {
    response.json({ items: await sumVisibleReceiptsByYear(context, { owner, user }) });
  });

  router.get('/receipts/:id', async (request, response) => {
    response.json(serializeReceipt(await requireReceipt(request)));
  });

  router.post('/receipts/:id/retry', async (request, response) => {
    const receipt = await requireReceipt(request);
    await consumeRateLimit(context, RETRY_LIMIT, receipt.id);
    response.json(serializeReceipt(await retryReceiptEmail(context, receipt.id)));
  });

  router.post('/receipts/:id/pdf-link', async (request, response) => {
    const receipt = await requireReceipt(request);
    await consumeRateLimit(context, PDF_LIMIT, receipt.id);
    const file = await renderReceiptFile(context, receipt);
    response.status(201).json(await createDownloadLink(context, file, request.owner.userId));
  });

  return router;
}
