import { Platform } from 'react-native';

// iOS has no trait for the roles "tab" and "tablist"; VoiceOver finds tabs by their tab bar.
export const TAB_LIST_PROPS =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar', collapsable: false } : { role: 'tablist' };
