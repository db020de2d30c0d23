import { findPagedItem, prependPagedItem } from '../utils/pagedList';
import { getPrivateQueryKey, queryClient } from './queryCache';

export function getReceiptQueryKeys(userId) {
  return {
    list: getPrivateQueryKey(userId, 'receipts', 'list'),
    totals: getPrivateQueryKey(userId, 'receipts', 'totals'),
    getDetail: (id) => getPrivateQueryKey(userId, 'receipts', 'detail', id),
  };
}

/** Caches a receipt that was just issued, so that it stays listed if the connection drops. */
export function cacheNewReceipt(userId, receipt) {
  const keys = getReceiptQueryKeys(userId);
  const list = queryClient.getQueryData(keys.list);
  if (list && !findPagedItem(list, receipt.id)) {
    queryClient.setQueryData(keys.list, prependPagedItem(list, receipt));
  }
  queryClient.setQueryData(keys.getDetail(receipt.id), receipt);
  queryClient.invalidateQueries({ queryKey: keys.list });
  queryClient.invalidateQueries({ queryKey: keys.totals });
}
