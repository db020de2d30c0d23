import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import { radii, sizes, spacing } from '../../styles/theme';
import Icon from './Icon';
import SpringPressable from './SpringPressable';
import Text from './Text';

const DEFAULT_ICONS = {
  error: 'alert-circle-outline',
  warning: 'alert-outline',
  green: 'check-circle-outline',
};

/** An inline message. `action` is `{ label, onPress }`. */
export default function Notice({ tint = 'blue', icon, title, message, action }) {
  const { fill, text } = useAppTheme().tints[tint];
  useAnnouncement(tint === 'error' ? message : null);
  return (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tint] ?? 'information-outline'} size={20} color={text} />
      <View style={styles.content}>
        <View
          accessible
          role={tint === 'error' ? 'alert' : undefined}
          aria-live="polite"
          style={styles.text}
        >
          {Boolean(title) && (
            <Text variant="label" color={text}>
              {title}
            </Text>
          )}
          <Text variant="caption" color={text}>
            {message}
          </Text>
        </View>
        {action && (
          <SpringPressable
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="label" color={text} style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name="chevron-right" size={20} color={text} />
          </SpringPressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radii.input },
  content: { flex: 1 },
  text: { gap: 2, paddingTop: 1 },
  action: {
    minHeight: sizes.touchTarget,
    marginBottom: -10,
    flexDirection: 'row',
    alignItems: 'center',
  },
  actionLabel: { flexShrink: 1 },
});
