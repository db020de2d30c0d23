import { useState } from 'react';
import { hasDraftContent, usePickupDraftStore } from '../../stores/pickupDraftStore';
import { Button, ConfirmDialog } from '../ui';

export default function DiscardDraftButton({ disabled, onDiscard }) {
  const hasContent = usePickupDraftStore(hasDraftContent);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    onDiscard();
  }

  if (!hasContent) return null;
  return (
    <>
      <Button
        variant="text"
        isCompact
        disabled={disabled}
        icon="trash-can-outline"
        label="Discard draft"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Discard this draft?"
        message="It hasn't been sent. Its photos and details won't be saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        isDestructive
        onCancel={() => setIsConfirming(false)}
        onConfirm={handleConfirm}
      />
    </>
  );
}
