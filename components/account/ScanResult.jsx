import { formatMembership } from '@respruce/rules';
import { useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, View } from 'react-native';
import { useAppTheme, useStyles } from '../../hooks/useAppTheme';
import { radii, spacing } from '../../styles/theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { Button, Card, Icon, Text } from '../ui';
import Avatar from './Avatar';

const PHOTO_SIZE = 96;
const ICON_TILE_SIZE = 60;
const ERROR_MESSAGES = {
  network_error: 'Checking a badge needs a connection. This one may or may not be valid.',
};

function describeScan({ isIdle, isPending, error, data }) {
  if (isIdle) {
    return {
      tint: 'blue',
      icon: 'qrcode-scan',
      title: 'Ready to scan',
      message: "Hold the badge's QR code inside the frame.",
    };
  }
  if (isPending) return { tint: 'blue', title: 'Checking…', message: 'This takes a moment.' };
  if (error) {
    return {
      tint: 'warning',
      icon: 'cloud-off-outline',
      title: 'Cannot verify',
      message: getErrorMessage(error, ERROR_MESSAGES),
    };
  }
  if (!data.isValid) {
    return {
      tint: 'error',
      icon: 'cancel',
      title: 'Inactive/unknown',
      message: "The account is closed, the badge was replaced, or the code isn't ours.",
    };
  }
  return {
    tint: 'green',
    title: `Valid: ${data.holder.displayName}`,
    message: formatMembership(data.holder),
  };
}

/** Shows the state of the `scan` mutation. Its height is steady, so the viewfinder does not jump. */
export default function ScanResult({ scan, onRetry }) {
  const styles = useStyles(createStyles);
  const { tint, icon, title, message } = describeScan(scan);
  const { fill, text: color } = useAppTheme().tints[tint];
  const holder = scan.data?.holder;
  const isSettled = scan.isSuccess || scan.isError;

  useEffect(() => {
    if (isSettled) AccessibilityInfo.announceForAccessibility(title);
  }, [isSettled, title]);

  return (
    <Card style={[styles.card, isSettled && { backgroundColor: fill, borderColor: color }]}>
      <View style={styles.row}>
        {holder ? (
          <View>
            <Avatar user={holder} size={PHOTO_SIZE} borderRadius={radii.card} />
            <View style={styles.checkMark}>
              <Icon name="check-bold" size={20} color="onPrimary" />
            </View>
          </View>
        ) : (
          <View style={[styles.iconTile, !isSettled && { backgroundColor: fill }]}>
            {icon ? (
              <Icon name={icon} size={34} color={color} />
            ) : (
              <ActivityIndicator aria-hidden color={color} />
            )}
          </View>
        )}
        <View accessible style={styles.text}>
          <Text variant="heading" color={isSettled ? color : 'text'}>
            {title}
          </Text>
          <Text variant="caption" color={isSettled ? color : 'secondaryText'}>
            {message}
          </Text>
        </View>
      </View>
      {scan.isError && <Button isCompact variant="contrast" label="Retry" onPress={onRetry} />}
      {scan.isSuccess && (
        <Button isCompact variant="contrast" label="Scan next" onPress={scan.reset} />
      )}
    </Card>
  );
}

const createStyles = ({ colors }) => ({
  card: { minHeight: 186, justifyContent: 'center' },
  row: { flexDirection: 'row', flexGrow: 1, alignItems: 'center', gap: spacing.md },
  iconTile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  checkMark: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  text: { flex: 1, gap: 2 },
});
