import { getInstant } from '@respruce/rules';
import { screen, waitFor, within } from '@testing-library/react-native';
import Text from '../../components/ui/Text';
import { WAREHOUSE_POSITION } from '../../dev/fakeGeolocation';
import { endSession } from '../../services/session';
import { pressButton } from '../support/userActions';
import { waitForIdleQueries } from '../support/waitForIdleQueries';
import { setUpTimeClock, TODAY, waitForEmptyQueue } from './setUpTimeClock';

// Counts renders. Every component that shows anything but an icon renders a Text.
jest.mock('../../components/ui/Text', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../../components/ui/Text').default),
}));

const fixture = setUpTimeClock();
let app;

beforeEach(async () => {
  app = await fixture.openTimeClock({ notificationPermission: 'granted' });
  await app.clockIn();
  await waitForEmptyQueue();
  await waitForIdleQueries();
});

function waitForReminders(expected) {
  return waitFor(async () =>
    expect(await app.device.notifications.listScheduled()).toMatchObject(expected),
  );
}

describe('The shift timer', () => {
  it('is the only text that renders on a tick', async () => {
    await fixture.setTime('09:00:59');
    await screen.findByText('0:00:59');
    Text.mockClear();

    await fixture.setTime('09:01:00');

    await screen.findByText('0:01:00');
    const renderedTexts = Text.mock.calls.map(([props]) => props.children);
    expect(new Set(renderedTexts.filter((text) => text !== '0:00:59'))).toEqual(
      new Set(['0:01:00', 'since 9:00 AM']),
    );
  });

  it('updates immediately after an hour in the background', async () => {
    await fixture.setTime('10:00:07');

    await app.returnToForeground();

    expect(screen.getByText('1:00:07')).toBeOnTheScreen();
  });

  it('is replaced by the 8-hour cap after 14 hours offline', async () => {
    await app.setDeviceState({ isOnline: false });
    await fixture.setTime('23:00');

    await app.returnToForeground();

    expect(await screen.findByText('We closed your last shift for you')).toBeOnTheScreen();
    expect(screen.getByLabelText('This week: 7 h 30 min')).toBeOnTheScreen();
  });
});

describe('Clock out', () => {
  it('shows gross, lunch and net time', async () => {
    await app.clockOutAt('15:10');

    expect(screen.getByLabelText('Gross time: 6 h 10 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Lunch deduction: 30 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Net time: 5 h 40 min')).toBeOnTheScreen();
  });

  it('after 6 h 10 min adds 5 h 40 min to the history (acceptance check 6)', async () => {
    await fixture.createShift('2027-01-05', '09:00', '11:00');
    await app.clockOutAt('15:10');
    await waitForEmptyQueue();

    await pressButton(/Shift history/);

    const row = await screen.findByRole('button', { name: '6 h 10 min – 30 min lunch' });
    expect(within(row).getByText('5 h 40 min')).toBeOnTheScreen();
    expect(await screen.findByLabelText('January total: 7 h 40 min, 2 shifts')).toBeOnTheScreen();
  });

  it.each([
    ['granted', WAREHOUSE_POSITION.lat],
    ['denied', null],
  ])('with location %s records the latitude %s', async (locationPermission, outLat) => {
    await app.setDeviceState({ locationPermission });

    await app.clockOutAt('12:00');

    await waitForEmptyQueue();
    expect(await fixture.listShifts()).toMatchObject([{ status: 'closed', outLat }]);
  });
});

describe('The clock-out reminder', () => {
  it('is scheduled for 8 hours after the clock-in', async () => {
    expect(await app.device.notifications.listScheduled()).toMatchObject([
      { title: 'Did you forget to clock out?', date: getInstant(TODAY, '17:00') },
    ]);
  });

  it('is canceled by an offline clock-out', async () => {
    await app.setDeviceState({ isOnline: false });

    await app.clockOutAt('12:00');

    await waitForReminders([]);
  });

  it('is canceled when shift notifications are turned off', async () => {
    await fixture.server.call('setNotificationPreferences', fixture.session.user.id, {
      shifts: false,
    });

    await app.restartApp();

    await waitForReminders([]);
  });

  it('is canceled by sign-out', async () => {
    await endSession('signed_out');

    await waitForReminders([]);
  });
});
