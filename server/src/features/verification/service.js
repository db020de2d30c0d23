import { DOCUMENT_TITLES, formatLocalDate } from '@respruce/rules';
import { listDocumentDetails } from '../documents/content/index.js';
import { findDocument } from '../documents/queries.js';

/** Accepts a code as people type it: in any case and spacing, and with O for 0 or I or L for 1. */
function normalizeVerificationCode(text) {
  const characters = text
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return (characters.match(/.{1,5}/g) ?? []).join('-');
}

function listReceiptDetails({ donorName, donationDate, itemCount, number, issueDate }) {
  return [
    { label: 'Donor', value: donorName },
    { label: 'Donation date', value: formatLocalDate(donationDate) },
    { label: 'Items', value: String(itemCount) },
    { label: 'Receipt number', value: number },
    { label: 'Issue date', value: formatLocalDate(issueDate) },
  ];
}

function buildSummary({ issuer, voidedAt, verificationCode }, title, details) {
  return {
    title,
    issuerName: issuer.legalName,
    isVoid: voidedAt !== null,
    details: [...details, { label: 'Code', value: verificationCode }],
  };
}

/** Returns the public facts of the receipt or document with `code`, or undefined if there is none. */
export async function findPublicSummary(context, code) {
  const verificationCode = normalizeVerificationCode(code);
  const receipt = await context.database('receipts').where({ verificationCode }).first();
  if (receipt) return buildSummary(receipt, 'Donation receipt', listReceiptDetails(receipt));
  const document = await findDocument(context, { verificationCode });
  return (
    document &&
    buildSummary(document, DOCUMENT_TITLES[document.kind], listDocumentDetails(document))
  );
}
