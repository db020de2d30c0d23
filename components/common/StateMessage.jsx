import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { Button, Text } from '../ui';

/** A centered illustration and message. `action` and `secondaryAction` are Button props. */
export default function StateMessage({ illustration, title, message, action, secondaryAction }) {
  return (
    <View style={styles.container}>
      {illustration}
      <View style={styles.column}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </View>
      {action && (
        <View style={styles.column}>
          <Button {...action} />
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  column: { width: '100%', maxWidth: 340, gap: spacing.sm },
});
