import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import {
  createReceiptPdfLink,
  getReceipt,
  listReceipts,
  listReceiptTotals,
  retryReceiptEmail,
} from '../../services/api/receipts';
import { getReceiptQueryKeys } from '../../services/receiptCache';
import { selectPendingReceipts, usePendingReceiptStore } from '../../stores/pendingReceiptStore';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessages';
import { useListItemQuery } from '../useListItemQuery';
import { usePagedQuery } from '../usePagedQuery';
import { useSessionUser } from '../useSession';
import { useSharePdf } from '../useSharePdf';

const POLL_INTERVALS_MS = { queued: 1000, failed: 10_000, sent: false };

function useReceiptQueryKeys() {
  return getReceiptQueryKeys(useSessionUser()?.id);
}

export function useReceipts() {
  return usePagedQuery({ queryKey: useReceiptQueryKeys().list, fetchPage: listReceipts });
}

export function useReceiptTotals() {
  return useQuery({
    queryKey: useReceiptQueryKeys().totals,
    queryFn: listReceiptTotals,
    meta: { persist: true },
  });
}

export function usePendingReceipts() {
  const userId = useSessionUser()?.id;
  return usePendingReceiptStore(useShallow((state) => selectPendingReceipts(state, userId)));
}

function getPollIntervalMs({ state: { data: receipt, error } }) {
  if (!receipt || receipt.isVoid || error) return false;
  return POLL_INTERVALS_MS[receipt.emailStatus];
}

/** Reads one receipt, and polls until its e-mail has been sent. */
export function useReceipt(id) {
  const queryKeys = useReceiptQueryKeys();
  return useListItemQuery({
    listQueryKey: queryKeys.list,
    queryKey: queryKeys.getDetail(id),
    id,
    fetchItem: getReceipt,
    staleTime: 0,
    refetchInterval: getPollIntervalMs,
  });
}

export function useRetryReceiptEmail() {
  const queryKeys = useReceiptQueryKeys();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: retryReceiptEmail,
    onSuccess: (receipt) => queryClient.setQueryData(queryKeys.getDetail(receipt.id), receipt),
    onError: (error) => showToast(getErrorMessage(error)),
  });
}

export function useShareReceipt() {
  return useSharePdf(createReceiptPdfLink);
}
