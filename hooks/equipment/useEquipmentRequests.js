import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  cancelEquipmentRequest,
  createEquipmentRequest,
  getEquipmentRequest,
  listEquipmentRequests,
} from '../../services/api/equipmentRequests';
import { usePagedQuery } from '../usePagedQuery';
import { usePrivateQueryKey } from '../useSession';

const QUERY_NAME = 'equipmentRequests';

export function useEquipmentRequests() {
  return usePagedQuery({
    queryKey: usePrivateQueryKey(QUERY_NAME, 'list'),
    fetchPage: listEquipmentRequests,
  });
}

/** Starts from the list's copy of the request, so that a listed request also opens offline. */
export function useEquipmentRequest(id) {
  const listState = useQueryClient().getQueryState(usePrivateQueryKey(QUERY_NAME, 'list'));
  return useQuery({
    queryKey: usePrivateQueryKey(QUERY_NAME, 'detail', id),
    queryFn: () => getEquipmentRequest(id),
    initialData: () =>
      listState?.data?.pages.flatMap((page) => page.items).find((item) => item.id === id),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
    staleTime: 0,
  });
}

function useEquipmentMutation(mutationFn) {
  const queryClient = useQueryClient();
  const queryKey = usePrivateQueryKey(QUERY_NAME);
  return useMutation({
    mutationFn,
    onSuccess(equipmentRequest) {
      const detailKey = [...queryKey, 'detail', equipmentRequest.id];
      queryClient.setQueriesData({ queryKey: detailKey }, equipmentRequest);
    },
    // A failure can mean a lost response or a staff decision, so it also refreshes the data.
    onSettled() {
      queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useCreateEquipmentRequest() {
  return useEquipmentMutation(createEquipmentRequest);
}

export function useCancelEquipmentRequest() {
  return useEquipmentMutation(cancelEquipmentRequest);
}
