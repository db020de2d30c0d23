import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useDialogStore } from '../stores/dialogStore';

/** Draws dialogs over `children`, which it hides from TalkBack, since Android ignores aria-modal. */
export default function DialogHost({ children }) {
  const isDialogOpen = useDialogStore((state) => state.openCount > 0);
  return (
    <Portal.Host>
      <View aria-hidden={isDialogOpen} collapsable={false} style={styles.content}>
        {children}
      </View>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
