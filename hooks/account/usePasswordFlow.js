import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { saveSessionUser } from '../../services/account';
import { setPassword } from '../../services/api/account';
import { requestSignInCode } from '../../services/api/sessions';

/**
 * Owns the password form. `confirmationField` names the field that proves who is asking:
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

  const change = useMutation({
    mutationFn: setPassword,
    onSuccess: saveSessionUser,
    onError: (error) => {
      if (error.code === 'confirmation_required') codeRequest.mutate();
      if (error.code === 'confirmation_failed') resetField('code');
    },
  });

  const isSubmitting = change.isPending || codeRequest.isPending;
  const submitForm = handleSubmit(({ newPassword, ...values }) => {
    if (isSubmitting) return;
    const confirmation = confirmationField && { [confirmationField]: values[confirmationField] };
    change.mutate({ newPassword, ...confirmation });
  });

  function skipCurrentPassword() {
    change.reset();
    setConfirmationField(null);
  }

  const changeError = change.error?.code === 'confirmation_required' ? null : change.error;
  return {
    confirmationField,
    control,
    codeRequest,
    error: codeRequest.error ?? changeError,
    isSubmitting,
    isSaved: change.isSuccess,
    skipCurrentPassword,
    submitForm,
  };
}
