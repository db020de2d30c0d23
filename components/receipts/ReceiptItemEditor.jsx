import {
  ITEM_CONDITION_LABELS,
  RECEIPT_DESCRIPTION_MAX_LENGTH,
  RECEIPT_MAX_QUANTITY,
} from '@respruce/rules';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { Card, ChipGroup, FieldMessage, FormTextField, IconButton, IconTile, Text } from '../ui';
import QuantityStepper from './QuantityStepper';

const CONDITION_OPTIONS = Object.entries(ITEM_CONDITION_LABELS).map(([value, label]) => ({
  value,
  label,
}));

const QUANTITY_RULES = {
  validate: (text) =>
    (Number(text) >= 1 && Number(text) <= RECEIPT_MAX_QUANTITY) ||
    `Enter a quantity from 1 to ${RECEIPT_MAX_QUANTITY}.`,
};

/** `category` is undefined when staff have removed or renamed `categoryName`. */
export default function ReceiptItemEditor({ control, index, categoryName, category, onRemove }) {
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <IconTile icon={category?.icon ?? 'help'} />
        <Text variant="heading" style={styles.title}>
          {categoryName}
        </Text>
        <IconButton icon="trash-can-outline" label={`Remove ${categoryName}`} onPress={onRemove} />
      </View>
      {!category && (
        <FieldMessage error="This kind of item is no longer on our list. Remove it and add another." />
      )}
      <Controller
        control={control}
        name={`items.${index}.qty`}
        rules={QUANTITY_RULES}
        render={({ field, fieldState }) => (
          <>
            <View style={styles.fieldRow}>
              <Text color="secondaryText">Quantity</Text>
              <QuantityStepper {...field} itemName={categoryName} isInvalid={fieldState.invalid} />
            </View>
            <FieldMessage error={fieldState.error?.message} />
          </>
        )}
      />
      <View style={styles.fieldRow}>
        <Text color="secondaryText">Condition</Text>
        <Controller
          control={control}
          name={`items.${index}.condition`}
          render={({ field }) => (
            <ChipGroup
              label={`Condition of ${categoryName}`}
              options={CONDITION_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </View>
      <FormTextField
        control={control}
        name={`items.${index}.description`}
        label="Description (optional)"
        aria-label={`Description of ${categoryName}`}
        placeholder="Brand, model or size"
        maxLength={RECEIPT_DESCRIPTION_MAX_LENGTH}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  fieldRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
