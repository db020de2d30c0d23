import { useQueryClient } from '@tanstack/react-query';
import { getPickup, listPickups } from '../../services/api/pickups';
import { replacePagedItem } from '../../utils/pagedList';
import { useListItemQuery } from '../useListItemQuery';
import { usePagedQuery } from '../usePagedQuery';
import { usePrivateQueryKey } from '../useSession';

export function usePickupListKey() {
  return usePrivateQueryKey('pickups');
}

// Staff change a pickup at any time, so both queries are fetched each time their screen opens.
export function usePickups() {
  return usePagedQuery({ queryKey: usePickupListKey(), fetchPage: listPickups, staleTime: 0 });
}

export function usePickup(id) {
  const queryClient = useQueryClient();
  const listQueryKey = usePickupListKey();

  async function fetchPickupAndUpdateList() {
    const pickup = await getPickup(id);
    queryClient.setQueryData(listQueryKey, (list) => list && replacePagedItem(list, pickup));
    return pickup;
  }

  return useListItemQuery({
    listQueryKey,
    queryKey: usePrivateQueryKey('pickup', id),
    id,
    fetchItem: fetchPickupAndUpdateList,
    staleTime: 0,
  });
}
