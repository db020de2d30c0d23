import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../styles/theme';
import { useLayout } from './useLayout';

/** Returns the distance from the bottom of the window to the bottom of the floating tab bar. */
export function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Returns the height that the home indicator or the floating tab bar covers on this screen. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  const { isTablet } = useLayout();
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  return isTabScreen && !isTablet ? tabBarOffset + sizes.tabBarHeight : insets.bottom;
}

/** Returns the `contentContainerStyle` for a screen's scroll view or list. */
export function useContentStyle(maxWidth = sizes.formWidth) {
  const bottomInset = useBottomInset();
  return {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth,
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: bottomInset + spacing.xxxl,
  };
}
