import { useQuery } from '@tanstack/react-query';
import { getLocationRating, listLocations } from '../../services/api/locations';

export function useLocations() {
  return useQuery({ queryKey: ['locations'], queryFn: listLocations, meta: { persist: true } });
}

export function useLocationRating(locationId) {
  return useQuery({
    queryKey: ['locationRating', locationId],
    queryFn: () => getLocationRating(locationId),
    meta: { persist: true },
  });
}
