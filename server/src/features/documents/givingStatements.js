import { formatCount } from '@respruce/rules';
import { runInTransaction } from '../../context.js';
import { Problem } from '../../http/problems.js';
import { selectVisibleReceipts } from '../receipts/queries.js';
import { NO_ELIGIBLE_RECEIPTS } from './problems.js';
import { issueDocument } from './service.js';

const MAX_LISTED_NAME_COUNT = 3;

/** One phone can hold the receipts of a household, so a statement can have several donors. */
function formatDonorNames(receipts) {
  const names = [...new Set(receipts.map(({ donorName }) => donorName))];
  const otherCount = names.length - MAX_LISTED_NAME_COUNT;
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT);
  if (otherCount > 0) listedNames.push(formatCount(otherCount, 'other'));
  return new Intl.ListFormat('en-US').format(listedNames);
}

/** Issues a statement of the valid receipts of `taxYear` that `viewer` sees in My receipts. */
export function issueGivingStatement(context, viewer, taxYear) {
  return runInTransaction(context, async (transaction) => {
    const receipts = await selectVisibleReceipts(transaction, viewer)
      .whereNull('voidedAt')
      .whereBetween('donationDate', [`${taxYear}-01-01`, `${taxYear}-12-31`])
      .orderBy(['donationDate', 'serialNumber'])
      .forShare();
    if (receipts.length === 0) {
      throw new Problem(
        NO_ELIGIBLE_RECEIPTS,
        `the caller has no valid receipt in taxYear ${taxYear}`,
      );
    }
    return issueDocument(transaction, {
      kind: 'giving_statement',
      userId: viewer.owner.userId,
      subjectName: formatDonorNames(receipts),
      recordIds: receipts.map(({ id }) => id),
      content: {
        taxYear,
        receipts: receipts.map(({ number, donationDate, donorName, siteName, items }) => ({
          number,
          donationDate,
          donorName,
          siteName,
          items,
        })),
      },
    });
  });
}
