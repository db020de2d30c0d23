import { getLocalDate } from '@respruce/rules';
import { randomUUID } from 'expo-crypto';
import { createPersistedStore } from './createPersistedStore';

/** The quota belongs to the device, so it outlives Clear and a sign-out. */
export const useQuestionQuotaStore = createPersistedStore({
  name: 'questionQuota',
  version: 1,
  initialState: { deviceId: null, localDate: null, remainingCount: null },
});

export function ensureDeviceId() {
  if (!useQuestionQuotaStore.getState().deviceId) {
    useQuestionQuotaStore.setState({ deviceId: randomUUID() });
  }
  return useQuestionQuotaStore.getState().deviceId;
}

export function saveRemainingCount(remainingCount) {
  return useQuestionQuotaStore.setState({ remainingCount, localDate: getLocalDate(new Date()) });
}
