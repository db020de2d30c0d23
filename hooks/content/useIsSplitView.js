import { useLayout } from '../useLayout';

const SPLIT_VIEW_MIN_WIDTH = 600;

/** Returns whether a list and its detail fit side by side. */
export function useIsSplitView() {
  const { isTablet, screenWidth } = useLayout();
  return isTablet && screenWidth >= SPLIT_VIEW_MIN_WIDTH;
}
