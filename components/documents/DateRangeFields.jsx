import { ALL_TIME_START_DATE, formatLocalDate } from '@respruce/rules';
import { useState } from 'react';
import { DatePickerDialog } from '../common';
import { ListRow, RowGroup } from '../ui';

/** Edits `{ from, to }`. Choosing a date beyond the other end moves that end too. */
export default function DateRangeFields({ range: { from, to }, maxDate, onChange }) {
  const [openField, setOpenField] = useState(null);
  const isAllTime = from === ALL_TIME_START_DATE;

  function handleConfirm(date) {
    if (openField === 'from') onChange({ from: date, to: date > to ? date : to });
    else onChange({ from: date < from ? date : from, to: date });
    setOpenField(null);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="calendar-start-outline"
          title="From"
          subtitle={isAllTime ? 'Your first shift' : formatLocalDate(from)}
          onPress={() => setOpenField('from')}
        />
        <ListRow
          icon="calendar-end-outline"
          title="Through"
          subtitle={formatLocalDate(to)}
          onPress={() => setOpenField('to')}
        />
      </RowGroup>
      <DatePickerDialog
        isVisible={openField !== null}
        title={openField === 'from' ? 'First day' : 'Last day'}
        value={openField === 'from' && !isAllTime ? from : to}
        minDate={ALL_TIME_START_DATE}
        maxDate={maxDate}
        onConfirm={handleConfirm}
        onCancel={() => setOpenField(null)}
      />
    </>
  );
}
