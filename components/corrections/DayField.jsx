import { formatLocalDate, getLocalDate } from '@respruce/rules';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { DatePickerDialog } from '../common';
import { FieldMessage, ListRow, RowGroup } from '../ui';

/** A day up to today, bound to the react-hook-form field `name` as a local date. */
export default function DayField({ control, name, rules }) {
  const { field, fieldState } = useController({ control, name, rules });
  const today = getLocalDate(useNow());
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={field.value ? formatLocalDate(field.value, 'EEEE, MMMM d, yyyy') : 'Choose a day'}
          onPress={() => {
            Keyboard.dismiss();
            setIsPicking(true);
          }}
        />
      </RowGroup>
      <FieldMessage error={fieldState.error?.message} />
      <DatePickerDialog
        isVisible={isPicking}
        title="Day you worked"
        value={field.value}
        maxDate={today}
        onCancel={() => setIsPicking(false)}
        onConfirm={(date) => {
          setIsPicking(false);
          field.onChange(date);
        }}
      />
    </>
  );
}
