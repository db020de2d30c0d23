import { ADDRESS_MAX_LENGTH } from '@respruce/rules';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useAddressSuggestions } from '../../hooks/pickups/useAddressSuggestions';
import { ListRow, RowGroup, TextField } from '../ui';

const MATCH_STYLES = {
  address: { icon: 'map-marker', tint: 'green' },
  street: { icon: 'road-variant', tint: 'blue', label: 'Street match' },
  locality: { icon: 'home-city-outline', tint: 'neutral', label: 'Town match' },
};

function SuggestionRow({ suggestion, onPress }) {
  const { icon, tint, label } = MATCH_STYLES[suggestion.precision];
  return (
    <ListRow
      aria-label={[suggestion.address, label].filter(Boolean).join(', ')}
      icon={icon}
      tint={tint}
      title={suggestion.streetLine}
      subtitle={[suggestion.localityLine, label].filter(Boolean).join(' · ')}
      trailing={false}
      onPress={onPress}
    />
  );
}

export default function AddressField({ control }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'address' });
  const [isSuggesting, setIsSuggesting] = useState(false);
  const suggestions = useAddressSuggestions(isSuggesting ? value.trim() : '').filter(
    ({ address }) => address !== value && address.length <= ADDRESS_MAX_LENGTH,
  );

  function handleChangeText(text) {
    setIsSuggesting(true);
    onChange(text);
  }

  function handleSelect({ address }) {
    setIsSuggesting(false);
    onChange(address);
    Keyboard.dismiss();
  }

  return (
    <>
      <TextField
        ref={ref}
        label="Pickup address"
        icon="map-marker-outline"
        value={value}
        error={fieldState.error?.message}
        hint={suggestions.length === 0 && 'Street, unit and town, anywhere in Maine.'}
        autoComplete="street-address"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={ADDRESS_MAX_LENGTH}
        onChangeText={handleChangeText}
        onSubmitEditing={() => setIsSuggesting(false)}
        onBlur={onBlur}
      />
      {suggestions.length > 0 && (
        <RowGroup>
          {suggestions.map((suggestion) => (
            <SuggestionRow
              key={suggestion.address}
              suggestion={suggestion}
              onPress={() => handleSelect(suggestion)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
