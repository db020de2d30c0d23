import { PICKUP_DESCRIPTION_MAX_LENGTH } from '@respruce/rules';
import { useController } from 'react-hook-form';
import { FormTextField, RowGroup, SwitchRow } from '../ui';
import PhotoPicker from './PhotoPicker';

export default function ItemsStep({ form: { control, photosError } }) {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'wantsCertificate' });
  return (
    <>
      <PhotoPicker error={photosError} />
      <FormTextField
        control={control}
        name="description"
        label="What are you donating?"
        hint="Rough counts are fine. Mention stairs or anything heavy."
        multiline
        maxLength={PICKUP_DESCRIPTION_MAX_LENGTH}
      />
      <RowGroup>
        <SwitchRow
          icon="shield-check-outline"
          tint="blue"
          title="Data destruction certificate"
          subtitle="We wipe or destroy every drive. Turn this on to get it in writing."
          isOn={value}
          onChange={onChange}
        />
      </RowGroup>
    </>
  );
}
