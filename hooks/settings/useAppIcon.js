import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import APP_ICONS from '../../config/appIcons.json';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import { showToast } from '../../stores/toastStore';
import { useDevice } from '../useDevice';

/** Returns the entry of config/appIcons.json that the home screen shows. */
export function useCurrentAppIcon() {
  const { appIcon } = useDevice();
  const savedIconId = useSettingsStore((state) => state.iconId);

  // A restored backup holds the saved iconId, but not the system's icon.
  useEffect(() => {
    appIcon.getIconId().then((iconId) => updateSettings({ iconId }));
  }, [appIcon]);

  return APP_ICONS.find(({ id }) => id === savedIconId) ?? APP_ICONS[0];
}

export function useChangeAppIcon() {
  const { appIcon, haptics } = useDevice();
  return useMutation({
    async mutationFn(iconId) {
      await appIcon.setIcon(iconId);
      await updateSettings({ iconId });
      haptics.playSelection();
    },
    onError: ({ code }) =>
      showToast(
        code === 'restart_required'
          ? 'Close and reopen Respruce to change its icon again.'
          : "We couldn't change the icon on this device.",
      ),
  });
}
