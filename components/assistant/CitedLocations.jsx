import { useLocations } from '../../hooks/locations/useLocations';
import LocationCard from '../locations/LocationCard';

/** Cards for the sites that an answer names. A site that is no longer active gets none. */
export default function CitedLocations({ locationIds }) {
  const { data: locations = [] } = useLocations();
  return locationIds
    .flatMap((id) => locations.find((location) => location.id === id) ?? [])
    .map((location) => <LocationCard key={location.id} location={location} />);
}
