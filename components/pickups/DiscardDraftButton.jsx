import { useState } from 'react';
import { hasDraftContent, usePickupDraftStore } from '../../stores/pickupDraftStore';
import { ConfirmDialog, IconButton } from '../ui';

export default function DiscardDraftButton({ onDiscard }) {
  const hasContent = usePickupDraftStore(hasDraftContent);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    onDiscard();
  }

  if (!hasContent) return null;
  return (
    <>
      <IconButton
        variant="header"
        icon="trash-can-outline"
        label="Discard draft"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Discard this draft?"
        message="The photos and details you added will be removed from Respruce."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        isDestructive
        onCancel={() => setIsConfirming(false)}
        onConfirm={handleConfirm}
      />
    </>
  );
}
