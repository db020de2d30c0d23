import { SIGN_IN_CODE_LENGTH } from '@respruce/rules';
import { useEffect } from 'react';
import CodeField from '../../components/account/CodeField';
import PasswordField from '../../components/account/PasswordField';
import ResendCode from '../../components/account/ResendCode';
import SignedOutNotice from '../../components/account/SignedOutNotice';
import SignInLayout from '../../components/account/SignInLayout';
import { Button, FormEmailField, Notice, Text } from '../../components/ui';
import { useSignInFlow } from '../../hooks/account/useSignInFlow';
import { useSessionUser } from '../../hooks/useSession';
import { getErrorMessage } from '../../utils/errorMessages';

const PASSWORD_OPTION = { label: 'Use a password instead', step: 'password' };

const STEPS = {
  email: {
    title: 'Welcome back',
    subtitle: 'Sign in for your badge, time clock and hours.',
    submitLabel: 'E-mail me a code',
    otherOption: PASSWORD_OPTION,
  },
  code: {
    title: 'Check your e-mail',
    submitLabel: 'Sign in',
    otherOption: PASSWORD_OPTION,
    refusal:
      "That code isn't right, or it no longer works. Check the newest e-mail, or send a new code.",
  },
  password: {
    title: 'Welcome back',
    subtitle: 'Forgot your password, or never set one? A code always works.',
    submitLabel: 'Sign in',
    otherOption: { label: 'Use a code instead', step: 'email' },
    refusal: "That e-mail and password don't match. Try again, or use a code instead.",
  },
};

function CodeSubtitle({ email }) {
  return (
    <>
      We sent a {SIGN_IN_CODE_LENGTH}-digit code to{'\n'}
      <Text variant="label" color="onHeader">
        {email}
      </Text>
    </>
  );
}

export default function SignInScreen({ navigation, route }) {
  const nextRoute = route.params?.nextRoute;
  const flow = useSignInFlow();
  const { step, control, error, showStep, submitStep } = flow;
  const { title, subtitle, submitLabel, otherOption, refusal } = STEPS[step];
  const isSignedIn = useSessionUser() !== null;
  const submitKeyProps = { enterKeyHint: 'go', onSubmitEditing: () => submitStep() };

  useEffect(() => {
    if (!isSignedIn) return;
    if (nextRoute?.name) navigation.replace(nextRoute.name, nextRoute.params);
    else navigation.goBack();
  }, [isSignedIn, navigation, nextRoute]);

  return (
    <SignInLayout
      title={title}
      subtitle={subtitle ?? <CodeSubtitle email={flow.email} />}
      onClose={navigation.goBack}
    >
      {step === 'code' ? (
        <>
          <CodeField control={control} onComplete={submitStep} />
          <ResendCode codeRequest={flow.codeRequest} />
        </>
      ) : (
        <>
          <SignedOutNotice />
          <FormEmailField control={control} textContentType="username" {...submitKeyProps} />
        </>
      )}
      {step === 'password' && (
        <PasswordField control={control} name="password" label="Password" {...submitKeyProps} />
      )}
      {error && (
        <Notice tint="error" message={getErrorMessage(error, { invalid_credentials: refusal })} />
      )}
      <Button label={submitLabel} isBusy={flow.isSubmitting} onPress={submitStep} />
      <Button
        variant="secondary"
        label={otherOption.label}
        onPress={() => showStep(otherOption.step)}
      />
      {step === 'code' ? (
        <>
          <Button
            isCompact
            variant="text"
            label="Change e-mail address"
            onPress={() => showStep('email')}
          />
          <Text variant="caption" color="secondaryText" align="center">
            Nothing there? Look in spam. We send codes only to addresses that have an account.
          </Text>
        </>
      ) : (
        <Button
          isCompact
          variant="text"
          label="New here? Apply to join"
          onPress={() => navigation.replace('Apply')}
        />
      )}
    </SignInLayout>
  );
}
