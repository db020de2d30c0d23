import { useMutation } from '@tanstack/react-query';
import { createApplication } from '../../services/api/applications';
import { useIdempotencyKey } from '../useIdempotencyKey';

export function useApplicationSubmission() {
  const getIdempotencyKey = useIdempotencyKey();
  return useMutation({
    mutationFn: (fields) => createApplication({ id: getIdempotencyKey(fields), ...fields }),
  });
}
