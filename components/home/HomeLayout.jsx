import { ScrollView, View } from 'react-native';
import { useStyles } from '../../hooks/useAppTheme';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useLayout } from '../../hooks/useLayout';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { radii, sizes, spacing } from '../../styles/theme';
import { Logo, Screen } from '../common';
import NotificationBell from '../notifications/NotificationBell';
import { Text } from '../ui';

const TAGLINE_LINES = ['Give your old tech', 'a second life'];
const SUBTITLE = 'Free drop-off. Data wiped. Tax-deductible.';
const MAX_FONT_SCALE = 1.3;
// Covers the tagline at MAX_FONT_SCALE, and the distance of a pull to refresh.
const BACKDROP_HEIGHT = 340;

function BrandRow() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.brandRow}>
      <Logo size={30} isOnHeader />
      <Text role="heading" variant="heading" color="onHeader" style={styles.brandName}>
        Respruce
      </Text>
      <NotificationBell />
    </View>
  );
}

/**
 * Home's header and scroll view. On a phone, the tagline scrolls away under the brand row. On a
 * tablet, whose sidebar shows the brand, the tagline is the title.
 */
export default function HomeLayout({ onRefresh, children }) {
  const styles = useStyles(createStyles);
  const { isTablet } = useLayout();
  const contentStyle = useContentStyle(sizes.wideContentWidth);
  const refreshControl = usePullToRefresh(onRefresh, { isOnHeader: !isTablet });
  const screenProps = isTablet
    ? { title: TAGLINE_LINES.join(' '), subtitle: SUBTITLE, headerAction: <NotificationBell /> }
    : { headerContent: <BrandRow />, backdropHeight: BACKDROP_HEIGHT };

  return (
    <Screen {...screenProps}>
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.scrollContent}>
        {!isTablet && (
          <View style={styles.tagline}>
            <Text variant="display" color="onHeader" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {TAGLINE_LINES.join('\n')}
            </Text>
            <Text variant="caption" color="onHeader" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {SUBTITLE}
            </Text>
          </View>
        )}
        <View style={styles.sheet}>
          <View style={contentStyle}>{children}</View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const createStyles = ({ colors }) => ({
  brandRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  brandName: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  tagline: { gap: spacing.xs, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  sheet: {
    flexGrow: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});
