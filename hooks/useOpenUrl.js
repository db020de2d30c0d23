import { Platform } from 'react-native';
import { showToast } from '../stores/toastStore';
import { useDevice } from './useDevice';

/** Returns a function that opens a URL in another app, and says so if none can open it. */
export function useOpenUrl() {
  const { linking } = useDevice();
  return (url) =>
    linking.openUrl(url).catch(() => showToast('No app on this device can open that.'));
}

/** Returns a function that opens directions to `{ lat, lng }` in the system's maps app. */
export function useOpenDirections() {
  const openUrl = useOpenUrl();
  return ({ lat, lng }) =>
    openUrl(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}`
        : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
    );
}
