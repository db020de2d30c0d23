import { useState } from 'react';
import { useLocationBrowser } from '../../hooks/locations/useLocationBrowser';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useDevice } from '../../hooks/useDevice';
import { useLayout } from '../../hooks/useLayout';
import { ScreenStatusBar } from '../common';
import ListLayout from './ListLayout';
import PhoneMapLayout from './PhoneMapLayout';

// In landscape or with very large text, the search field and the cards would cover the map.
const MAP_MIN_HEIGHT = 540;
// Below this height, a notice about the position would cover it too, so the list is the default.
const MAP_WITH_NOTICE_MIN_HEIGHT = 720;

export default function LocationBrowser({ query }) {
  const browser = useLocationBrowser(query.data);
  const { isDark } = useAppTheme();
  const { map } = useDevice();
  const { isTablet, screenHeight, fontScale } = useLayout();
  const [prefersList, setPrefersList] = useState(null);
  const textHeight = screenHeight / fontScale;
  const canShowPhoneMap = map.isAvailable && !isTablet && textHeight >= MAP_MIN_HEIGHT;
  const isMapCovered = Boolean(browser.positionProblem) && textHeight < MAP_WITH_NOTICE_MIN_HEIGHT;
  const showsList = prefersList ?? isMapCovered;

  return (
    <>
      <ScreenStatusBar style={isDark ? 'light' : 'dark'} />
      {canShowPhoneMap && !showsList ? (
        <PhoneMapLayout browser={browser} query={query} onShowList={() => setPrefersList(true)} />
      ) : (
        <ListLayout
          browser={browser}
          query={query}
          hasSideMap={map.isAvailable && isTablet}
          onShowMap={canShowPhoneMap ? () => setPrefersList(false) : undefined}
        />
      )}
    </>
  );
}
