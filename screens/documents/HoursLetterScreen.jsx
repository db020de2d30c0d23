import { FormLayout, Screen } from '../../components/common';
import DateRangeFields from '../../components/documents/DateRangeFields';
import HoursLetterPreview from '../../components/documents/HoursLetterPreview';
import { Button, ChipGroup, Notice } from '../../components/ui';
import { useHoursLetter } from '../../hooks/documents/useHoursLetter';

const PRESET_OPTIONS = [
  { value: 'allTime', label: 'All time' },
  { value: 'thisMonth', label: 'This month' },
  { value: 'lastMonth', label: 'Last month' },
  { value: 'thisYear', label: 'This year' },
  { value: 'lastYear', label: 'Last year' },
];

export default function HoursLetterScreen() {
  const letter = useHoursLetter();
  const hasShifts = letter.previewQuery.data?.shiftCount > 0;

  const footer = (
    <Button
      icon="tray-arrow-down"
      label="Get PDF letter"
      disabled={!hasShifts}
      isBusy={letter.isSharing}
      onPress={letter.shareLetter}
    />
  );

  return (
    <Screen title="Hours letter" subtitle="For a school, court or employer">
      <FormLayout footer={footer}>
        <ChipGroup
          label="Period"
          options={PRESET_OPTIONS}
          value={letter.preset}
          onChange={letter.selectPreset}
        />
        <DateRangeFields
          range={letter.range}
          maxDate={letter.today}
          onChange={letter.selectRange}
        />
        <HoursLetterPreview query={letter.previewQuery} />
        {hasShifts && (
          <Notice
            icon="qrcode"
            message="The letter lists each shift and has a QR code. Anyone who scans it sees your name and totals, and whether the letter is still valid."
          />
        )}
      </FormLayout>
    </Screen>
  );
}
