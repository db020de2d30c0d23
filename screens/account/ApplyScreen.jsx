import {
  APPLICATION_MESSAGE_MAX_LENGTH,
  DISPLAY_NAME_MAX_LENGTH,
  USER_ROLE_LABELS,
} from '@respruce/rules';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import {
  DiscardPrompt,
  FormLayout,
  Screen,
  ScreenScrollView,
  StateMessage,
  SuccessMark,
} from '../../components/common';
import {
  Button,
  ChipGroup,
  FieldMessage,
  FormEmailField,
  FormTextField,
  Notice,
  SectionTitle,
} from '../../components/ui';
import { useApplicationSubmission } from '../../hooks/account/useApplicationSubmission';
import { getErrorMessage } from '../../utils/errorMessages';
import { requireText } from '../../utils/formRules';

const ROLE_TEXTS = {
  volunteer: {
    description: 'Volunteers sort, wipe and refurbish donations at the warehouse.',
    messageHint: "Tell us what you'd like to do and when you're free.",
  },
  member: {
    description: 'Members request refurbished equipment for a school or nonprofit.',
    messageHint: 'Tell us about your organization and what it needs.',
  },
};
const ROLE_OPTIONS = Object.keys(ROLE_TEXTS).map((value) => ({
  value,
  label: USER_ROLE_LABELS[value],
}));

function ApplicationForm({ submission }) {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { displayName: '', email: '', role: 'volunteer', message: '' },
  });
  const {
    field: { value: role, onChange: setRole },
  } = useController({ control, name: 'role' });

  const footer = (
    <>
      {submission.isError && <Notice tint="error" message={getErrorMessage(submission.error)} />}
      <Button
        label="Send application"
        isBusy={submission.isPending}
        onPress={handleSubmit((values) => submission.mutate(values))}
      />
    </>
  );

  return (
    <FormLayout footer={footer}>
      <DiscardPrompt hasChanges={formState.isDirty} title="Discard your application?" />
      <SectionTitle>About you</SectionTitle>
      <FormTextField
        control={control}
        name="displayName"
        label="Full name"
        icon="account-outline"
        hint="As it should appear on your badge."
        rules={requireText('Enter your full name.')}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={DISPLAY_NAME_MAX_LENGTH}
      />
      <FormEmailField control={control} hint="We'll reply here, and you'll sign in with it." />

      <SectionTitle>Join as</SectionTitle>
      <View>
        <ChipGroup label="Join as" options={ROLE_OPTIONS} value={role} onChange={setRole} />
        <FieldMessage hint={ROLE_TEXTS[role].description} />
      </View>
      <FormTextField
        control={control}
        name="message"
        label="Message (optional)"
        hint={ROLE_TEXTS[role].messageHint}
        multiline
        maxLength={APPLICATION_MESSAGE_MAX_LENGTH}
      />
    </FormLayout>
  );
}

export default function ApplyScreen({ navigation }) {
  const submission = useApplicationSubmission();
  return (
    <Screen title="Apply to join" subtitle="Our staff read every application">
      {submission.isSuccess ? (
        <ScreenScrollView>
          <StateMessage
            illustration={<SuccessMark />}
            title="Application sent"
            message={`Thank you. We'll write to ${submission.data.email} with our answer. Once you're approved, sign in with that address.`}
            action={{ label: 'Done', onPress: navigation.goBack }}
          />
        </ScreenScrollView>
      ) : (
        <ApplicationForm submission={submission} />
      )}
    </Screen>
  );
}
