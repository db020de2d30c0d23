import { createPersistedStore } from './createPersistedStore';

export const useSettingsStore = createPersistedStore({
  name: 'settings',
  version: 1,
  initialState: {
    hasLaunched: false,
    onboardingDone: false,
    appearance: 'system',
    iconId: 'Default',
  },
});

export function updateSettings(changes) {
  return useSettingsStore.setState(changes);
}
