import { checkAddress } from '../../features/geo/service.js';
import { Problem } from '../../http/problems.js';
import { FormError } from './submitForm.js';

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
  throw new FormError({
    coordinates: "We couldn't find this exact address. Paste its coordinates from a map.",
  });
}
