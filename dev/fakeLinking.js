export const SYSTEM_SETTINGS_URL = 'app-settings:';

export function createFakeLinking(onOpenUrl) {
  const openedUrls = [];
  return {
    openedUrls,
    async openUrl(url) {
      openedUrls.push(url);
      onOpenUrl?.(url);
    },
    async openSettings() {
      openedUrls.push(SYSTEM_SETTINGS_URL);
    },
  };
}
