import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';

const DEFAULT_ICON_ID = 'Default';

let requestedIconId = null;

function getReportedIconId() {
  return getAppIconName() ?? DEFAULT_ICON_ID;
}

/** An `iconId` is an `id` from config/appIcons.json. */
export const appIcon = {
  // An Android icon is an activity alias, and the system closes an activity that is disabled.
  closesAppOnChange: Platform.OS === 'android',

  getIconId: async () => requestedIconId ?? getReportedIconId(),

  async setIcon(iconId) {
    // On Android the library disables the alias that the running activity started from, so a second
    // change in the same activity would leave two launcher icons.
    if (requestedIconId && requestedIconId !== getReportedIconId()) {
      const error = new Error(`icon ${requestedIconId} needs an activity restart before a change`);
      throw Object.assign(error, { code: 'restart_required' });
    }
    await setAlternateAppIcon(iconId === DEFAULT_ICON_ID ? null : iconId);
    requestedIconId = iconId;
  },
};
