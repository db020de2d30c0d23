import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { sizes, spacing } from '../../styles/theme';
import { Logo } from '../common';
import NotificationBell from '../notifications/NotificationBell';
import { Text } from '../ui';

// The header does not scroll, so a short window leaves the tagline out.
const TAGLINE_MIN_HEIGHT = 700;

export default function HomeHeader() {
  const { isTablet, screenHeight, fontScale } = useLayout();
  return (
    <>
      <View style={styles.brandRow}>
        <Logo size={30} isOnHeader />
        <Text role="heading" variant="heading" color="onHeader" style={styles.brandName}>
          Respruce
        </Text>
        <NotificationBell />
      </View>
      {screenHeight / fontScale >= TAGLINE_MIN_HEIGHT && (
        <View style={styles.tagline}>
          <Text variant="display" color="onHeader">
            Give your old tech{isTablet ? ' ' : '\n'}a second life
          </Text>
          <Text variant="caption" color="onHeader">
            Free drop-off. Data wiped. Tax-deductible.
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  brandRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  brandName: { flex: 1 },
  tagline: { gap: spacing.xs },
});
