import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { getPickupErrorMessage } from '../../utils/pickupForm';
import { Button, Notice } from '../ui';

const ACTION_LABELS = ['Continue', 'Review request', 'Send request'];

export default function StepFooter({ form }) {
  const { stepIndex, isBusy, submissionError } = form;
  const navigation = useNavigation();
  const listAction = { label: 'See my pickups', onPress: () => navigation.navigate('MyPickups') };
  return (
    <>
      {submissionError && (
        <Notice
          tint="error"
          message={getPickupErrorMessage(submissionError)}
          action={submissionError.code === 'id_conflict' && listAction}
        />
      )}
      <View style={styles.buttons}>
        {stepIndex > 0 && (
          <Button
            variant="secondary"
            label="Back"
            aria-label="Back one step"
            disabled={isBusy}
            onPress={() => form.goToStep(stepIndex - 1)}
          />
        )}
        <Button
          label={ACTION_LABELS[stepIndex]}
          isBusy={isBusy}
          onPress={form.completeStep}
          style={styles.mainButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  mainButton: { flex: 1 },
});
