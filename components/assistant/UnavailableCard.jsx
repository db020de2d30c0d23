import { useNavigation } from '@react-navigation/native';
import { DAILY_QUESTION_LIMIT } from '@respruce/rules';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { Button, ButtonRow, Card, IconTile, Text } from '../ui';

function getReason(isLimitReached, error) {
  if (isLimitReached) {
    return `You've asked today's ${DAILY_QUESTION_LIMIT} questions. You can ask more after midnight.`;
  }
  return error ? getErrorMessage(error) : "Your last question didn't get an answer.";
}

export default function UnavailableCard({ isLimitReached, error, onRetry }) {
  const navigation = useNavigation();
  return (
    <Card>
      <View accessible role="alert" style={styles.message}>
        <IconTile icon={isLimitReached ? 'weather-night' : 'cloud-off-outline'} tint="warning" />
        <View style={styles.text}>
          <Text variant="label">Assistant unavailable</Text>
          <Text variant="caption" color="secondaryText">
            {getReason(isLimitReached, error)}
          </Text>
        </View>
      </View>
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label="See accepted items"
          onPress={() => navigation.navigate('AcceptedItems')}
        />
        {!isLimitReached && <Button isCompact icon="refresh" label="Retry" onPress={onRetry} />}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
