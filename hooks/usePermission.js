import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice } from './useDevice';

/**
 * Tracks the permission of the device adapter `adapterName`, and reads it again on return to the
 * foreground. `status` is undefined while loading, then 'undetermined', 'granted' or 'denied';
 * geolocation can also be 'approximate'.
 */
export function usePermission(adapterName) {
  const device = useDevice();
  const queryClient = useQueryClient();
  const queryKey = ['permission', adapterName];
  const { data: status } = useQuery({
    queryKey,
    queryFn: () => device[adapterName].getPermission(),
    staleTime: 0,
  });

  /** Shows the system prompt if the system still allows one, and returns the new status. */
  async function requestPermission() {
    const newStatus = await device[adapterName].requestPermission();
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }

  return { status, requestPermission, openSettings: () => device.linking.openSettings() };
}
