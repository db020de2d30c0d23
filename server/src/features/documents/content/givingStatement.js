import {
  countReceiptItems,
  formatCount,
  formatLocalDate,
  ITEM_CONDITION_LABELS,
  TAX_STATEMENTS,
} from '@respruce/rules';

function countItems(receipts) {
  return countReceiptItems(receipts.flatMap(({ items }) => items));
}

export function listStatementTotals({ taxYear, receipts }) {
  return [
    { label: 'Tax year', value: String(taxYear) },
    { label: 'Receipts', value: String(receipts.length) },
    { label: 'Items', value: String(countItems(receipts)) },
  ];
}

/** Every row names its receipt, so that a page break never separates an item from it. */
function listReceiptRows({ number, donationDate, donorName, siteName, items }, subjectName) {
  return items.map((item) => [
    [formatLocalDate(donationDate, 'MMM d, yyyy'), number],
    donorName === subjectName ? siteName : [siteName, `From ${donorName}`],
    [item.category, item.description].filter(Boolean),
    ITEM_CONDITION_LABELS[item.condition],
    String(item.qty),
  ]);
}

export function buildStatementContent({
  subjectName,
  issuer,
  issueDate,
  content: { taxYear, receipts },
}) {
  const itemCount = countItems(receipts);
  const isYearOver = issueDate > `${taxYear}-12-31`;
  const period = isYearOver
    ? taxYear
    : `${taxYear}, through ${formatLocalDate(issueDate, 'MMMM d')}`;
  return {
    paragraphs: [
      `Thank you, ${subjectName}. ${issuer.legalName} received the ${formatCount(itemCount, 'item')} listed below as gifts in ${period}. Keep this statement with your tax records.`,
    ],
    tables: [
      {
        columns: [
          { label: 'Receipt', widthRatio: 1.6 },
          { label: 'Received at', widthRatio: 2.7 },
          { label: 'Item', widthRatio: 3.6 },
          { label: 'Condition', widthRatio: 1.4 },
          { label: 'Qty', widthRatio: 0.9, align: 'right' },
        ],
        rows: receipts.flatMap((receipt) => listReceiptRows(receipt, subjectName)),
        totalRow: ['Total', '', '', '', String(itemCount)],
      },
    ],
    notes: TAX_STATEMENTS,
  };
}
