import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { lightTheme } from '../../styles/theme';
import { Icon } from '../ui';

// Pins keep their light colors on the dark map, where their white outline sets them off.
const { colors } = lightTheme;

export default function MapPin({ isOpen, isSelected }) {
  const width = isSelected ? 48 : 32;
  const statusColor = isOpen ? colors.primary : colors.outline;
  return (
    <View style={{ width, height: width * 1.25 }}>
      <Svg width="100%" height="100%" viewBox="0 0 40 50">
        <Path
          d="M20 48C13 39 2 31 2 20a18 18 0 0 1 36 0c0 11-11 19-18 28z"
          fill={isSelected ? colors.accent : statusColor}
          stroke={colors.white}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[styles.icon, { width, height: width }]}>
        <Icon name={isOpen ? 'recycle' : 'clock-outline'} size={width / 2} color="white" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
