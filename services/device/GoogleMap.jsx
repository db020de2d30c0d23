import { SERVICE_STATE } from '@respruce/rules';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

const { south, north, west, east } = SERVICE_STATE.bounds;
const STATE_REGION = {
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
};
const SITE_SPAN = { latitudeDelta: 0.15, longitudeDelta: 0.15 };
const CAMERA_ANIMATION_MS = 400;
const MARKER_RENDER_MS = 600;

function PinMarker({ pin, onPress, children }) {
  // Google draws a marker from a bitmap. Redrawing it on every frame is slow, so that stops once
  // the view has rendered, and the marker's key changes with its look.
  const [tracksViewChanges, setTracksViewChanges] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), MARKER_RENDER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: pin.lat, longitude: pin.lng }}
      accessibilityRole="button"
      accessibilityLabel={pin.label}
      zIndex={pin.isSelected ? 1 : 0}
      tracksViewChanges={tracksViewChanges}
      onPress={onPress}
    >
      {children}
    </Marker>
  );
}

/**
 * `pins` is `[{ id, lat, lng, label, isOpen, isSelected }]`. The camera moves each time `focus` is
 * a new `{ lat, lng }` object, and shows the whole state when it is null. `insets` is the
 * `{ top, bottom }` space that other views cover.
 */
export default function GoogleMap({
  pins,
  renderPin,
  focus,
  userPosition,
  insets,
  isDark,
  onPinPress,
}) {
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    const region = focus
      ? { latitude: focus.lat, longitude: focus.lng, ...SITE_SPAN }
      : STATE_REGION;
    mapRef.current.animateToRegion(region, CAMERA_ANIMATION_MS);
  }, [focus, isReady]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={STATE_REGION}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
      showsUserLocation={userPosition !== null}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
    >
      {isReady &&
        pins.map((pin) => (
          <PinMarker
            key={`${pin.id}-${pin.isOpen}-${pin.isSelected}`}
            pin={pin}
            onPress={() => onPinPress(pin.id)}
          >
            {renderPin(pin)}
          </PinMarker>
        ))}
    </MapView>
  );
}
