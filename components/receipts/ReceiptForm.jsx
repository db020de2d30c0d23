import { useNavigation } from '@react-navigation/native';
import { DONOR_NAME_MAX_LENGTH, RECEIPT_MAX_LINE_COUNT } from '@respruce/rules';
import { useEffect, useState } from 'react';
import { useReceiptForm } from '../../hooks/receipts/useReceiptForm';
import { requireText } from '../../utils/formRules';
import { DiscardPrompt, FormLayout } from '../common';
import { Button, FieldMessage, FormEmailField, FormTextField, Notice, SectionTitle } from '../ui';
import CategoryPicker from './CategoryPicker';
import ReceiptItemEditor from './ReceiptItemEditor';
import SiteProximityNotice from './SiteProximityNotice';

const NAME_RULES = requireText('Enter the name to print on the receipt.');

export default function ReceiptForm({ location, refusedReceipt, categories }) {
  const navigation = useNavigation();
  const form = useReceiptForm({ location, refusedReceipt });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { control, savedReceiptId } = form;
  const { fields: items, append, remove } = form.itemArray;

  // Navigating in an effect lets DiscardPrompt see first that the changes are saved.
  useEffect(() => {
    if (savedReceiptId) navigation.popTo('ReceiptDetail', { id: savedReceiptId, isNew: true });
  }, [navigation, savedReceiptId]);

  function handleCategorySelect(category) {
    append({ category, qty: '1', condition: 'working', description: '' }, { shouldFocus: false });
    setIsPickerOpen(false);
  }

  const footer = (
    <>
      <SiteProximityNotice proximity={form.proximity} onRetry={form.submitForm} />
      {form.saveError && <Notice tint="error" message={form.saveError} />}
      <Button
        icon="email-fast-outline"
        label="Send my receipt"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <>
      <FormLayout footer={footer}>
        <SectionTitle>Donor</SectionTitle>
        <FormTextField
          control={control}
          name="donorName"
          rules={NAME_RULES}
          label="Name"
          icon="account-outline"
          autoComplete="name"
          autoCapitalize="words"
          maxLength={DONOR_NAME_MAX_LENGTH}
        />
        <FormEmailField control={control} />
        <SectionTitle>Items</SectionTitle>
        {items.map((item, index) => (
          <ReceiptItemEditor
            key={item.id}
            control={control}
            index={index}
            categoryName={item.category}
            category={categories.find(({ name }) => name === item.category)}
            onRemove={() => remove(index)}
          />
        ))}
        <Button
          variant="secondary"
          icon="plus"
          label={items.length === 0 ? 'Add an item' : 'Add another item'}
          disabled={items.length >= RECEIPT_MAX_LINE_COUNT}
          onPress={() => setIsPickerOpen(true)}
        />
        <FieldMessage
          error={form.itemsError}
          hint={`List up to ${RECEIPT_MAX_LINE_COUNT} kinds of item. A receipt shows no dollar values: the IRS leaves those to you.`}
        />
      </FormLayout>
      {isPickerOpen && (
        <CategoryPicker
          categories={categories}
          onSelect={handleCategorySelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <DiscardPrompt hasChanges={form.hasChanges} title="Discard this receipt?" />
    </>
  );
}
