import { View } from 'react-native';
import { useStyles } from '../../hooks/useAppTheme';
import { radii, spacing } from '../../styles/theme';
import SpringPressable from './SpringPressable';

/** With `onPress` the whole card is one button, so it must not contain another control. */
export default function Card({ style, ...containerProps }) {
  const styles = useStyles(createStyles);
  const Container = containerProps.onPress ? SpringPressable : View;
  return <Container style={[styles.card, style]} {...containerProps} />;
}

const createStyles = ({ colors, shadows }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
