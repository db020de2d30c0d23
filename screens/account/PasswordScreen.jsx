import { PASSWORD_MIN_LENGTH } from '@respruce/rules';
import CodeField from '../../components/account/CodeField';
import PasswordField from '../../components/account/PasswordField';
import ResendCode from '../../components/account/ResendCode';
import {
  FormLayout,
  Screen,
  ScreenScrollView,
  StateMessage,
  SuccessMark,
} from '../../components/common';
import { Button, Notice } from '../../components/ui';
import { usePasswordFlow } from '../../hooks/account/usePasswordFlow';
import { useSessionUser } from '../../hooks/useSession';
import { getErrorMessage } from '../../utils/errorMessages';

// The server counts code points, and String.length counts an emoji as two.
const NEW_PASSWORD_RULES = {
  validate: (password) =>
    [...password].length >= PASSWORD_MIN_LENGTH ||
    `Use at least ${PASSWORD_MIN_LENGTH} characters.`,
};

const REFUSALS = {
  currentPassword: "That isn't your current password.",
  code: "That code isn't right, or it no longer works.",
};

function PasswordForm({ user, onDone }) {
  const flow = usePasswordFlow(user);
  const { confirmationField, control, error, submitForm } = flow;

  if (flow.isSaved) {
    return (
      <ScreenScrollView>
        <StateMessage
          illustration={<SuccessMark />}
          title="Password saved"
          message="You can sign in with it from now on. Any other devices were signed out."
          action={{ label: 'Done', onPress: onDone }}
        />
      </ScreenScrollView>
    );
  }

  const messagesByCode = { confirmation_failed: REFUSALS[confirmationField] };
  const footer = (
    <>
      {error && <Notice tint="error" message={getErrorMessage(error, messagesByCode)} />}
      <Button label="Save password" isBusy={flow.isSubmitting} onPress={submitForm} />
    </>
  );

  return (
    <FormLayout footer={footer}>
      {confirmationField === 'currentPassword' && (
        <PasswordField control={control} name="currentPassword" label="Current password" />
      )}
      <PasswordField
        control={control}
        name="newPassword"
        label="New password"
        hint={`${PASSWORD_MIN_LENGTH} characters or more. A few unrelated words work well.`}
        rules={NEW_PASSWORD_RULES}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      {confirmationField === 'currentPassword' && (
        <Button
          isCompact
          variant="text"
          label="Forgot your current password?"
          onPress={flow.skipCurrentPassword}
        />
      )}
      {confirmationField === null && (
        <Notice
          icon="email-outline"
          message="When you save, we may e-mail you a code to check that it's you."
        />
      )}
      {confirmationField === 'code' && (
        <>
          <Notice
            icon="email-outline"
            title="Check your e-mail"
            message={`To finish, enter the code we sent to ${user.email}.`}
          />
          <CodeField control={control} onComplete={submitForm} />
          <ResendCode codeRequest={flow.codeRequest} />
        </>
      )}
    </FormLayout>
  );
}

export default function PasswordScreen({ navigation }) {
  const user = useSessionUser();
  if (!user) return null;
  return (
    <Screen title="Password" subtitle={user.email}>
      <PasswordForm user={user} onDone={navigation.goBack} />
    </Screen>
  );
}
