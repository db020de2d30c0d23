import { useNavigation } from '@react-navigation/native';
import { formatMinutes, formatShiftTimes } from '@respruce/rules';
import { StyleSheet, View } from 'react-native';
import { useClockState } from '../../hooks/timeClock/useClockState';
import { useRefusedShifts } from '../../hooks/timeClock/useRefusedShifts';
import { useSessionUser } from '../../hooks/useSession';
import { spacing } from '../../styles/theme';
import { navigateToTab } from '../../utils/navigateToTab';
import { Card, Icon, IconTile, StatusPill, Text } from '../ui';

function getStatus(clockState, hasRefusals) {
  if (hasRefusals) return { tint: 'error', label: 'A shift needs your attention' };
  if (clockState?.openShift) return { label: `On shift ${formatShiftTimes(clockState.openShift)}` };
  if (clockState?.pendingActions.length > 0) return { tint: 'warning', label: 'Waiting to sync' };
  return null;
}

function listCaptions(clockState) {
  if (!clockState) return ['Clock in and see your shifts'];
  return [
    `${formatMinutes(clockState.weekMinutes)} this week`,
    `${formatMinutes(clockState.monthMinutes)} this month`,
  ];
}

/** Home's link to the time clock. It renders nothing for a guest. */
export default function MyHoursCard() {
  const navigation = useNavigation();
  const user = useSessionUser();
  const { data: clockState } = useClockState();
  const status = getStatus(clockState, useRefusedShifts().length > 0);
  if (!user) return null;

  return (
    <Card style={styles.card} onPress={() => navigateToTab(navigation, 'Volunteer')}>
      <IconTile icon="clock-outline" />
      <View style={styles.text}>
        <Text variant="label">My Hours</Text>
        <View style={styles.captions}>
          {listCaptions(clockState).map((caption) => (
            <Text key={caption} variant="caption" color="secondaryText">
              {caption}
            </Text>
          ))}
        </View>
        {status && <StatusPill {...status} style={styles.status} />}
      </View>
      <Icon name="chevron-right" size={22} color="secondaryText" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, alignItems: 'flex-start' },
  captions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, alignSelf: 'stretch' },
  status: { marginTop: spacing.sm },
});
