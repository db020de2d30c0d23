import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useStyles } from '../../hooks/useAppTheme';
import { useDevice } from '../../hooks/useDevice';
import { radii, spacing } from '../../styles/theme';
import { Icon } from '../ui';

/** A check mark that springs in with a haptic. */
export default function SuccessMark() {
  const styles = useStyles(createStyles);
  const { haptics } = useDevice();
  const scale = useSharedValue(0.3);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    haptics.playSuccess();
    scale.set(withSpring(1, { mass: 1, damping: 11, stiffness: 180 }));
  }, [haptics, scale]);

  return (
    <View style={styles.halo}>
      <Animated.View style={[styles.mark, scaleStyle]}>
        <Icon name="check-bold" size={36} color="onPrimary" />
      </Animated.View>
    </View>
  );
}

const createStyles = ({ colors, tints }) => ({
  halo: {
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: tints.green.fill,
  },
  mark: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
