import { Text } from '../ui';

export default function ChatDisclaimer() {
  return (
    <Text variant="caption" color="secondaryText" align="center">
      {"Answers are automated and can be wrong.\nPlease don't share personal details."}
    </Text>
  );
}
