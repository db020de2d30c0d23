import { SERVICE_STATE } from '@respruce/rules';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { lightTheme } from '../../styles/theme';
import BaseMap from './BaseMap';
import { projectPoint } from './geography';

const { south, north, west, east } = SERVICE_STATE.bounds;
const NORTHWEST = projectPoint({ lat: north, lng: west });
const SOUTHEAST = projectPoint({ lat: south, lng: east });
const STATE_CENTER = { lat: (south + north) / 2, lng: (west + east) / 2 };
const SITE_PIXELS_PER_DEGREE = 1700;

/** Takes the props of services/device/GoogleMap.jsx. */
export default function FakeMapView({
  pins,
  renderPin,
  focus,
  userPosition,
  insets,
  isDark,
  onPinPress,
}) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const visibleHeight = height - insets.top - insets.bottom;
  const stateScale = Math.min(
    width / (SOUTHEAST.x - NORTHWEST.x),
    visibleHeight / (SOUTHEAST.y - NORTHWEST.y),
  );
  const scale = focus ? SITE_PIXELS_PER_DEGREE : stateScale;
  const center = projectPoint(focus ?? STATE_CENTER);

  function toScreenPoint({ x, y }) {
    return {
      x: width / 2 + (x - center.x) * scale,
      y: insets.top + visibleHeight / 2 + (y - center.y) * scale,
    };
  }

  function getOffsetStyle(coordinates) {
    const { x, y } = toScreenPoint(projectPoint(coordinates));
    return { left: x, top: y };
  }

  return (
    <View
      role="group"
      aria-label={`Map centered on ${focus?.name ?? SERVICE_STATE.name}`}
      style={[StyleSheet.absoluteFill, styles.map]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {width > 0 && (
        <BaseMap toScreenPoint={toScreenPoint} isZoomedIn={Boolean(focus)} isDark={isDark} />
      )}
      {userPosition && <View style={[styles.userDot, getOffsetStyle(userPosition)]} />}
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={pin.label}
          tabIndex={-1}
          onPress={() => onPinPress(pin.id)}
          style={[styles.pin, getOffsetStyle(pin), pin.isSelected && styles.selectedPin]}
        >
          {renderPin(pin)}
        </Pressable>
      ))}
    </View>
  );
}

const { userPosition: userColor, white } = lightTheme.colors;

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  pin: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-100%' }] },
  selectedPin: { zIndex: 1 },
  userDot: {
    position: 'absolute',
    width: 18,
    height: 18,
    margin: -9,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: white,
    backgroundColor: userColor,
    boxShadow: `0 0 0 14px ${userColor}26`,
  },
});
