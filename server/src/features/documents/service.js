import { getLocalDate } from '@respruce/rules';
import { runInTransaction } from '../../context.js';
import { hashRequestBody } from '../../http/idempotency.js';
import { Problem } from '../../http/problems.js';
import { generateVerificationCode } from '../../secrets.js';
import { getIssuer } from '../organization/issuer.js';
import { DOCUMENT_VOID } from './problems.js';
import { findDocument, insertDocument, updateDocument } from './queries.js';
import { enqueueVoidNotice } from './voidNotice.js';

/**
 * Stores a document, or returns the valid one that says the same. `recordIds` are the shifts or
 * receipts whose change voids it; the caller's transaction must hold them locked.
 */
export async function issueDocument(transaction, { recordIds = [], ...fields }) {
  const now = transaction.clock.now();
  const issuer = await getIssuer(transaction);
  const contentHash = hashRequestBody({ ...fields, issuer, recordIds });
  const document = {
    ...fields,
    issuer,
    contentHash,
    verificationCode: generateVerificationCode(),
    createdAt: now,
    issueDate: getLocalDate(now),
  };
  const newDocument = await insertDocument(transaction, document, recordIds);
  return newDocument ?? findDocument(transaction, { contentHash, voidedAt: null });
}

/** Voids a document and tells its holder. Only staff see `voidReason`. */
export function voidDocument(context, id, voidReason) {
  return runInTransaction(context, async (transaction) => {
    const document = await updateDocument(
      transaction,
      { id, voidedAt: null },
      { voidedAt: context.clock.now(), voidReason },
    );
    if (!document) throw new Problem(DOCUMENT_VOID, `document ${id} is already void`);
    await enqueueVoidNotice(transaction, document);
    return document;
  });
}
