import { useNavigation } from '@react-navigation/native';
import { formatMinutes, formatShiftTimes, SHIFT_REASON_MAX_LENGTH } from '@respruce/rules';
import { Controller } from 'react-hook-form';
import { useCorrectionForm } from '../../hooks/timeClock/useCorrectionForm';
import { getErrorMessage } from '../../utils/errorMessages';
import { SHIFT_MESSAGES } from '../../utils/shiftMessages';
import { DiscardPrompt, FormLayout, ScreenScrollView, StateMessage, SuccessMark } from '../common';
import RolePicker from '../timeClock/RolePicker';
import { Button, FieldMessage, FormTextField, Notice, SectionTitle } from '../ui';
import DayField from './DayField';
import ProposedShiftCard from './ProposedShiftCard';
import TimeField from './TimeField';

function SentMessage() {
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      <StateMessage
        illustration={<SuccessMark />}
        title="Request sent"
        message="Your hours change once our staff approve it. We'll tell you here and by e-mail."
        action={{ label: 'See my requests', onPress: () => navigation.popTo('Corrections') }}
        secondaryAction={{ label: 'Done', onPress: navigation.goBack }}
      />
    </ScreenScrollView>
  );
}

export default function CorrectionForm({ shiftId, recordedShift, shiftRoles }) {
  const { control, rules, proposedTimes, hasChanges, mutation, submitForm } = useCorrectionForm(
    shiftId,
    recordedShift,
  );
  if (mutation.isSuccess) return <SentMessage />;

  const roles = [...new Set(shiftRoles.concat(recordedShift?.role ?? []))];
  const footer = (
    <>
      {mutation.error && (
        <Notice tint="error" message={getErrorMessage(mutation.error, SHIFT_MESSAGES)} />
      )}
      <Button label="Send request" isBusy={mutation.isPending} onPress={submitForm} />
    </>
  );

  return (
    <FormLayout footer={footer}>
      {recordedShift?.clockOut && (
        <Notice
          icon="clock-outline"
          message={`We have ${formatShiftTimes(recordedShift)} on record, which counts as ${formatMinutes(recordedShift.netMinutes)}.`}
        />
      )}
      <SectionTitle>When you worked</SectionTitle>
      <DayField control={control} name="date" rules={rules.date} />
      <TimeField control={control} name="start" rules={rules.start} label="Start time" />
      <TimeField control={control} name="end" rules={rules.end} label="End time" />
      <SectionTitle>What you did</SectionTitle>
      <Controller
        control={control}
        name="role"
        rules={rules.role}
        render={({ field, fieldState }) => (
          <>
            <RolePicker roles={roles} value={field.value} onChange={field.onChange} />
            <FieldMessage error={fieldState.error?.message} />
          </>
        )}
      />
      <FormTextField
        control={control}
        name="reason"
        rules={rules.reason}
        label="What happened?"
        multiline
        maxLength={SHIFT_REASON_MAX_LENGTH}
      />
      {proposedTimes && <ProposedShiftCard times={proposedTimes} />}
      <DiscardPrompt hasChanges={hasChanges} />
    </FormLayout>
  );
}
