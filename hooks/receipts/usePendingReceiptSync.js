export function usePendingReceiptSync() {}
