import { useQuery } from '@tanstack/react-query';
import { checkAddress } from '../../services/api/geo';
import { useDebouncedValue } from '../useDebouncedValue';

const DEBOUNCE_MS = 300;
const MIN_TEXT_LENGTH = 3;

/** Returns `{ lat, lng }` of the town, ZIP code or address in `text`, or undefined. */
export function useTownPosition(text) {
  const debouncedText = useDebouncedValue(text, DEBOUNCE_MS);
  const query = useQuery({
    queryKey: ['townPosition', text],
    queryFn: () => checkAddress(text),
    enabled: text === debouncedText && text.length >= MIN_TEXT_LENGTH,
    gcTime: 0,
  });
  return query.data;
}
