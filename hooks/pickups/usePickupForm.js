import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { checkAddress } from '../../services/api/geo';
import { clearDraft, updateDraft, usePickupDraftStore } from '../../stores/pickupDraftStore';
import {
  findPickupErrors,
  getDefaultPickupValues,
  getPickupErrorMessage,
  getRefusedFieldName,
  getStepIndex,
  PICKUP_STEPS,
} from '../../utils/pickupForm';
import { useSessionUser } from '../useSession';
import { usePickupSubmission } from './usePickupSubmission';

function resolveValues(values) {
  return { values, errors: findPickupErrors(values, usePickupDraftStore.getState(), new Date()) };
}

/** Owns the state of the three-step request, and saves each change to the draft. */
export function usePickupForm() {
  const defaultValues = getDefaultPickupValues(useSessionUser());
  const stepIndex = usePickupDraftStore((draft) => draft.stepIndex);
  const { submission, submittedPickup, uploadsById } = usePickupSubmission();
  const addressCheck = useMutation({ mutationFn: checkAddress });
  const { control, formState, getValues, handleSubmit, reset, setError, subscribe } = useForm({
    defaultValues: { ...defaultValues, ...usePickupDraftStore.getState().values },
    resolver: resolveValues,
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => updateDraft({ values: { ...values } }),
      }),
    [subscribe],
  );

  function showStep(newStepIndex) {
    Keyboard.dismiss();
    submission.reset();
    updateDraft({ stepIndex: newStepIndex });
  }

  function goToStep(newStepIndex) {
    // A submitted form validates on each keystroke, which would fault a half-typed phone number.
    reset(getValues());
    showStep(newStepIndex);
  }

  function goToNextStep() {
    goToStep(stepIndex + 1);
  }

  function showFieldRefusal(error) {
    const fieldName = getRefusedFieldName(error);
    if (!fieldName) return;
    showStep(getStepIndex(fieldName));
    setError(fieldName, { message: getPickupErrorMessage(error) }, { shouldFocus: true });
  }

  function handleAddressCheckError(error) {
    // Without a connection the donor may go on: the server checks the address again on submit.
    if (getRefusedFieldName(error)) showFieldRefusal(error);
    else goToNextStep();
  }

  function handleValidStep(values) {
    if (stepIndex === PICKUP_STEPS.length - 1) {
      submission.mutate(values, { onError: showFieldRefusal });
    } else if (stepIndex === getStepIndex('address')) {
      addressCheck.mutate(values.address, {
        onSuccess: goToNextStep,
        onError: handleAddressCheckError,
      });
    } else {
      goToNextStep();
    }
  }

  function handleInvalidStep(errors) {
    const invalidStepIndex = Math.min(...Object.keys(errors).map(getStepIndex));
    if (invalidStepIndex !== stepIndex) showStep(invalidStepIndex);
  }

  function discardDraft() {
    reset(defaultValues);
    submission.reset();
    clearDraft();
  }

  return {
    control,
    stepIndex,
    uploadsById,
    submittedPickup,
    photosError: formState.errors.photos?.message,
    submissionError: submission.error,
    isBusy: addressCheck.isPending || submission.isPending,
    goToStep,
    discardDraft,
    completeStep: handleSubmit(handleValidStep, handleInvalidStep),
  };
}
