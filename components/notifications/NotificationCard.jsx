import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { formatAge } from '../../utils/formatAge';
import { Card, IconTile, StatusPill, Text } from '../ui';
import { NOTIFICATION_KIND_TILES } from './notificationKinds';

export default function NotificationCard({ notification, now, onPress }) {
  const { kind, title, body, createdAt, isRead } = notification;
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile icon="bell-outline" {...NOTIFICATION_KIND_TILES[kind]} />
      <View style={styles.content}>
        <Text variant="label">{title}</Text>
        {Boolean(body) && (
          <Text variant="caption" color={isRead ? 'secondaryText' : 'text'}>
            {body}
          </Text>
        )}
        <View style={styles.footer}>
          <Text variant="caption" color="secondaryText">
            {formatAge(createdAt, now)}
          </Text>
          {!isRead && <StatusPill label="New" tint="copper" />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 14 },
  content: { flex: 1, gap: 2 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
});
