import {
  EQUIPMENT_MAX_QUANTITY,
  EQUIPMENT_ORG_MAX_LENGTH,
  EQUIPMENT_PURPOSE_MAX_LENGTH,
} from '@respruce/rules';
import { requireText } from '../../utils/formRules';
import { FormTextField, SectionTitle } from '../ui';
import ItemTypeField from './ItemTypeField';

function validateQuantity(text) {
  const quantity = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  const isInRange = quantity >= 1 && quantity <= EQUIPMENT_MAX_QUANTITY;
  return isInRange || `Enter a number from 1 to ${EQUIPMENT_MAX_QUANTITY}.`;
}

export default function EquipmentRequestFields({ control }) {
  return (
    <>
      <SectionTitle>Who it&apos;s for</SectionTitle>
      <FormTextField
        control={control}
        name="org"
        label="Organization"
        icon="domain"
        hint="The school, library or nonprofit that will use it"
        rules={requireText("Enter the organization's name.")}
        autoCapitalize="words"
        textContentType="organizationName"
        maxLength={EQUIPMENT_ORG_MAX_LENGTH}
      />
      <SectionTitle>What you need</SectionTitle>
      <ItemTypeField control={control} />
      <FormTextField
        control={control}
        name="qty"
        label="Quantity"
        icon="pound"
        rules={{ validate: validateQuantity }}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="purpose"
        label="Purpose"
        icon="text"
        hint="Who will use it, what for, and by when you need it"
        rules={requireText('Tell us how the equipment will be used.')}
        multiline
        maxLength={EQUIPMENT_PURPOSE_MAX_LENGTH}
      />
    </>
  );
}
