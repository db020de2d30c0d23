import { useNavigation } from '@react-navigation/native';
import { useShiftIdsInCorrection } from '../../hooks/timeClock/useCorrections';
import { useIsAccountActive } from '../../hooks/useSession';
import { navigateToTab } from '../../utils/navigateToTab';
import { EmptyState } from '../common';
import VolunteerIllustration from '../illustrations/VolunteerIllustration';
import { RowGroup, Text } from '../ui';
import ShiftRow from './ShiftRow';

export default function ShiftList({ shifts }) {
  const navigation = useNavigation();
  const isAccountActive = useIsAccountActive();
  const shiftIdsInCorrection = useShiftIdsInCorrection();

  if (shifts.length === 0) {
    return (
      <EmptyState
        illustration={<VolunteerIllustration size={180} />}
        message="You have no shifts in this month."
        action={{
          label: 'Open the time clock',
          onPress: () => navigateToTab(navigation, 'Volunteer'),
        }}
      />
    );
  }

  function createCorrectionHandler(shift) {
    if (!isAccountActive || shift.isPending || shift.status === 'open') return undefined;
    return () => navigation.navigate('CorrectionRequest', { shiftId: shift.id });
  }

  return (
    <>
      <RowGroup>
        {shifts.map((shift) => (
          <ShiftRow
            key={shift.id}
            shift={shift}
            hasPendingCorrection={shiftIdsInCorrection.includes(shift.id)}
            onRequestCorrection={createCorrectionHandler(shift)}
          />
        ))}
      </RowGroup>
      {isAccountActive && (
        <Text variant="caption" color="secondaryText" align="center">
          Wrong times? Tap a shift to request a correction.
        </Text>
      )}
    </>
  );
}
