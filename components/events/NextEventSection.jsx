import { useNavigation } from '@react-navigation/native';
import { useNextEvent } from '../../hooks/events/useEvents';
import { Card, SectionTitle } from '../ui';
import EventSummary from './EventSummary';

export default function NextEventSection() {
  const navigation = useNavigation();
  const event = useNextEvent();

  if (!event) return null;
  return (
    <>
      <SectionTitle>Next event</SectionTitle>
      <Card onPress={() => navigation.navigate('Events')}>
        <EventSummary event={event} />
      </Card>
    </>
  );
}
