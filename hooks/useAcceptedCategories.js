import { useQuery } from '@tanstack/react-query';
import { listAcceptedCategories } from '../services/api/acceptedCategories';

export function useAcceptedCategories() {
  return useQuery({
    queryKey: ['acceptedCategories'],
    queryFn: listAcceptedCategories,
    meta: { persist: true },
  });
}
