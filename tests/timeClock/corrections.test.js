import { getInstant } from '@respruce/rules';
import { screen } from '@testing-library/react-native';
import { loseResponse } from '../support/interceptors';
import { pickDate } from '../support/pickDate';
import { fillField, pressButton, pressRadio } from '../support/userActions';
import { setUpTimeClock, TODAY, TOMORROW, waitForEmptyQueue } from './setUpTimeClock';

const fixture = setUpTimeClock();
const YESTERDAY = '2027-01-11';

function listRequests() {
  return fixture.server.call('selectRows', 'correctionRequests');
}

function buildTimes(localDate, startTime, endTime) {
  return {
    clockIn: getInstant(localDate, startTime).toISOString(),
    clockOut: getInstant(localDate, endTime).toISOString(),
  };
}

async function submitForm() {
  await fillField('What happened?', 'No signal');
  await pressButton('Send request');
}

async function openFormForShift() {
  const shift = await fixture.createShift(YESTERDAY, '09:00', '12:00');
  const app = await fixture.openApp('shifts');
  await pressButton(/9:00 AM – 12:00 PM/);
  await screen.findByText('Send request');
  return { app, shift };
}

describe('A correction request', () => {
  it('proposes a new end for a recorded shift', async () => {
    const { shift } = await openFormForShift();

    await fillField('End time', '130');
    await submitForm();

    await screen.findByText('Request sent');
    expect(await listRequests()).toMatchObject([
      { shiftId: shift.id, reason: 'No signal', ...buildTimes(YESTERDAY, '09:00', '13:30') },
    ]);
  });

  it('adds a missed day, which is then listed as pending', async () => {
    await fixture.openApp('shifts');
    await pressButton(/Add a missed shift/);
    await pressButton('Choose a day');
    await pickDate(YESTERDAY);
    await fillField('Start time', '10');
    await fillField('End time', '215');
    await pressRadio('Driving');

    await submitForm();
    await pressButton('See my requests');

    expect(await screen.findByText('Driving · 10:00 AM – 2:15 PM')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('is prefilled with the times of a refused shift', async () => {
    const app = await fixture.openTimeClock();
    await app.setDeviceState({ isOnline: false });
    await app.clockIn();
    await app.clockOutAt('12:00');
    await fixture.setTime('10:00', TOMORROW);
    await app.setDeviceState({ isOnline: true });
    await waitForEmptyQueue();

    await pressButton('Request a correction');
    await submitForm();
    await screen.findByText('Request sent');
    await pressButton('Done');

    expect(await listRequests()).toMatchObject([
      { shiftId: null, role: 'Sorting', ...buildTimes(TODAY, '09:00', '12:00') },
    ]);
    expect(screen.queryByText("Your shift wasn't recorded")).not.toBeOnTheScreen();
  });

  it('is stored once when it is sent again after a lost response', async () => {
    const { app } = await openFormForShift();
    await app.setDeviceState({ interceptRequest: loseResponse });
    await submitForm();
    await screen.findByText(/We can't reach Respruce/);
    await app.setDeviceState({ interceptRequest: null });

    await pressButton('Send request');

    await screen.findByText('Request sent');
    expect(await listRequests()).toHaveLength(1);
  });

  it.each([
    ['1375', 'Enter a time like 9:30.'],
    ['9', 'A shift has to end after it starts.'],
  ])('explains the end time "%s" AM', async (text, expectedMessage) => {
    const { app } = await openFormForShift();
    await fillField('End time', text);
    await app.user.press(screen.getAllByRole('radio', { name: 'AM' }).at(-1));

    await submitForm();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('asks before typed text is discarded', async () => {
    await openFormForShift();
    await fillField('What happened?', 'No signal');

    await pressButton('Back');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });

  it('shows the note of a staff decision', async () => {
    await fixture.server.call('createCorrectionRequest', fixture.session.user.id, {
      status: 'declined',
      decidedAt: new Date(),
      decisionNote: 'We were closed.',
    });

    await fixture.openApp('corrections');

    expect(await screen.findByText('Jan 12 · “We were closed.”')).toBeOnTheScreen();
  });
});
