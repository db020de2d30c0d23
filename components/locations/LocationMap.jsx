import { useMemo } from 'react';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useDevice } from '../../hooks/useDevice';
import MapPin from './MapPin';

function renderPin({ isOpen, isSelected }) {
  return <MapPin isOpen={isOpen} isSelected={isSelected} />;
}

export default function LocationMap({ browser, insets }) {
  const { MapView } = useDevice().map;
  const { isDark } = useAppTheme();
  const { locations, openIds, selectedLocation, showsWholeState, choice } = browser;

  const focus = useMemo(
    () => (selectedLocation && !showsWholeState ? { ...selectedLocation, choice } : null),
    [selectedLocation, showsWholeState, choice],
  );
  const pins = locations.map(({ id, name, lat, lng }) => {
    const isOpen = openIds.includes(id);
    return {
      id,
      lat,
      lng,
      isOpen,
      isSelected: id === selectedLocation.id,
      label: `${name}, ${isOpen ? 'open' : 'closed'}`,
    };
  });

  // Google Maps on Android reads its color scheme only when it is created.
  return (
    <MapView
      key={isDark}
      pins={pins}
      renderPin={renderPin}
      focus={focus}
      userPosition={browser.position}
      insets={insets}
      isDark={isDark}
      onPinPress={browser.selectLocation}
    />
  );
}
