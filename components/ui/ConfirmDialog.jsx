import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { radii, spacing } from '../../styles/theme';
import Button from './Button';
import ButtonRow from './ButtonRow';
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
    <Portal>
      <Dialog visible dismissable={!isBusy} onDismiss={onCancel} style={styles.dialog}>
        <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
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
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 440,
    maxHeight: '85%',
    marginHorizontal: 0,
    borderRadius: radii.sheet,
  },
  scrollView: { marginTop: 0 },
  content: { gap: spacing.lg, padding: spacing.xxl },
});
