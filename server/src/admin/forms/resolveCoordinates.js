import { checkAddress } from '../../features/geo/service.js';
import { Problem } from '../../http/problems.js';
import { FormError } from './submitForm.js';

export const NO_EXACT_MATCH_MESSAGE =
  "We couldn't find this exact address. Paste its coordinates from a map.";

/** Returns the point of an exact address match, or null. A street or town center is too far off. */
export async function findExactCoordinates(context, address) {
  try {
    const { lat, lng, precision } = await checkAddress(context, address);
    return precision === 'address' ? { lat, lng } : null;
  } catch (error) {
    if (error instanceof Problem) return null;
    throw error;
  }
}

/** Returns the pasted `coordinates`, else those of `address`. Throws FormError with neither. */
export async function resolveCoordinates(context, { address, coordinates }) {
  const point = coordinates ?? (await findExactCoordinates(context, address));
  if (point) return point;
  throw new FormError({ coordinates: NO_EXACT_MATCH_MESSAGE });
}

/**
 * Refuses a form once when its address was edited and its coordinates were not. The `coordinates`
 * macro sends the values that the page showed.
 */
export function assertCoordinatesReviewed({
  address,
  coordinates,
  shownAddress,
  shownCoordinates,
}) {
  if (coordinates && coordinates === shownCoordinates && address !== shownAddress) {
    throw new FormError({
      coordinates:
        'The address changed but these did not. Clear them, paste new ones, or save again to keep them.',
    });
  }
}
