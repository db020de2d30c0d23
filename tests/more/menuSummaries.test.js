import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const EVENT = { startsAt: '2027-04-17T13:00:00Z', lat: 44, lng: -70 };
const FOUR_MILES_NORTH = { lat: 44.058, lng: -70, accuracyMeters: 10 };

beforeEach(() => server.setTime('2027-04-01T12:00:00Z'));

describe('More', () => {
  it('counts only the pickups that are still open', async () => {
    const session = await server.call('createSignedInUser');
    const userId = session.user.id;
    await server.call('createPickup', { userId });
    await server.call('createPickup', { userId, status: 'scheduled', scheduledDate: '2027-04-06' });
    await server.call('createPickup', { userId, status: 'completed', completedDate: '2027-03-30' });

    await renderApp(server, { path: 'more', session });

    expect(await screen.findByText('1 scheduled · 1 submitted')).toBeOnTheScreen();
  });

  it('shows the date and distance of the next event', async () => {
    await server.call('createEvent', EVENT);

    await renderApp(server, { path: 'more', deviceState: { position: FOUR_MILES_NORTH } });

    expect(await screen.findByText('Next one is Apr 17, 4.0 mi away')).toBeOnTheScreen();
  });

  it('shows a new event after a pull to refresh', async () => {
    await server.call('createEvent', EVENT);
    await renderApp(server, { path: 'more', deviceState: { locationPermission: 'denied' } });
    await screen.findByText('Next one is Apr 17');
    await server.call('createEvent', { ...EVENT, startsAt: '2027-04-10T13:00:00Z' });

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText('Next one is Apr 10')).toBeOnTheScreen();
  });

  it('shows only the date of the next event when location is denied', async () => {
    await server.call('createEvent', EVENT);

    await renderApp(server, { path: 'more', deviceState: { locationPermission: 'denied' } });

    expect(await screen.findByText('Next one is Apr 17')).toBeOnTheScreen();
  });
});
