import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { radii } from '../../styles/theme';
import Icon from './Icon';

export default function IconTile({ icon, tint = 'green', size = 40 }) {
  const { fill, text } = useAppTheme().tints[tint];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: fill }]}>
      <Icon name={icon} size={size * 0.55} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
});
