import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useAppTheme';
import { useContentStyle } from '../../hooks/useContentStyle';
import { sizes, spacing } from '../../styles/theme';

/** Scrolling fields above a fixed `footer`. The keyboard covers neither it nor the focused field. */
export default function FormLayout({ footer, children, ...scrollViewProps }) {
  const styles = useStyles(createStyles);
  const contentStyle = useContentStyle();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + sizes.touchTarget}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
        {...scrollViewProps}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={[styles.footer, { paddingBottom: bottom }]}
        >
          <View
            style={styles.footerContent}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const createStyles = ({ colors }) => ({
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footerContent: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formWidth,
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
