import { useNavigation } from '@react-navigation/native';
import { AUTO_CLOSE_AFTER_HOURS, AUTO_CLOSE_CAP_HOURS } from '@respruce/rules';
import { useShiftIdsInCorrection } from '../../hooks/timeClock/useCorrections';
import { useIsAccountActive } from '../../hooks/useSession';
import { Notice } from '../ui';

/** Explains an auto-closed shift until its owner asks for a correction. */
export default function AutoCloseNotice({ shift }) {
  const navigation = useNavigation();
  const canRequestCorrection = useIsAccountActive() && !shift.isPending;
  if (useShiftIdsInCorrection().includes(shift.id)) return null;

  return (
    <Notice
      tint="warning"
      title="We closed your last shift for you"
      message={`It was still open after ${AUTO_CLOSE_AFTER_HOURS} hours, so we ended it at ${AUTO_CLOSE_CAP_HOURS} hours.`}
      action={
        canRequestCorrection && {
          label: 'Tell us when you left',
          onPress: () => navigation.navigate('CorrectionRequest', { shiftId: shift.id }),
        }
      }
    />
  );
}
