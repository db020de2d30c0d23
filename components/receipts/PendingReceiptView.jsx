import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { submitPendingReceipt } from '../../services/pendingReceipts';
import { removePendingReceipt } from '../../stores/pendingReceiptStore';
import { describePendingStatus } from '../../utils/receiptStatus';
import { Screen, ScreenScrollView } from '../common';
import { Button, ButtonRow, ConfirmDialog } from '../ui';
import ReceiptStatusHeader from './ReceiptStatusHeader';
import ReceiptSummary from './ReceiptSummary';

const CORRECTABLE_CODES = ['invalid_email', 'invalid_request', 'unknown_category'];

export default function PendingReceiptView({ pendingReceipt }) {
  const navigation = useNavigation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { request, siteName, donationDate, failureCode, isRefused } = pendingReceipt;

  function handleRemove() {
    navigation.goBack();
    removePendingReceipt(request.id);
  }

  return (
    <Screen title="Receipt" subtitle="Saved on this phone">
      <ScreenScrollView>
        <ReceiptStatusHeader status={describePendingStatus(pendingReceipt)} />
        {isRefused ? (
          <ButtonRow>
            <Button variant="danger" label="Remove" onPress={() => setIsConfirmingRemoval(true)} />
            {CORRECTABLE_CODES.includes(failureCode) ? (
              <Button
                label="Edit"
                onPress={() => navigation.navigate('ReceiptForm', { refusedReceiptId: request.id })}
              />
            ) : (
              <Button label="Contact us" onPress={() => navigation.navigate('About')} />
            )}
          </ButtonRow>
        ) : (
          <Button
            variant="secondary"
            icon="refresh"
            label="Send now"
            isBusy={!failureCode}
            onPress={() => submitPendingReceipt(pendingReceipt)}
          />
        )}
        <ReceiptSummary {...request} siteName={siteName} donationDate={donationDate} />
      </ScreenScrollView>
      <ConfirmDialog
        isVisible={isConfirmingRemoval}
        title="Remove this receipt?"
        message="It was never issued, and this phone has the only copy of the list."
        confirmLabel="Remove receipt"
        isDestructive
        onConfirm={handleRemove}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
    </Screen>
  );
}
