import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { saveSessionUser } from '../../services/account';
import { setPassword } from '../../services/api/account';
import { requestSignInCode } from '../../services/api/sessions';

/**
 * Owns the password form. `confirmationField` names the field that reauthenticates the user:
 * 'currentPassword', 'code', or null, which the server accepts just after a code sign-in.
 */
export function usePasswordFlow(user) {
  const [confirmationField, setConfirmationField] = useState(
    user.hasPassword ? 'currentPassword' : null,
  );
  const { control, handleSubmit, resetField } = useForm({
    defaultValues: { newPassword: '', currentPassword: '', code: '' },
  });

  const codeRequest = useMutation({
    mutationFn: () => requestSignInCode(user.email),
    onSuccess: () => {
      resetField('code');
      setConfirmationField('code');
    },
  });

  const passwordChange = useMutation({
    mutationFn: setPassword,
    onSuccess: saveSessionUser,
    onError: (error) => {
      if (error.code === 'confirmation_required') codeRequest.mutate();
      if (error.code === 'confirmation_failed') resetField('code');
    },
  });

  const isSubmitting = passwordChange.isPending || codeRequest.isPending;
  const submitForm = handleSubmit(({ newPassword, ...values }) => {
    if (isSubmitting) return;
    const confirmation = confirmationField && { [confirmationField]: values[confirmationField] };
    passwordChange.mutate({ newPassword, ...confirmation });
  });

  function skipCurrentPassword() {
    passwordChange.reset();
    setConfirmationField(null);
  }

  const changeError =
    passwordChange.error?.code === 'confirmation_required' ? null : passwordChange.error;
  return {
    confirmationField,
    control,
    codeRequest,
    error: codeRequest.error ?? changeError,
    isSubmitting,
    isSaved: passwordChange.isSuccess,
    skipCurrentPassword,
    submitForm,
  };
}
