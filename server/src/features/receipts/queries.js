import { insertRowIfAbsent, updateRow } from '../../database/rows.js';
import { matchOwner } from '../../http/ownership.js';
import { fetchPage } from '../../http/pagination.js';

/** Builds a query for the receipts of `owner` plus those sent to the signed-in `user`'s address. */
export function selectVisibleReceipts({ database }, { owner, user }) {
  return database('receipts').where((builder) => {
    builder.where(matchOwner(owner));
    if (user) builder.orWhere({ email: user.email });
  });
}

export function listVisibleReceipts(context, viewer, page) {
  return fetchPage(selectVisibleReceipts(context, viewer), 'donatedAt', page);
}

export function findVisibleReceipt(context, viewer, id) {
  return selectVisibleReceipts(context, viewer).where({ id }).first();
}

export function findReceipt({ database }, id) {
  return database('receipts').where({ id }).first();
}

export function insertReceipt(context, receipt) {
  return insertRowIfAbsent(context, 'receipts', {
    ...receipt,
    items: JSON.stringify(receipt.items),
  });
}

export function updateReceipt(context, conditions, changes) {
  return updateRow(context, 'receipts', conditions, changes);
}

/** Counts the receipts and items of each tax year, newest first. Void receipts do not count. */
export function sumVisibleReceiptsByYear(context, viewer) {
  return selectVisibleReceipts(context, viewer)
    .whereNull('voidedAt')
    .select(context.database.raw('extract(year from donation_date)::integer as tax_year'))
    .count('* as receiptCount')
    .sum('itemCount as itemCount')
    .groupBy('taxYear')
    .orderBy('taxYear', 'desc');
}
