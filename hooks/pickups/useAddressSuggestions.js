import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { suggestAddresses } from '../../services/api/geo';
import { useDebouncedValue } from '../useDebouncedValue';

const DEBOUNCE_MS = 200;
const MIN_TEXT_LENGTH = 3;

/** Returns completions of `text`. A failed request gives none, since typing still works. */
export function useAddressSuggestions(text) {
  const debouncedText = useDebouncedValue(text, DEBOUNCE_MS);
  const isEnabled = Math.min(text.length, debouncedText.length) >= MIN_TEXT_LENGTH;
  const { data = [] } = useQuery({
    queryKey: ['addressSuggestions', debouncedText],
    queryFn: ({ signal }) => suggestAddresses(debouncedText, signal),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return isEnabled ? data : [];
}
