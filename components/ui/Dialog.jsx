import { useEffect } from 'react';
import { Keyboard, ScrollView, useWindowDimensions } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useAppTheme';
import { registerOpenDialog } from '../../stores/dialogStore';
import { radii, spacing } from '../../styles/theme';

/** A modal card that scrolls when it is taller than the window. */
export default function Dialog({
  maxWidth = 440,
  sideMargin = spacing.lg,
  isDismissable = true,
  onDismiss,
  contentStyle,
  children,
}) {
  const styles = useStyles(createStyles);
  const windowSize = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  // On iOS, Paper splits a style over two views, where percentages and maximums do not combine.
  const width = Math.min(maxWidth, windowSize.width - 2 * sideMargin);
  const maxHeight = windowSize.height - top - bottom - 2 * spacing.xxl;

  useEffect(() => {
    Keyboard.dismiss();
    return registerOpenDialog();
  }, []);

  return (
    <Portal>
      <PaperDialog
        visible
        dismissable={isDismissable}
        onDismiss={onDismiss}
        style={[styles.dialog, { width }]}
      >
        <ScrollView style={[styles.scrollView, { maxHeight }]} contentContainerStyle={contentStyle}>
          {children}
        </ScrollView>
      </PaperDialog>
    </Portal>
  );
}

const createStyles = ({ colors }) => ({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
  },
  scrollView: { marginTop: 0 },
});
