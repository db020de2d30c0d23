import Text from './Text';

/** The line under a field: its error if it has one, otherwise its hint. */
export default function FieldMessage({ error, hint }) {
  if (error)
    return (
      <Text role="alert" variant="caption" color="error">
        {error}
      </Text>
    );
  if (hint)
    return (
      <Text variant="caption" color="secondaryText">
        {hint}
      </Text>
    );
  return null;
}
