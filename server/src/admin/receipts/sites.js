import { formatInstant, getLocalDate } from '@respruce/rules';
import { listActiveLocations } from '../../features/locations/queries.js';
import { getOrganization, getWarehouse } from '../../features/organization/queries.js';
import { matchInstantRange } from '../lists/filters.js';

const RECENT_EVENT_COUNT = 30;

function listRecentEvents({ database, clock }) {
  return database('events')
    .where({ status: 'published' })
    .where(matchInstantRange('startsAt', { to: getLocalDate(clock.now()) }))
    .orderBy('startsAt', 'desc')
    .limit(RECENT_EVENT_COUNT);
}

function buildWalkInOption({ id, name, address, timezone }) {
  return {
    value: id ?? 'warehouse',
    label: `Walk-in: ${name}`,
    source: 'walk_in',
    site: { name, address, timezone, locationId: id },
  };
}

function buildEventOption({ id, title, address, startsAt, endsAt }) {
  return {
    value: id,
    label: `Event: ${title}, ${formatInstant(startsAt, 'MMM d, yyyy')}`,
    source: 'event',
    site: { name: title, address },
    dateRange: { from: getLocalDate(startsAt), to: getLocalDate(endsAt) },
  };
}

/** Lists where staff can have received a donation: the warehouse, recent events and live sites. */
export async function listSiteOptions(context) {
  const warehouse = getWarehouse(await getOrganization(context));
  const locations = await listActiveLocations(context);
  const isWarehouse = ({ name, address }) =>
    name === warehouse?.name && address === warehouse.address;
  return [
    ...(warehouse ? [buildWalkInOption(locations.find(isWarehouse) ?? warehouse)] : []),
    ...(await listRecentEvents(context)).map(buildEventOption),
    ...locations.filter((location) => !isWarehouse(location)).map(buildWalkInOption),
  ];
}
