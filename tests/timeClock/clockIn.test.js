import { renderAsync, screen } from '@testing-library/react-native';
import OpenShiftPanel from '../../components/timeClock/OpenShiftPanel';
import { buildPosition, WAREHOUSE_POSITION } from '../../dev/fakeGeolocation';
import { pressButton, pressRadio } from '../support/userActions';
import { setUpTimeClock, waitForEmptyQueue } from './setUpTimeClock';

const fixture = setUpTimeClock();
const WEAK_POSITION = buildPosition(WAREHOUSE_POSITION, 260, 150);

describe('Clock in', () => {
  it('opens a shift in the chosen role', async () => {
    const app = await fixture.openTimeClock();
    await pressRadio('Data wiping');

    await app.clockIn();

    await waitForEmptyQueue();
    expect(screen.getByText('On shift · Data wiping')).toBeOnTheScreen();
    expect(await fixture.listShifts()).toMatchObject([{ status: 'open', role: 'Data wiping' }]);
  });

  it('plays a success haptic', async () => {
    const app = await fixture.openTimeClock();

    await app.clockIn();

    expect(app.device.haptics.playedEffects).toEqual(['success']);
  });

  it('is not undone by a double tap, because Clock out starts disabled', async () => {
    const shift = { role: 'Sorting', clockIn: new Date().toISOString() };

    await renderAsync(<OpenShiftPanel shift={shift} />);

    expect(screen.getByRole('button', { name: 'Clock out' })).toBeDisabled();
  });

  it('remembers the chosen role after a restart', async () => {
    const app = await fixture.openTimeClock();
    await pressRadio('Driving');

    await app.restartApp('volunteer');

    expect(await screen.findByRole('radio', { name: 'Driving' })).toBeChecked();
  });

  it('preselects the role of the latest shift on a new device', async () => {
    await fixture.createShift('2027-01-11', '09:00', '10:00', { role: 'Front desk' });

    await fixture.openTimeClock();

    expect(screen.getByRole('radio', { name: 'Front desk' })).toBeChecked();
  });

  it('is refused 1 km away with the distance (acceptance check 7)', async () => {
    await fixture.openTimeClock({ position: buildPosition(WAREHOUSE_POSITION, 1000) });

    await pressButton('Clock in');

    expect(
      await screen.findByText("You're 0.6 mi from the warehouse. Clock in when you get there."),
    ).toBeOnTheScreen();
    expect(await fixture.listShifts()).toEqual([]);
  });

  it.each([
    ['260 m away with an accuracy of 150 m', WEAK_POSITION, 'Weak location signal'],
    ['with no position', null, "We haven't found your location"],
  ])('succeeds on Retry after an attempt %s', async (_description, position, title) => {
    const app = await fixture.openTimeClock({ position });
    await pressButton('Clock in');
    await screen.findByText(title);
    await app.setDeviceState({ position: WAREHOUSE_POSITION });

    await pressButton('Retry');

    expect(await screen.findByText('On shift · Sorting')).toBeOnTheScreen();
  });

  it.each([
    ['denied', 'Location is off'],
    ['approximate', 'Precise location is off'],
  ])('is disabled with a reason when location is %s', async (locationPermission, title) => {
    await fixture.openTimeClock({ locationPermission });

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Clock in' })).toBeDisabled();
  });

  it('is not offered to a closed account', async () => {
    fixture.session = await fixture.server.call('createSignedInUser', { accountStatus: 'closed' });

    await fixture.openTimeClock();

    expect(screen.getByText(/Your account is inactive/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Clock in' })).not.toBeOnTheScreen();
  });
});
