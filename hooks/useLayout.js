import { useWindowDimensions } from 'react-native';

const TABLET_MIN_SHORT_SIDE = 600;
const NARROW_MAX_WIDTH = 240;
const TWO_COLUMN_MIN_WIDTH = 700;
const FULL_SIDEBAR_MIN_WINDOW_WIDTH = 1000;
const FULL_SIDEBAR_WIDTH = 250;
const COMPACT_SIDEBAR_WIDTH = 104;

/**
 * `screenWidth` is the width left for a screen beside the tablet sidebar. `isWide` is true when two
 * columns of content fit in it at the current text size, and `isNarrow` when the text is so large
 * that two labels do not fit side by side.
 */
export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= TABLET_MIN_SHORT_SIDE;
  const isSidebarCompact = width < FULL_SIDEBAR_MIN_WINDOW_WIDTH;
  const sidebarWidth = isSidebarCompact ? COMPACT_SIDEBAR_WIDTH : FULL_SIDEBAR_WIDTH;
  const screenWidth = isTablet ? width - sidebarWidth : width;
  const isWide = screenWidth / fontScale >= TWO_COLUMN_MIN_WIDTH;
  const isNarrow = screenWidth / fontScale < NARROW_MAX_WIDTH;
  return {
    isTablet,
    isWide,
    isNarrow,
    isSidebarCompact,
    sidebarWidth,
    screenWidth,
    screenHeight: height,
    fontScale,
  };
}
