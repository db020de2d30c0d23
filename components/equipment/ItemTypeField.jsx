import { EQUIPMENT_ITEM_TYPE_MAX_LENGTH } from '@respruce/rules';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { requireText } from '../../utils/formRules';
import { ChipGroup, FieldMessage, TextField } from '../ui';
import { ITEM_TYPE_ICONS } from './itemTypes';

const OTHER = 'Something else';
const OPTIONS = [...ITEM_TYPE_ICONS.keys(), OTHER].map((label) => ({ label, value: label }));
const RULES = requireText('Tell us what kind of equipment you need.');

/** Binds the form's `itemType` to a suggested type, or to a text field for any other. */
export default function ItemTypeField({ control }) {
  const { field, fieldState } = useController({ control, name: 'itemType', rules: RULES });
  const [selectedOption, setSelectedOption] = useState(null);
  const [otherText, setOtherText] = useState('');
  const error = fieldState.error?.message;

  function updateItemType(option, text) {
    setSelectedOption(option);
    setOtherText(text);
    field.onChange(option === OTHER ? text : option);
  }

  return (
    <>
      <View>
        <ChipGroup
          label="Item type"
          options={OPTIONS}
          value={selectedOption}
          onChange={(option) => updateItemType(option, otherText)}
        />
        {selectedOption !== OTHER && <FieldMessage error={error} />}
      </View>
      {selectedOption === OTHER && (
        <TextField
          label="Kind of equipment"
          icon="devices"
          value={otherText}
          onChangeText={(text) => updateItemType(OTHER, text)}
          error={error}
          maxLength={EQUIPMENT_ITEM_TYPE_MAX_LENGTH}
          autoFocus
        />
      )}
    </>
  );
}
