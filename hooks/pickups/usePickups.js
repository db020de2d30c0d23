import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getPickup, listPickups } from '../../services/api/pickups';
import { usePagedQuery } from '../usePagedQuery';
import { usePrivateQueryKey } from '../useSession';

export function usePickupListKey() {
  return usePrivateQueryKey('pickups');
}

// Staff change a pickup at any time, so both queries are fetched each time their screen opens.
export function usePickups() {
  return usePagedQuery({ queryKey: usePickupListKey(), fetchPage: listPickups, staleTime: 0 });
}

/** Starts from the pickup's entry in the saved list, so that it also opens offline. */
export function usePickup(id) {
  const queryClient = useQueryClient();
  const listKey = usePickupListKey();
  const findListedPickup = () =>
    queryClient
      .getQueryData(listKey)
      ?.pages.flatMap((page) => page.items)
      .find((pickup) => pickup.id === id);

  async function fetchPickup() {
    const pickup = await getPickup(id);
    const replacePickup = (page) => ({
      ...page,
      items: page.items.map((item) => (item.id === id ? pickup : item)),
    });
    queryClient.setQueryData(
      listKey,
      (list) => list && { ...list, pages: list.pages.map(replacePickup) },
    );
    return pickup;
  }

  return useQuery({
    queryKey: usePrivateQueryKey('pickup', id),
    queryFn: fetchPickup,
    initialData: findListedPickup,
    initialDataUpdatedAt: () => queryClient.getQueryState(listKey)?.dataUpdatedAt,
    staleTime: 0,
  });
}
