import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Dialog from './Dialog';
import Text from './Text';

export default function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}) {
  if (!isVisible) return null;
  return (
    <Dialog isDismissable={!isBusy} onDismiss={onCancel} contentStyle={styles.content}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="secondaryText">{message}</Text>
      {children}
      <ButtonRow>
        <Button variant="secondary" label={cancelLabel} disabled={isBusy} onPress={onCancel} />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isBusy={isBusy}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.xxl },
});
