import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { FormLayout, Screen, StateMessage, SuccessMark } from '../common';
import { Button, Card } from '../ui';
import PickupTimeline from './PickupTimeline';

export default function PickupConfirmation({ pickup }) {
  const navigation = useNavigation();
  const updateText = pickup.email
    ? `We'll write to ${pickup.email} when we have a date.`
    : 'The date will show in My pickups once we confirm it.';
  return (
    <Screen title="Request a pickup">
      <FormLayout
        footer={<Button label="See my pickups" onPress={() => navigation.popTo('MyPickups')} />}
      >
        <View style={styles.content}>
          <StateMessage
            illustration={<SuccessMark />}
            title="Thank you!"
            message={`Your request is ${pickup.number}. ${updateText}`}
          />
          <Card>
            <PickupTimeline pickup={pickup} />
          </Card>
        </View>
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { marginVertical: 'auto', gap: spacing.md },
});
