import { DONOR_NAME_MAX_LENGTH, PICKUP_PHONE_MAX_LENGTH } from '@respruce/rules';
import { FormEmailField, FormTextField, SectionTitle } from '../ui';
import AddressField from './AddressField';
import PreferredDateField from './PreferredDateField';

export default function WhereStep({ form: { control } }) {
  return (
    <>
      <AddressField control={control} />
      <PreferredDateField control={control} />
      <FormTextField
        control={control}
        name="contactPhone"
        label="Contact phone"
        icon="phone-outline"
        inputMode="tel"
        autoComplete="tel"
        maxLength={PICKUP_PHONE_MAX_LENGTH}
      />
      <SectionTitle>For updates and your tax receipt</SectionTitle>
      <FormTextField
        control={control}
        name="donorName"
        label="Name (optional)"
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        maxLength={DONOR_NAME_MAX_LENGTH}
      />
      <FormEmailField control={control} label="E-mail (optional)" />
    </>
  );
}
