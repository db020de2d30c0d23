import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { describePickupDate } from '../../utils/describePickupDate';
import { Card, Icon, Text } from '../ui';
import PickupStatusPill from './PickupStatusPill';
import UploadedPhoto from './UploadedPhoto';

export default function PickupCard({ pickup, onPress }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <UploadedPhoto photoId={pickup.photos[0]} style={styles.photo} />
        <View style={styles.text}>
          <Text variant="label" numberOfLines={2}>
            {pickup.description}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {pickup.address}
          </Text>
        </View>
        <Icon name="chevron-right" size={22} color="secondaryText" />
      </View>
      <View style={styles.statusRow}>
        <PickupStatusPill status={pickup.status} />
        <Text variant="caption" color="secondaryText">
          {describePickupDate(pickup)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: 64 },
  text: { flex: 1, gap: 2 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
