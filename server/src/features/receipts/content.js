import {
  formatCount,
  formatLocalDate,
  ITEM_CONDITION_LABELS,
  TAX_STATEMENTS,
} from '@respruce/rules';
import { renderPdf } from '../../pdf/renderPdf.js';
import { getVerificationUrl } from '../verification/url.js';

/** Builds the wording that the e-mail and the PDF share. */
function buildReceiptContent(receipt) {
  const { issuer, donorName, itemCount } = receipt;
  return {
    paragraphs: [
      `Thank you, ${donorName}. ${issuer.legalName} received the ${formatCount(itemCount, 'item')} listed below as a gift. Keep this receipt with your tax records.`,
    ],
    details: [
      { label: 'Donor', value: donorName },
      { label: 'Receipt number', value: receipt.number },
      { label: 'Donation date', value: formatLocalDate(receipt.donationDate) },
      { label: 'Issue date', value: formatLocalDate(receipt.issueDate) },
      {
        label: 'Received at',
        value: [receipt.siteName, receipt.siteAddress].filter(Boolean).join(', '),
      },
    ],
    table: {
      columns: [
        { label: 'Item', widthRatio: 4 },
        { label: 'Qty', widthRatio: 1 },
        { label: 'Condition', widthRatio: 2.2 },
        { label: 'Description', widthRatio: 6 },
      ],
      rows: receipt.items.map((item) => [
        item.category,
        String(item.qty),
        ITEM_CONDITION_LABELS[item.condition],
        item.description,
      ]),
    },
  };
}

export async function renderReceiptFile(context, receipt) {
  const { table, ...receiptContent } = buildReceiptContent(receipt);
  const content = await renderPdf(context, {
    ...receiptContent,
    issuer: receipt.issuer,
    title: 'Donation receipt',
    reference: receipt.number,
    isVoid: Boolean(receipt.voidedAt),
    tables: [table],
    notes: TAX_STATEMENTS,
    verificationCode: receipt.verificationCode,
  });
  return {
    fileName: `Respruce-receipt-${receipt.number}.pdf`,
    contentType: 'application/pdf',
    content,
  };
}

export async function buildReceiptMessage(context, receipt) {
  const { legalName, address, ein } = receipt.issuer;
  return {
    ...buildReceiptContent(receipt),
    to: receipt.email,
    subject: `Your donation receipt ${receipt.number}`,
    heading: 'Your donation receipt',
    action: { label: 'Verify this receipt', url: getVerificationUrl(context, receipt) },
    notes: [...TAX_STATEMENTS, `${legalName} · ${address} · EIN ${ein}`],
    attachments: [await renderReceiptFile(context, receipt)],
  };
}
