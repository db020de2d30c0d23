import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLayout } from '../useLayout';

const SPLIT_VIEW_MIN_WIDTH = 600;

/**
 * Where a list and its detail fit side by side, `openItem` changes `selectedItem`, which starts as
 * the first item. Elsewhere it navigates to `detailRouteName`, and nothing is selected.
 */
export function useListSelection(items, detailRouteName) {
  const navigation = useNavigation();
  const { isTablet, screenWidth } = useLayout();
  const [selectedId, setSelectedId] = useState(null);

  if (isTablet && screenWidth >= SPLIT_VIEW_MIN_WIDTH) {
    return {
      selectedItem: items.find(({ id }) => id === selectedId) ?? items[0],
      openItem: ({ id }) => setSelectedId(id),
    };
  }
  return { selectedItem: null, openItem: ({ id }) => navigation.navigate(detailRouteName, { id }) };
}
