import { View } from 'react-native';
import { useStyles } from '../../hooks/useAppTheme';
import { spacing } from '../../styles/theme';
import { Icon, Text } from '../ui';

const MARKERS = {
  done: { icon: 'check-circle', color: 'primary', label: 'done' },
  upcoming: { icon: 'circle-outline', color: 'outline', label: 'not yet' },
  stopped: { icon: 'close-circle', color: 'error', label: 'ended' },
};

/** `steps` is `[{ title, state: 'done' | 'upcoming' | 'stopped', caption?, content? }]`. */
export default function StatusTimeline({ steps }) {
  const styles = useStyles(createStyles);
  return (
    <View>
      {steps.map(({ title, state, caption, content }, index) => {
        const marker = MARKERS[state];
        const nextStep = steps[index + 1];
        return (
          <View key={title} style={styles.step}>
            <View style={styles.track}>
              <Icon name={marker.icon} size={22} color={marker.color} />
              {nextStep && (
                <View style={[styles.line, nextStep.state === 'done' && styles.doneLine]} />
              )}
            </View>
            <View style={[styles.text, nextStep && styles.spacedText]}>
              <Text
                aria-label={`${title}, ${marker.label}`}
                variant="label"
                color={state === 'upcoming' ? 'secondaryText' : 'text'}
              >
                {title}
              </Text>
              {Boolean(caption) && (
                <Text variant="caption" color="secondaryText">
                  {caption}
                </Text>
              )}
              {content}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.border },
  doneLine: { backgroundColor: colors.primary },
  text: { flex: 1, gap: 2, paddingTop: 1 },
  spacedText: { paddingBottom: spacing.lg },
});
