import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../styles/theme';
import LocationCard from './LocationCard';

const CARD_MAX_WIDTH = 420;
const CARD_GAP = spacing.sm;
const SIDE_MARGIN = spacing.xxl;
const RENDERED_NEIGHBOR_COUNT = 2;
const FLING_PROJECTION_SECONDS = 0.25;
const SPRING = { mass: 1, damping: 28, stiffness: 220 };

export default function LocationCarousel({ locations, selectedLocation, onSelect }) {
  const { screenWidth } = useLayout();
  const cardWidth = Math.min(screenWidth - 2 * SIDE_MARGIN, CARD_MAX_WIDTH);
  const stride = cardWidth + CARD_GAP;
  const locationIds = locations.map(({ id }) => id);
  const selectedIndex = locationIds.indexOf(selectedLocation.id);
  const scrollOffset = useSharedValue(selectedIndex * stride);

  useEffect(() => {
    scrollOffset.set(withSpring(selectedIndex * stride, SPRING));
  }, [scrollOffset, selectedIndex, stride]);

  const swipe = Gesture.Pan()
    .withTestId('location-carousel')
    .activeOffsetX([-10, 10])
    .onChange(({ changeX }) => scrollOffset.set(scrollOffset.get() - changeX))
    .onEnd(({ translationX, velocityX }) => {
      const projectedDistance = translationX + velocityX * FLING_PROJECTION_SECONDS;
      const step = clamp(Math.round(-projectedDistance / stride), -1, 1);
      const nextIndex = clamp(selectedIndex + step, 0, locationIds.length - 1);
      scrollOffset.set(withSpring(nextIndex * stride, SPRING));
      scheduleOnRN(onSelect, locationIds[nextIndex]);
    });
  const trackStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollOffset.get() }] }));

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false}>
        <Animated.View
          style={[styles.track, { width: SIDE_MARGIN + locations.length * stride }, trackStyle]}
        >
          {locations.map((location, index) => (
            <View
              key={location.id}
              aria-hidden={index !== selectedIndex}
              style={{ width: cardWidth }}
            >
              {Math.abs(index - selectedIndex) <= RENDERED_NEIGHBOR_COUNT && (
                <LocationCard location={location} style={styles.card} />
              )}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: CARD_GAP, paddingLeft: SIDE_MARGIN },
  card: { flexGrow: 1 },
});
