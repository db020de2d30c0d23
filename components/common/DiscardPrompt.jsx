import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from '../ui';

/** Asks before the screen closes while `hasChanges` is true. */
export default function DiscardPrompt({ hasChanges, title = 'Discard what you typed?' }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function handleDiscard() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={title}
      message="It hasn't been sent, and it won't be saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
      onCancel={() => setBlockedAction(null)}
      onConfirm={handleDiscard}
    />
  );
}
