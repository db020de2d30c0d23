import { getJoinYear, USER_ROLE_LABELS } from '@respruce/rules';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useAppTheme, useStyles } from '../../hooks/useAppTheme';
import { useLayout } from '../../hooks/useLayout';
import { radii, spacing } from '../../styles/theme';
import { HeaderBackground, Logo } from '../common';
import { Card, Icon, StatusPill, Text } from '../ui';
import Avatar from './Avatar';

const SHORT_SCREEN_HEIGHT = 700;
const AVATAR_BORDER_WIDTH = 4;

function BadgeCode({ badgeCode, size }) {
  const { colors } = useAppTheme();
  const styles = useStyles(createStyles);
  return (
    <>
      {/* Scanners need dark modules on a light margin, in dark mode too. */}
      <View accessible role="img" aria-label="Badge QR code" style={styles.code}>
        <QRCode value={badgeCode} size={size} color={colors.black} backgroundColor={colors.white} />
      </View>
      <Text variant="caption" color="secondaryText" align="center">
        Show this code at the warehouse.{'\n'}It works without a connection.
      </Text>
    </>
  );
}

function InactiveBanner() {
  const color = useAppTheme().tints.neutral.text;
  const styles = useStyles(createStyles);
  return (
    <>
      <View style={styles.inactiveBanner}>
        <Icon name="cancel" size={26} color={color} />
        <Text variant="title" color={color}>
          Inactive
        </Text>
      </View>
      <Text variant="caption" color="secondaryText" align="center">
        This account is closed, so its badge can&apos;t be scanned. Contact our staff to reopen it.
      </Text>
    </>
  );
}

export default function BadgeCard({ user }) {
  const styles = useStyles(createStyles);
  // A smaller photo and code keep the whole code on a short screen without scrolling.
  const isShortScreen = useLayout().screenHeight < SHORT_SCREEN_HEIGHT;
  const avatarSize = isShortScreen ? 80 : 104;
  const isActive = user.accountStatus === 'active';
  const roleLabel = USER_ROLE_LABELS[user.role];
  const bandTextColor = isActive ? 'onHeader' : 'text';

  return (
    <Card style={styles.card}>
      <View style={[styles.band, { paddingBottom: avatarSize / 2 + spacing.sm }]}>
        {isActive && <HeaderBackground />}
        <View style={styles.brand}>
          <Logo isOnHeader={isActive} size={28} />
          <Text variant="label" color={bandTextColor}>
            Respruce
          </Text>
        </View>
        <Text variant="caption" color={bandTextColor}>
          Since {getJoinYear(user)}
        </Text>
      </View>
      <View style={styles.body}>
        <View style={[styles.avatar, { marginTop: -avatarSize / 2 - AVATAR_BORDER_WIDTH }]}>
          <Avatar user={user} size={avatarSize} />
        </View>
        <Text role="heading" variant="title" align="center" style={styles.name}>
          {user.displayName}
        </Text>
        {isActive ? (
          <>
            <StatusPill label={`${roleLabel} · Active`} />
            <BadgeCode badgeCode={user.badgeCode} size={isShortScreen ? 150 : 175} />
          </>
        ) : (
          <>
            <StatusPill tint="neutral" hasDot={false} label={roleLabel} />
            <InactiveBanner />
          </>
        )}
      </View>
    </Card>
  );
}

const createStyles = ({ colors, tints }) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    backgroundColor: tints.neutral.fill,
  },
  brand: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  body: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  avatar: {
    padding: AVATAR_BORDER_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  name: { alignSelf: 'stretch' },
  code: {
    marginVertical: spacing.sm,
    padding: spacing.xxl,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  inactiveBanner: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginVertical: spacing.md,
    marginHorizontal: -spacing.lg,
    padding: spacing.xxl,
    backgroundColor: tints.neutral.fill,
  },
});
