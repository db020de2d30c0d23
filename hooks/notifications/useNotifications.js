import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  getUnreadNotificationCount,
  listNotifications,
  markNotificationsRead,
} from '../../services/api/notifications';
import { usePagedQuery } from '../usePagedQuery';
import { usePrivateQueryKey, useSessionUser } from '../useSession';

export function useNotifications() {
  return usePagedQuery({
    queryKey: usePrivateQueryKey('notifications', 'list'),
    fetchPage: listNotifications,
    staleTime: 0,
  });
}

/** Returns 0 for a guest. */
export function useUnreadNotificationCount() {
  const { data } = useQuery({
    queryKey: usePrivateQueryKey('notifications', 'unreadCount'),
    queryFn: getUnreadNotificationCount,
    enabled: useSessionUser() !== null,
    staleTime: 0,
    meta: { persist: true },
  });
  return data?.unreadCount ?? 0;
}

/** Returns a mutation that takes the ids to mark, or nothing to mark every notification. */
export function useMarkNotificationsRead() {
  const queryClient = useQueryClient();
  const queryKey = usePrivateQueryKey('notifications');
  return useMutation({
    mutationFn: markNotificationsRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}
