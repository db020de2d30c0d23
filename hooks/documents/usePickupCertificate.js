import { useQuery } from '@tanstack/react-query';
import { getPickupCertificate } from '../../services/api/documents';
import { usePrivateQueryKey } from '../useSession';

export function usePickupCertificate(pickupId) {
  return useQuery({
    queryKey: usePrivateQueryKey('pickupCertificate', pickupId),
    queryFn: () => getPickupCertificate(pickupId),
    staleTime: 0,
    meta: { persist: true },
  });
}
