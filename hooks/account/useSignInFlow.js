import { normalizeEmail } from '@respruce/rules';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { createSession, requestSignInCode } from '../../services/api/sessions';
import { startSession } from '../../services/session';
import { useDevice } from '../useDevice';

/** Owns the sign-in form. `step` is 'email', 'code' or 'password'. */
export function useSignInFlow() {
  const { haptics } = useDevice();
  const [step, setStep] = useState('email');
  const { control, handleSubmit, clearErrors, resetField } = useForm({
    defaultValues: { email: '', code: '', password: '' },
  });
  const email = normalizeEmail(useWatch({ control, name: 'email' }));

  const signIn = useMutation({
    mutationFn: async (secret) => startSession(await createSession({ email, ...secret })),
    onSuccess: () => {
      haptics.playSuccess();
    },
    onError: (error) => {
      haptics.playError();
      if (error.code === 'invalid_credentials') resetField('code');
    },
  });

  const codeRequest = useMutation({
    mutationFn: () => requestSignInCode(email),
    onMutate: () => signIn.reset(),
    onSuccess: () => {
      resetField('code');
      setStep('code');
    },
  });

  function showStep(nextStep) {
    clearErrors();
    signIn.reset();
    codeRequest.reset();
    setStep(nextStep);
  }

  const submitStep = handleSubmit(({ code, password }) => {
    if (signIn.isPending || codeRequest.isPending) return;
    if (step === 'email') codeRequest.mutate();
    else signIn.mutate(step === 'code' ? { code } : { password });
  });

  return {
    step,
    email,
    control,
    codeRequest,
    error: signIn.error ?? codeRequest.error,
    isSubmitting: step === 'email' ? codeRequest.isPending : signIn.isPending,
    showStep,
    submitStep,
  };
}
