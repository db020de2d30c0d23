import { Pressable } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { mass: 0.6, damping: 18, stiffness: 380 };

/** The base of every control: it shrinks and dims while pressed. */
export default function SpringPressable({ role = 'button', style, ...pressableProps }) {
  const pressProgress = useSharedValue(0);
  const pressedScale = useReducedMotion() ? 1 : 0.96;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, 0.8]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
