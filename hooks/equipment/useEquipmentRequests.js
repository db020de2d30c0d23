import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  cancelEquipmentRequest,
  createEquipmentRequest,
  getEquipmentRequest,
  listEquipmentRequests,
} from '../../services/api/equipmentRequests';
import { useListItemQuery } from '../useListItemQuery';
import { usePagedQuery } from '../usePagedQuery';
import { usePrivateQueryKey } from '../useSession';

const QUERY_NAME = 'equipmentRequests';

export function useEquipmentRequests() {
  return usePagedQuery({
    queryKey: usePrivateQueryKey(QUERY_NAME, 'list'),
    fetchPage: listEquipmentRequests,
  });
}

export function useEquipmentRequest(id) {
  return useListItemQuery({
    listQueryKey: usePrivateQueryKey(QUERY_NAME, 'list'),
    queryKey: usePrivateQueryKey(QUERY_NAME, 'detail', id),
    id,
    fetchItem: getEquipmentRequest,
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
