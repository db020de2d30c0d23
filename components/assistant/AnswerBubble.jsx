import { Text } from '../ui';
import AssistantRow from './AssistantRow';
import CitedLocations from './CitedLocations';
import TopicLinks from './TopicLinks';

export default function AnswerBubble({ text, topics, locationIds }) {
  const attachments = (
    <>
      {locationIds.length > 0 && <CitedLocations locationIds={locationIds} />}
      <TopicLinks topics={topics} />
    </>
  );
  return (
    <AssistantRow attachments={attachments}>
      {text.split(/\n+/).map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
    </AssistantRow>
  );
}
