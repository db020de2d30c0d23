import { useQuery } from '@tanstack/react-query';
import { getOrganization } from '../services/api/organization';

export function useOrganization() {
  return useQuery({
    queryKey: ['organization'],
    queryFn: getOrganization,
    meta: { persist: true },
  });
}
