import { TextInput, View } from 'react-native';
import { useAppTheme, useStyles } from '../../hooks/useAppTheme';
import { fontFamilies, radii, spacing } from '../../styles/theme';
import Icon from './Icon';
import IconButton from './IconButton';

export default function SearchField({ label, placeholder, value, onChangeText }) {
  const { colors } = useAppTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.field}>
      <Icon name="magnify" size={22} color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const createStyles = ({ colors, shadows }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
