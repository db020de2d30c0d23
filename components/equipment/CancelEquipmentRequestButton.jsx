import { useState } from 'react';
import { useCancelEquipmentRequest } from '../../hooks/equipment/useEquipmentRequests';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessages';
import { Button, ConfirmDialog } from '../ui';

const ERROR_MESSAGES = {
  status_conflict: "Our staff have just decided on this request, so it can't be canceled here.",
};

export default function CancelEquipmentRequestButton({ id }) {
  const cancellation = useCancelEquipmentRequest();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm() {
    try {
      await cancellation.mutateAsync(id);
      showToast('Request canceled.');
    } catch (error) {
      showToast(getErrorMessage(error, ERROR_MESSAGES));
    }
    setIsConfirming(false);
  }

  return (
    <>
      <Button variant="danger" label="Cancel request" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Cancel this request?"
        message="We won't review it. You can send a new one at any time."
        cancelLabel="Keep it"
        confirmLabel="Yes, cancel"
        isDestructive
        isBusy={cancellation.isPending}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
