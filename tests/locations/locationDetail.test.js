import { screen } from '@testing-library/react-native';
import { buildPosition } from '../../dev/fakeGeolocation';
import { buildWeeklyHours } from '../../server/test/support/hours';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();
const SITE_POSITION = { lat: 43.6615, lng: -70.2623 };

async function openLocation(overrides, deviceState) {
  const { id } = await server.call('createLocation', { ...SITE_POSITION, ...overrides });
  const app = await renderApp(server, { path: `locations/${id}`, deviceState });
  await screen.findByText('Address');
  return app;
}

describe('Location detail', () => {
  it('shows the store open while donations are closed', async () => {
    await server.setTime('2027-01-12T18:00:00-05:00');

    await openLocation({
      donationHours: buildWeeklyHours('09:00', '17:00'),
      storeHours: buildWeeklyHours('08:00', '20:00'),
    });

    expect(screen.getByText('Donations: Closed · Opens Wed 9 AM')).toBeOnTheScreen();
    expect(screen.getByText('Store: Open now')).toBeOnTheScreen();
  });

  it('lists upcoming holiday closures only', async () => {
    await server.setTime('2027-06-01T12:00:00-04:00');

    await openLocation({ closedDates: ['2027-01-01', '2027-07-04'] });

    expect(screen.getByText('Sunday, July 4, 2027')).toBeOnTheScreen();
  });

  it('shows the imported reviews', async () => {
    const reviews = [
      { author: 'Pete L.', rating: 5, text: 'Quick and kind.', time: '2026-12-01T12:00:00Z' },
    ];
    await server.call('createPlaceRating', { placeId: 'place-1', reviews });

    await openLocation({ placeId: 'place-1' });

    expect(await screen.findByText('Quick and kind.')).toBeOnTheScreen();
  });

  it("passes the site's coordinates to the maps app", async () => {
    const { device } = await openLocation();

    await pressButton('Directions');

    expect(device.linking.openedUrls).toEqual([expect.stringContaining('=43.6615,-70.2623')]);
  });

  it.each([
    [
      '1 km from the site (acceptance check 4)',
      { position: buildPosition(SITE_POSITION, 1000) },
      /You're 0.6 mi away/,
    ],
    ['with location denied', { locationPermission: 'denied' }, 'Location is off'],
    [
      'with an approximate location',
      { locationPermission: 'approximate' },
      'Precise location is off',
    ],
    [
      'with a weak signal',
      { position: buildPosition(SITE_POSITION, 360, 150) },
      'Weak location signal',
    ],
  ])(
    'disables Get receipt %s, and says why',
    async (_description, deviceState, expectedMessage) => {
      await openLocation({}, deviceState);

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Get receipt' })).toBeDisabled();
    },
  );
});
