import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { createApplication } from '../../services/api/applications';

/** Returns a mutation that reuses the id for the same values, so that a retry adds no duplicate. */
export function useApplicationSubmission() {
  const idsByValuesRef = useRef(new Map());

  function sendApplication(values) {
    const idsByValues = idsByValuesRef.current;
    const key = JSON.stringify(values);
    if (!idsByValues.has(key)) idsByValues.set(key, randomUUID());
    return createApplication({ id: idsByValues.get(key), ...values });
  }

  return useMutation({ mutationFn: sendApplication });
}
