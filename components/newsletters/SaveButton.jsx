import { useState } from 'react';
import { useSavedNewsletter } from '../../hooks/newsletters/useSavedNewsletter';
import { Button, ConfirmDialog } from '../ui';

/** Saves an issue, cancels its download, or removes its saved copy. */
export default function SaveButton({ issue, style }) {
  const { status, saveIssue, cancelDownload, removeIssue } = useSavedNewsletter(issue);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  const action = {
    unsaved: { label: 'Save', icon: 'tray-arrow-down', onPress: saveIssue },
    outdated: { label: 'Update', icon: 'refresh', onPress: saveIssue },
    saving: { label: 'Cancel', icon: 'close', onPress: cancelDownload },
    saved: {
      label: 'Remove',
      icon: 'trash-can-outline',
      onPress: () => setIsConfirmingRemoval(true),
    },
  }[status];

  function handleRemove() {
    setIsConfirmingRemoval(false);
    removeIssue();
  }

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        aria-label={`${action.label} ${issue.title}`}
        style={style}
        {...action}
      />
      <ConfirmDialog
        isVisible={isConfirmingRemoval}
        title="Remove the saved copy?"
        message={`You'll need a connection to read “${issue.title}” again.`}
        cancelLabel="Keep"
        confirmLabel="Remove"
        isDestructive
        onConfirm={handleRemove}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}
