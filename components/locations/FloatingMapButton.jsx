import { useStyles } from '../../hooks/useAppTheme';
import { radii, spacing } from '../../styles/theme';
import { Button } from '../ui';

export default function FloatingMapButton(buttonProps) {
  const styles = useStyles(createStyles);
  return <Button isCompact variant="text" style={styles.button} {...buttonProps} />;
}

const createStyles = ({ colors, shadows }) => ({
  button: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
});
