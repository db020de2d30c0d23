import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import ListRow from './ListRow';

/** A ListRow that is a switch as a whole, so that its text can be pressed too. */
export default function SwitchRow({ isOn, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={isOn} disabled={rowProps.disabled} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
