import { screen, waitFor } from '@testing-library/react-native';
import { syncEventReminders } from '../../services/eventReminders';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton } from '../support/userActions';
import { waitForIdleQueries } from '../support/waitForIdleQueries';

const server = setUpTestServer();
const BANGOR_EVENT = {
  title: 'Bangor collection day',
  lat: 44.79,
  lng: -68.78,
  startsAt: '2027-04-10T13:00:00Z',
};
const WEEK_LATER = { startsAt: '2027-04-24T13:00:00Z', endsAt: '2027-04-24T17:00:00Z' };

beforeEach(async () => {
  await server.setTime('2027-04-01T12:00:00Z');
  await server.call('createEvent', { startsAt: '2027-04-17T13:00:00Z' });
});

async function findEventTitles() {
  return (await screen.findAllByText(/collection day$/)).map((title) => title.props.children);
}

async function pressRemind(deviceState) {
  const app = await renderApp(server, { path: 'events', deviceState });
  await app.user.press(await screen.findByRole('switch'));
  return { ...app, notifications: app.device.notifications };
}

async function setReminder() {
  const app = await pressRemind();
  await screen.findByRole('switch', { checked: true });
  await waitForIdleQueries();
  return app;
}

async function expectPresentedTitle(notifications, title) {
  await waitFor(async () => expect(await notifications.listPresented()).toMatchObject([{ title }]));
}

describe('the event list', () => {
  it('shows the nearest event first', async () => {
    await server.call('createEvent', BANGOR_EVENT);

    await renderApp(server, { path: 'events' });

    await screen.findByText('5.5 mi');
    expect(await findEventTitles()).toEqual(['Portland collection day', 'Bangor collection day']);
  });

  it('shows the soonest event first, with no distance, when location is denied', async () => {
    await server.call('createEvent', BANGOR_EVENT);

    await renderApp(server, { path: 'events', deviceState: { locationPermission: 'denied' } });

    expect(await findEventTitles()).toEqual(['Bangor collection day', 'Portland collection day']);
    expect(screen.queryByText(/\d mi$/)).not.toBeOnTheScreen();
  });

  it("shows times in Maine's timezone", async () => {
    await renderApp(server, { path: 'events' });

    expect(await screen.findByText('Sat, Apr 17 · 9 AM – 1 PM')).toBeOnTheScreen();
  });

  it('opens Directions in the maps app', async () => {
    const { device } = await renderApp(server, { path: 'events' });

    await pressButton(/^Directions/);

    expect(device.linking.openedUrls).toEqual([expect.stringContaining('43.6615,-70.2623')]);
  });

  it('offers no reminder for an event under 24 hours away, and says so', async () => {
    await server.setTime('2027-04-16T13:01:00Z');

    await renderApp(server, { path: 'events' });

    expect(await screen.findByText('Starts in less than 24 hours')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });
});

describe("Home's next event", () => {
  it('is the one nearby when a distant one is sooner', async () => {
    await server.call('createEvent', BANGOR_EVENT);

    await renderApp(server);

    await screen.findByText('5.5 mi');
    expect(await findEventTitles()).toEqual(['Portland collection day']);
  });

  it('is the distant one when the one nearby is cancelled', async () => {
    await server.call('updateRows', 'events', {}, { status: 'cancelled' });
    await server.call('createEvent', BANGOR_EVENT);

    await renderApp(server);

    expect(await findEventTitles()).toEqual(['Bangor collection day']);
  });
});

describe('an event reminder', () => {
  it('is scheduled 24 hours before the event', async () => {
    const { notifications } = await setReminder();

    expect(await notifications.listScheduled()).toMatchObject([
      {
        title: 'Tomorrow: Portland collection day',
        path: 'events',
        date: new Date('2027-04-16T13:00:00Z'),
      },
    ]);
  });

  it('can be turned off after a restart', async () => {
    const { user, notifications, restartApp } = await setReminder();
    await restartApp('events');

    await user.press(await screen.findByRole('switch', { checked: true }));

    await screen.findByRole('switch', { checked: false });
    expect(await notifications.listScheduled()).toEqual([]);
  });

  it('stays off, with a note, when notifications are denied', async () => {
    const { notifications } = await pressRemind({ permissionPromptAnswer: 'denied' });

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
    expect(await notifications.listScheduled()).toEqual([]);
  });

  it('follows a moved event', async () => {
    const { notifications, returnToForeground } = await setReminder();
    await server.call('updateRows', 'events', {}, WEEK_LATER);

    await returnToForeground();

    await expectPresentedTitle(notifications, 'New time or place: Portland collection day');
    expect(await notifications.listScheduled()).toMatchObject([
      { date: new Date('2027-04-23T13:00:00Z') },
    ]);
  });

  it('follows a moved event while the app is closed', async () => {
    const { device, notifications } = await setReminder();
    await screen.unmountAsync();
    await server.call('updateRows', 'events', {}, WEEK_LATER);

    await syncEventReminders(device);

    expect(await notifications.listScheduled()).toMatchObject([
      { date: new Date('2027-04-23T13:00:00Z') },
    ]);
  });

  it.each([
    ['is cancelled', { status: 'cancelled' }, 'Canceled'],
    ['moves to within 24 hours', { startsAt: '2027-04-01T20:00:00Z' }, 'New time or place'],
  ])('is replaced by a notice when its event %s', async (_description, changes, heading) => {
    const { notifications, returnToForeground } = await setReminder();
    await server.call('updateRows', 'events', {}, changes);

    await returnToForeground();

    await expectPresentedTitle(notifications, `${heading}: Portland collection day`);
    expect(await notifications.listScheduled()).toEqual([]);
  });

  it('is kept when the events cannot be fetched', async () => {
    const { notifications, setDeviceState, restartApp } = await setReminder();
    await setDeviceState({ isOnline: false });

    await restartApp('events');

    await screen.findByText('Offline');
    expect(await notifications.listScheduled()).toHaveLength(1);
  });
});
