import {
  addDaysToLocalDate,
  ALL_TIME_START_DATE,
  getLocalDate,
  getLocalMonth,
} from '@respruce/rules';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { createHoursLetter, previewHoursLetter } from '../../services/api/documents';
import { useNow } from '../useNow';
import { usePrivateQueryKey } from '../useSession';
import { useSharePdf } from '../useSharePdf';

const ERROR_MESSAGES = {
  no_eligible_shifts: 'No shift in these dates can go in a letter yet.',
  organization_incomplete: "Letters aren't available yet. Please ask our staff.",
};

function getPresetRanges(today) {
  const monthStart = `${getLocalMonth(today)}-01`;
  const lastMonthEnd = addDaysToLocalDate(monthStart, -1);
  const year = Number(today.slice(0, 4));
  return {
    allTime: { from: ALL_TIME_START_DATE, to: today },
    thisMonth: { from: monthStart, to: today },
    lastMonth: { from: `${getLocalMonth(lastMonthEnd)}-01`, to: lastMonthEnd },
    thisYear: { from: `${year}-01-01`, to: today },
    lastYear: { from: `${year - 1}-01-01`, to: `${year - 1}-12-31` },
  };
}

/** Owns a letter's date range, its preview and its download. `preset` is null for custom dates. */
export function useHoursLetter() {
  const today = getLocalDate(useNow());
  const [{ preset, customRange }, setSelection] = useState({ preset: 'allTime' });
  const range = customRange ?? getPresetRanges(today)[preset];
  const previewQuery = useQuery({
    queryKey: usePrivateQueryKey('hoursLetterPreview', range),
    queryFn: () => previewHoursLetter(range),
    // A cached preview could hide a shift that the letter now leaves out.
    gcTime: 0,
  });
  const sharing = useSharePdf(createHoursLetter, ERROR_MESSAGES);

  return {
    today,
    preset,
    range,
    previewQuery,
    isSharing: sharing.isPending,
    selectPreset: (name) => setSelection({ preset: name }),
    selectRange: (newRange) => setSelection({ preset: null, customRange: newRange }),
    shareLetter: () => sharing.mutate(range, { onSettled: () => previewQuery.refetch() }),
  };
}
