import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme, useStyles } from '../../hooks/useAppTheme';
import { useLayout } from '../../hooks/useLayout';
import { radii, sizes, spacing } from '../../styles/theme';
import HeaderBackground from './HeaderBackground';
import ScreenStatusBar from './ScreenStatusBar';
import ScreenTitle from './ScreenTitle';

/**
 * The frame of a screen: a gradient header under a rounded sheet. `headerAction` ends the title
 * row. `headerContent` goes under that row, or replaces it when there is no `title`. With
 * `backdropHeight`, the sheet is transparent and the gradient continues that far behind it.
 */
export default function Screen({
  title,
  subtitle,
  headerAction,
  headerContent,
  backdropHeight = 0,
  onBack,
  children,
}) {
  const { isDark } = useAppTheme();
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const { isTablet } = useLayout();

  // A tablet's status bar also spans the sidebar, so the header starts below it.
  const statusBarSpace = isTablet ? { marginTop: top } : { paddingTop: top };
  return (
    <View style={styles.screen}>
      <ScreenStatusBar style={isTablet && !isDark ? 'dark' : 'light'} />
      <View style={statusBarSpace}>
        <View style={[StyleSheet.absoluteFill, { bottom: -backdropHeight }]}>
          <HeaderBackground />
        </View>
        <View style={[styles.header, isTablet && styles.tabletHeader]}>
          {Boolean(title) && (
            <ScreenTitle title={title} subtitle={subtitle} action={headerAction} onBack={onBack} />
          )}
          {headerContent && <View style={styles.headerContent}>{headerContent}</View>}
        </View>
      </View>
      <View style={[styles.sheet, backdropHeight === 0 && styles.opaqueSheet]}>{children}</View>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: radii.sheet + spacing.lg,
  },
  tabletHeader: { paddingTop: spacing.xl, paddingHorizontal: spacing.xxl },
  // As wide as a centered list or form, so that the two align on a tablet.
  headerContent: { alignSelf: 'center', width: '100%', maxWidth: sizes.formWidth - 2 * spacing.lg },
  sheet: {
    flex: 1,
    overflow: 'hidden',
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  opaqueSheet: { backgroundColor: colors.background },
});
