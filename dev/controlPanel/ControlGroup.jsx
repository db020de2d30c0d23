import { StyleSheet, View } from 'react-native';
import { Chip, Text } from '../../components/ui';
import { spacing } from '../../styles/theme';

/** `actions` is `[{ label, onPress, isSelected? }]`. */
export default function ControlGroup({ title, actions }) {
  return (
    <View style={styles.group}>
      <Text variant="overline" color="secondaryText">
        {title}
      </Text>
      <View style={styles.actions}>
        {actions.map((action) => (
          <Chip key={action.label} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
