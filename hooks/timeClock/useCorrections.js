import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { createCorrectionRequest, listCorrectionRequests } from '../../services/api/corrections';
import { findShift } from '../../services/api/shifts';
import { dismissRefusedActions } from '../../services/clockQueue';
import { useIdempotencyKey } from '../useIdempotencyKey';
import { usePagedQuery } from '../usePagedQuery';
import { usePrivateQueryKey } from '../useSession';

export function useCorrections() {
  return usePagedQuery({
    queryKey: usePrivateQueryKey('corrections'),
    fetchPage: listCorrectionRequests,
  });
}

/** Returns the ids of the shifts whose correction request is still pending. */
export function useShiftIdsInCorrection() {
  const { data: corrections = [] } = useCorrections();
  return corrections.filter(({ status }) => status === 'pending').map(({ shiftId }) => shiftId);
}

/** `data` is the server's shift, or null for a missed shift or one whose clock-in was refused. */
export function useRecordedShift(shiftId) {
  return useQuery({
    queryKey: usePrivateQueryKey('shift', shiftId),
    queryFn: () => (shiftId ? findShift(shiftId) : null),
    // The form copies the shift once, so it must not start from an earlier visit's response.
    gcTime: 0,
  });
}

/** Returns a mutation that sends a request, which then replaces the refused actions of `shiftId`. */
export function useRequestCorrection(shiftId) {
  const queryClient = useQueryClient();
  const queryKey = usePrivateQueryKey('corrections');
  const getIdempotencyKey = useIdempotencyKey();

  function sendCorrection(fields) {
    return createCorrectionRequest({ id: getIdempotencyKey(fields), ...fields });
  }

  function handleSuccess() {
    dismissRefusedActions(shiftId);
    queryClient.invalidateQueries({ queryKey });
  }

  return useMutation({ mutationFn: sendCorrection, onSuccess: handleSuccess });
}
