import { StyleSheet, View } from 'react-native';
import { useOrganization } from '../../hooks/useOrganization';
import { useSessionUser } from '../../hooks/useSession';
import { radii, spacing } from '../../styles/theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { SHIFT_MESSAGES } from '../../utils/shiftMessages';
import VolunteerIllustration from '../illustrations/VolunteerIllustration';
import { Notice, Skeleton, StatusPill, Text } from '../ui';
import ClockInControls from './ClockInControls';

export default function ClockInPanel({ latestShift }) {
  const isAccountClosed = useSessionUser().accountStatus === 'closed';
  const { data: organization, error, refetch } = useOrganization();

  function renderControls() {
    if (isAccountClosed) {
      return <Notice tint="neutral" message={getErrorMessage({ code: 'account_closed' })} />;
    }
    if (organization?.warehouse) {
      return <ClockInControls organization={organization} latestShift={latestShift} />;
    }
    const retryAction = { label: 'Retry', onPress: refetch };
    if (organization) {
      return (
        <Notice tint="warning" message={SHIFT_MESSAGES.warehouse_not_set} action={retryAction} />
      );
    }
    if (error) return <Notice tint="error" message={getErrorMessage(error)} action={retryAction} />;
    return <Skeleton height={140} borderRadius={radii.card} />;
  }

  return (
    <>
      <View style={styles.header}>
        <View style={styles.headerText}>
          <StatusPill tint="neutral" label="Off the clock" />
          <Text role="heading" variant="heading">
            {isAccountClosed ? "You can't clock in right now" : 'What are you helping with today?'}
          </Text>
        </View>
        <VolunteerIllustration size={96} />
      </View>
      {renderControls()}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headerText: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
});
