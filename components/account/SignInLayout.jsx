import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme, useStyles } from '../../hooks/useAppTheme';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useLayout } from '../../hooks/useLayout';
import { radii, spacing } from '../../styles/theme';
import { HeaderBackground, Logo, ScreenStatusBar } from '../common';
import { IconButton, Text } from '../ui';

const FORM_MAX_WIDTH = 460;
const SHORT_SCREEN_HEIGHT = 700;
// Keeps the submit button, which is below the focused field, above the keyboard too.
const KEYBOARD_CLEARANCE = 150;

/** A tall header over a sheet. Both scroll, so the form fits above a small phone's keyboard. */
export default function SignInLayout({ title, subtitle, onClose, children }) {
  const { isDark } = useAppTheme();
  const styles = useStyles(createStyles);
  const contentStyle = useContentStyle(FORM_MAX_WIDTH);
  const { top } = useSafeAreaInsets();
  const { isTablet, screenHeight } = useLayout();

  return (
    <View style={[styles.screen, isTablet && { paddingTop: top }]}>
      <ScreenStatusBar style={isTablet && !isDark ? 'dark' : 'light'} />
      <View style={[styles.screen, !isTablet && { paddingTop: top }]}>
        <HeaderBackground />
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          bounces={false}
          contentContainerStyle={styles.scrollContent}
          keyboardShouldPersistTaps="handled"
        >
          <View style={styles.header}>
            <IconButton
              variant="header"
              icon="close"
              label="Close"
              onPress={onClose}
              style={styles.closeButton}
            />
            <View style={[styles.logo, screenHeight < SHORT_SCREEN_HEIGHT && styles.compactLogo]}>
              <Logo isOnHeader size={screenHeight < SHORT_SCREEN_HEIGHT ? 36 : 60} />
            </View>
            <Text
              role="heading"
              variant="display"
              color="onHeader"
              align="center"
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </Text>
            <Text color="onHeader" align="center" style={styles.subtitle}>
              {subtitle}
            </Text>
          </View>
          <View style={styles.sheet}>
            <View style={contentStyle}>{children}</View>
          </View>
        </KeyboardAwareScrollView>
      </View>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  scrollContent: { flexGrow: 1 },
  header: {
    alignItems: 'center',
    gap: 6,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xxxl,
  },
  closeButton: { position: 'absolute', top: spacing.md, left: spacing.xl },
  logo: {
    marginTop: spacing.xxxl,
    marginBottom: spacing.sm,
    padding: 18,
    borderRadius: radii.pill,
    backgroundColor: colors.headerControl,
  },
  compactLogo: { marginTop: 0, marginBottom: 0, padding: spacing.md },
  subtitle: { alignSelf: 'stretch' },
  sheet: {
    flexGrow: 1,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});
