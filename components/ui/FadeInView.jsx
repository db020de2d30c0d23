import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const FADE_DURATION_MS = 250;

export default function FadeInView({ style, ...viewProps }) {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration: FADE_DURATION_MS }));
  }, [opacity]);

  return <Animated.View style={[style, fadeStyle]} {...viewProps} />;
}
