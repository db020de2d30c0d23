import { StyleSheet, View } from 'react-native';
import { usePermission } from '../../hooks/usePermission';
import { spacing } from '../../styles/theme';
import { Button, Card, IconTile, Notice, StatusPill, Text } from '../ui';

const STATUS_PILLS = {
  granted: { label: 'Allowed', tint: 'green' },
  approximate: { label: 'Approximate', tint: 'warning' },
  denied: { label: 'Not allowed', tint: 'error' },
  undetermined: { label: 'Not asked yet', tint: 'neutral' },
};

/** `limitations` maps a status to what does not work with it. */
export default function PermissionCard({ adapterName, icon, tint, title, purpose, limitations }) {
  const { status, requestPermission } = usePermission(adapterName);
  const pill = STATUS_PILLS[status];

  return (
    <Card>
      <View
        accessible
        role="heading"
        aria-label={pill && `${title}: ${pill.label}`}
        style={styles.header}
      >
        <IconTile icon={icon} tint={tint} />
        <View style={styles.summary}>
          <Text variant="heading">{title}</Text>
          {pill && <StatusPill {...pill} />}
        </View>
      </View>
      <Text color="secondaryText">{purpose}</Text>
      {status in limitations && <Notice tint="warning" message={limitations[status]} />}
      {status === 'undetermined' && (
        <Button
          variant="secondary"
          isCompact
          label={`Allow ${title.toLowerCase()}`}
          onPress={requestPermission}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
