import { getErrorMessage } from '../../utils/errorMessages';
import FogIllustration from '../illustrations/FogIllustration';
import StateMessage from './StateMessage';

export default function ErrorState({ error, onRetry }) {
  return (
    <StateMessage
      illustration={<FogIllustration size={180} />}
      title="We couldn't load this"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
