import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildPosition, WAREHOUSE_POSITION } from '../../dev/fakeGeolocation';
import { buildWeeklyHours } from '../../server/test/support/hours';
import { renderApp, TABLET_WINDOW } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { fillField, pressButton, pressRadio } from '../support/userActions';

const server = setUpTestServer();
const THANKSGIVING_SCHEDULE = {
  donationHours: buildWeeklyHours('09:00', '17:00', [1, 2, 3, 4, 5, 6]),
  closedDates: ['2027-11-25', '2027-11-26'],
};

function createSite(name, distanceMeters, overrides) {
  const { lat, lng } = buildPosition(WAREHOUSE_POSITION, distanceMeters);
  return server.call('createLocation', { name, lat, lng, ...overrides });
}

async function createTwoSites(nearOverrides) {
  await createSite('Near Depot', 1000, nearOverrides);
  await createSite('Far Café', 50_000, { address: '5 Canal Street, Lewiston, ME 04240' });
}

async function openDropOff(options) {
  const app = await renderApp(server, { path: 'drop-off', ...options });
  await screen.findByLabelText('Search sites');
  return app;
}

describe('open status', () => {
  it.each([
    [
      '16:45 with hours until 17:00 (acceptance check 2)',
      '2027-01-12T16:45:00-05:00',
      { donationHours: buildWeeklyHours('09:00', '17:00') },
    ],
    [
      "Saturday 01:45 in Friday's 20:00–02:00 hours",
      '2027-01-09T01:45:00-05:00',
      { donationHours: buildWeeklyHours('20:00', '02:00', [5]) },
    ],
  ])('shows "Open now · Closes soon" at %s', async (_description, currentTime, schedule) => {
    await server.setTime(currentTime);
    await createSite('Near Depot', 1000, schedule);

    await openDropOff();

    expect(screen.getByText('Open now · Closes soon')).toBeOnTheScreen();
  });

  it("uses the site's time on a phone set to Los Angeles", async () => {
    await server.setTime('2027-01-12T16:45:00-05:00');
    await createSite('Near Depot', 1000, { donationHours: buildWeeklyHours('09:00', '17:00') });

    await openDropOff();

    expect(new Date().getHours()).toBe(13);
    expect(screen.getByText('Open now · Closes soon')).toBeOnTheScreen();
  });

  it('shows the next opening after holiday closures', async () => {
    await server.setTime('2027-11-25T10:00:00-05:00');
    await createSite('Near Depot', 1000, THANKSGIVING_SCHEDULE);

    await openDropOff();

    expect(screen.getByText('Closed · Opens Sat 9 AM')).toBeOnTheScreen();
  });

  it('changes to closed while the screen is open', async () => {
    await server.setTime('2027-01-12T16:59:59.500-05:00');
    await createSite('Near Depot', 1000, { donationHours: buildWeeklyHours('09:00', '17:00') });
    await openDropOff();

    await server.setTime('2027-01-12T17:00:00-05:00');

    expect(await screen.findByText('Closed · Opens Wed 9 AM')).toBeOnTheScreen();
  });
});

describe('Nearest', () => {
  it('selects the farther site when only that one is open (acceptance check 3)', async () => {
    await server.setTime('2027-11-25T10:00:00-05:00');
    await createTwoSites(THANKSGIVING_SCHEDULE);
    await openDropOff();
    await screen.findByLabelText('Map centered on Near Depot');

    await pressButton('Nearest');

    expect(await screen.findByLabelText('Map centered on Far Café')).toBeOnTheScreen();
    expect(screen.getByText('Far Café')).toBeOnTheScreen();
  });

  it('asks for location permission when it has not been asked', async () => {
    await createTwoSites();
    await openDropOff({ deviceState: { locationPermission: 'undetermined' } });

    await pressButton('Nearest');

    expect(await screen.findByLabelText('Map centered on Near Depot')).toBeOnTheScreen();
  });

  it('is disabled with an explanation when location is denied', async () => {
    await createTwoSites();

    await openDropOff({ deviceState: { locationPermission: 'denied' } });

    expect(await screen.findByText('Location is off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Nearest' })).toBeDisabled();
  });
});

describe('map', () => {
  it('centers on the state and hides distances without location permission', async () => {
    await createTwoSites();

    await openDropOff({ deviceState: { locationPermission: 'denied' } });

    expect(screen.getByLabelText('Map centered on Maine')).toBeOnTheScreen();
    expect(screen.queryByText(/\d mi$/)).not.toBeOnTheScreen();
  });

  it("centers the next site's pin when its card is swiped in", async () => {
    await createTwoSites();
    await openDropOff();
    await screen.findByLabelText('Map centered on Near Depot');

    await act(async () => {
      fireGestureHandler(getByGestureTestId('location-carousel'), [
        { state: State.END, translationX: -300, velocityX: -500 },
      ]);
    });

    expect(await screen.findByLabelText('Map centered on Far Café')).toBeOnTheScreen();
  });

  it("shows a site's card when its pin is pressed", async () => {
    await createTwoSites();
    await openDropOff();

    await pressButton('Far Café, open');

    expect(await screen.findByText('31 mi')).toBeOnTheScreen();
  });

  it('is replaced by a list in a build with no Maps key', async () => {
    await createTwoSites();

    await openDropOff({ deviceState: { hasMapsKey: false } });

    expect(screen.getAllByText(/Near Depot|Far Café/)).toHaveLength(2);
    expect(screen.queryByLabelText(/Map centered/)).not.toBeOnTheScreen();
  });

  it('is beside the list on a tablet', async () => {
    await createTwoSites();

    await openDropOff({ window: TABLET_WINDOW });

    expect(screen.getAllByText(/Near Depot|Far Café/)).toHaveLength(2);
    expect(screen.getByLabelText(/Map centered/)).toBeOnTheScreen();
  });

  it('starts with the list on a short phone when location is denied', async () => {
    await createTwoSites();
    const window = { width: 320, height: 640, scale: 2, fontScale: 1 };

    await openDropOff({ window, deviceState: { locationPermission: 'denied' } });

    expect(await screen.findByRole('button', { name: 'Map' })).toBeOnTheScreen();
  });
});

describe('search and filter', () => {
  it.each(['cafe', 'LEWISTON', '04240'])('finds a site by "%s"', async (searchText) => {
    await createTwoSites();
    await openDropOff({ deviceState: { locationPermission: 'denied' } });

    await fillField('Search sites', searchText);

    expect(screen.getByLabelText('Map centered on Far Café')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Near Depot/ })).not.toBeOnTheScreen();
  });

  it.each(['Auburn', '04210'])(
    'offers the closest site to %s, which has none',
    async (searchText) => {
      await createTwoSites();
      await openDropOff();

      await fillField('Search sites', searchText);

      expect(await screen.findByLabelText('Map centered on Far Café')).toBeOnTheScreen();
    },
  );

  it('hides closed sites under "Open now"', async () => {
    await createTwoSites({ donationHours: [] });
    await openDropOff();

    await pressRadio('Open now');

    expect(screen.queryByRole('button', { name: /Near Depot/ })).not.toBeOnTheScreen();
    expect(screen.getByText('Far Café')).toBeOnTheScreen();
  });
});
