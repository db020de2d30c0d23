import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import Text from './Text';

export default function SectionTitle({ children }) {
  return (
    <Text role="heading" variant="overline" color="secondaryText" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs, marginBottom: -2 },
});
