import { useAnnouncement } from '../../hooks/useAnnouncement';
import Text from './Text';

/** The line under a field: its error if it has one, otherwise its hint. */
export default function FieldMessage({ error, hint }) {
  useAnnouncement(error);
  if (error)
    return (
      <Text role="alert" accessibilityLiveRegion="polite" variant="caption" color="error">
        {error}
      </Text>
    );
  if (hint)
    return (
      <Text variant="caption" color="secondaryText">
        {hint}
      </Text>
    );
  return null;
}
