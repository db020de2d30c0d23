import { View } from 'react-native';
import { useStyles } from '../../hooks/useAppTheme';
import { radii } from '../../styles/theme';
import { Icon } from '../ui';

/** Marks a cover picture as a video. */
export default function PlayMark({ size }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.mark, { width: size, height: size, margin: size / 4 }]}>
      <Icon name="play" size={size * 0.6} color="white" />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  mark: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
});
