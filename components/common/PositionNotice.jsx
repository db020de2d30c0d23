import { usePermission } from '../../hooks/usePermission';
import { Notice } from '../ui';

/**
 * Explains a proximity outcome other than 'within' and 'too_far', with the button that fixes it.
 * `purpose` completes "We need your location …", as in "to confirm you're at the site".
 */
export default function PositionNotice({ outcome, purpose, onRetry }) {
  const { openSettings } = usePermission('geolocation');
  const settingsAction = { label: 'Open system settings', onPress: openSettings };
  const retryAction = { label: 'Retry', onPress: onRetry };

  const noticesByOutcome = {
    undetermined: {
      tint: 'blue',
      icon: 'map-marker-outline',
      title: 'Share your location',
      message: `We need your location ${purpose}.`,
      action: { label: 'Allow location', onPress: onRetry },
    },
    denied: {
      icon: 'map-marker-off-outline',
      title: 'Location is off',
      message: `We need your location ${purpose}.`,
      action: settingsAction,
    },
    approximate: {
      icon: 'map-marker-question-outline',
      title: 'Precise location is off',
      message: `We need your precise location ${purpose}.`,
      action: settingsAction,
    },
    weak_signal: {
      icon: 'crosshairs-question',
      title: 'Weak location signal',
      message: "We can't tell exactly where you are. Step outside or near a window and try again.",
      action: retryAction,
    },
    unavailable: {
      icon: 'crosshairs-question',
      title: "We haven't found your location",
      message: 'Check that location services are on, then try again.',
      action: retryAction,
    },
  };

  return <Notice tint="warning" {...noticesByOutcome[outcome]} />;
}
