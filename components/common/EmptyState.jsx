import BoxIllustration from '../illustrations/BoxIllustration';
import StateMessage from './StateMessage';

export default function EmptyState(messageProps) {
  return (
    <StateMessage
      illustration={<BoxIllustration size={180} />}
      title="Nothing yet"
      {...messageProps}
    />
  );
}
