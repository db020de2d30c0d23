import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import {
  createReceiptPdfLink,
  getReceipt,
  listReceipts,
  listReceiptTotals,
  retryReceiptEmail,
} from '../../services/api/receipts';
import { findListedReceipt, getReceiptQueryKeys } from '../../services/receiptCache';
import { selectPendingReceipts, usePendingReceiptStore } from '../../stores/pendingReceiptStore';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessages';
import { usePagedQuery } from '../usePagedQuery';
import { useSessionUser } from '../useSession';
import { useSharePdf } from '../useSharePdf';

const POLL_INTERVALS_MS = { queued: 1000, failed: 10_000, sent: false };

export function useReceipts() {
  const userId = useSessionUser()?.id;
  return usePagedQuery({ queryKey: getReceiptQueryKeys(userId).list, fetchPage: listReceipts });
}

export function useReceiptTotals() {
  const userId = useSessionUser()?.id;
  return useQuery({
    queryKey: getReceiptQueryKeys(userId).totals,
    queryFn: listReceiptTotals,
    meta: { persist: true },
  });
}

export function usePendingReceipts() {
  const userId = useSessionUser()?.id;
  return usePendingReceiptStore(useShallow((state) => selectPendingReceipts(state, userId)));
}

/** Reads one receipt, and polls until its e-mail has been sent. */
export function useReceipt(id) {
  const userId = useSessionUser()?.id;
  const queryClient = useQueryClient();
  const keys = getReceiptQueryKeys(userId);
  return useQuery({
    queryKey: keys.getDetail(id),
    queryFn: () => getReceipt(id),
    initialData: () => findListedReceipt(userId, id),
    initialDataUpdatedAt: () => queryClient.getQueryState(keys.list).dataUpdatedAt,
    staleTime: 0,
    refetchInterval: ({ state: { data, error } }) =>
      Boolean(data && !data.isVoid && !error) && POLL_INTERVALS_MS[data.emailStatus],
  });
}

export function useRetryReceiptEmail() {
  const userId = useSessionUser()?.id;
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: retryReceiptEmail,
    onSuccess: (receipt) =>
      queryClient.setQueryData(getReceiptQueryKeys(userId).getDetail(receipt.id), receipt),
    onError: (error) => showToast(getErrorMessage(error)),
  });
}

export function useShareReceipt() {
  return useSharePdf(createReceiptPdfLink);
}
