import { getPrivateQueryKey, queryClient } from './queryCache';

export function getReceiptQueryKeys(userId) {
  return {
    list: getPrivateQueryKey(userId, 'receipts', 'list'),
    totals: getPrivateQueryKey(userId, 'receipts', 'totals'),
    getDetail: (id) => getPrivateQueryKey(userId, 'receipts', 'detail', id),
  };
}

export function findListedReceipt(userId, id) {
  const list = queryClient.getQueryData(getReceiptQueryKeys(userId).list);
  return list?.pages.flatMap((page) => page.items).find((receipt) => receipt.id === id);
}

/** Caches a receipt that was just issued, so that it stays listed if the connection drops. */
export function cacheNewReceipt(userId, receipt) {
  const keys = getReceiptQueryKeys(userId);
  const list = queryClient.getQueryData(keys.list);
  if (list && !findListedReceipt(userId, receipt.id)) {
    const [firstPage, ...laterPages] = list.pages;
    const pages = [{ ...firstPage, items: [receipt, ...firstPage.items] }, ...laterPages];
    queryClient.setQueryData(keys.list, { ...list, pages });
  }
  queryClient.setQueryData(keys.getDetail(receipt.id), receipt);
  queryClient.invalidateQueries({ queryKey: keys.list });
  queryClient.invalidateQueries({ queryKey: keys.totals });
}
