import IssuedReceiptView from '../../components/receipts/IssuedReceiptView';
import PendingReceiptView from '../../components/receipts/PendingReceiptView';
import { usePendingReceipts } from '../../hooks/receipts/useReceipts';

export default function ReceiptDetailScreen({ route }) {
  const { id, isNew = false } = route.params;
  const pendingReceipt = usePendingReceipts().find(({ request }) => request.id === id);
  return pendingReceipt ? (
    <PendingReceiptView pendingReceipt={pendingReceipt} />
  ) : (
    <IssuedReceiptView id={id} isNew={isNew} />
  );
}
