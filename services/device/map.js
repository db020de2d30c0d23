import { HAS_MAPS_KEY } from '../../config/buildConfig';
import GoogleMap from './GoogleMap';

// The Google Maps SDK crashes without a key, so MapView may render only when isAvailable.
export const map = { isAvailable: HAS_MAPS_KEY, MapView: GoogleMap };
