import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { hideToast, useToastStore } from '../stores/toastStore';
import { radii, sizes, spacing } from '../styles/theme';

const TOAST_DURATION_MS = 5000;

export default function ToastHost() {
  const { message, isVisible } = useToastStore();
  useAnnouncement(isVisible ? message : null);
  return (
    <Snackbar
      key={message}
      visible={isVisible}
      onDismiss={hideToast}
      duration={TOAST_DURATION_MS}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: {
    bottom: sizes.tabBarHeight + spacing.xxxl,
    maxWidth: sizes.formWidth,
    alignSelf: 'center',
  },
  toast: { marginHorizontal: spacing.lg, borderRadius: radii.input },
});
