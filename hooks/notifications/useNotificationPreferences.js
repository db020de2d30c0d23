import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  getNotificationPreferences,
  updateNotificationPreferences,
} from '../../services/api/notifications';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessages';
import { usePrivateQueryKey, useSessionUser } from '../useSession';

const QUERY_NAME = 'notificationPreferences';

/** The query's `data` is `{ events, news, shifts, equipment }`. It is disabled for a guest. */
export function useNotificationPreferences() {
  return useQuery({
    queryKey: usePrivateQueryKey(QUERY_NAME),
    queryFn: getNotificationPreferences,
    enabled: useSessionUser() !== null,
    meta: { persist: true },
  });
}

export function useUpdateNotificationPreferences() {
  const queryClient = useQueryClient();
  const queryKey = usePrivateQueryKey(QUERY_NAME);
  return useMutation({
    mutationFn: updateNotificationPreferences,
    // Each response holds all four values, so changes run one at a time.
    scope: { id: QUERY_NAME },
    onMutate: () => queryClient.cancelQueries({ queryKey }),
    // After a sign-out the query is gone, and must not be recreated.
    onSuccess: (preferences) => queryClient.setQueryData(queryKey, (data) => data && preferences),
    onError: (error) => showToast(`That change wasn't saved. ${getErrorMessage(error)}`),
  });
}
