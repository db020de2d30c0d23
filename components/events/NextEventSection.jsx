import { useNavigation } from '@react-navigation/native';
import { Card, SectionTitle } from '../ui';
import EventSummary from './EventSummary';

export default function NextEventSection({ event }) {
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle>Next event</SectionTitle>
      <Card onPress={() => navigation.navigate('Events')}>
        <EventSummary event={event} />
      </Card>
    </>
  );
}
