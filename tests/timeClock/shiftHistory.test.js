import { screen } from '@testing-library/react-native';
import { pressButton, pressRadio } from '../support/userActions';
import { setUpTimeClock } from './setUpTimeClock';

const fixture = setUpTimeClock();

describe('Shift history', () => {
  it('says "Nothing yet" before the first shift', async () => {
    await fixture.openApp('shifts');

    expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
  });

  it('adds three 20-minute shifts to 1 h', async () => {
    for (const day of ['04', '05', '06'])
      await fixture.createShift(`2027-01-${day}`, '09:00', '09:20');

    await fixture.openApp('shifts');

    expect(await screen.findByLabelText('January total: 1 h, 3 shifts')).toBeOnTheScreen();
  });

  it('draws a bar for each Sunday-to-Saturday week of the month', async () => {
    await fixture.createShift('2027-01-02', '22:00', '23:00');
    await fixture.createShift('2027-01-03', '00:30', '02:30');

    await fixture.openApp('shifts');

    const bars = await screen.findAllByLabelText(/^January \d+(–\d+)?:/);
    expect(bars.map((bar) => bar.props['aria-label'])).toEqual([
      'January 1–2: 1 h',
      'January 3–9: 2 h',
      'January 10–16: 0 min',
      'January 17–23: 0 min',
      'January 24–30: 0 min',
      'January 31: 0 min',
    ]);
  });

  it('marks an auto-closed shift', async () => {
    await fixture.createShift('2027-01-05', '09:00');

    await fixture.openApp('shifts');

    expect(await screen.findByText('Auto-closed · in review')).toBeOnTheScreen();
  });
});

describe('Hours over several months', () => {
  beforeEach(async () => {
    await fixture.createShift('2026-10-20', '09:00', '13:00', { role: 'Driving' });
    await fixture.createShift('2026-12-20', '09:00', '11:00');
    await fixture.createShift('2027-01-05', '09:00', '10:00');
  });

  it('steps back to the previous month', async () => {
    await fixture.openApp('shifts');
    await screen.findByText('7 h all time');

    await pressButton('Previous month');

    expect(await screen.findByLabelText('December total: 2 h, 1 shift')).toBeOnTheScreen();
  });

  it('jumps to a month from the dialog', async () => {
    await fixture.openApp('shifts');

    await pressButton(/choose a month/);
    await pressRadio('Oct');

    expect(await screen.findByLabelText('October total: 4 h, 1 shift')).toBeOnTheScreen();
  });

  it('totals each role over all time', async () => {
    await fixture.openApp('shifts');

    await pressRadio('All time');

    expect(screen.getByLabelText('Driving: 4 h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sorting: 3 h')).toBeOnTheScreen();
  });

  it('shows the week and month on Home', async () => {
    await fixture.openApp();

    expect(await screen.findByText('0 min this week')).toBeOnTheScreen();
    expect(screen.getByText('1 h this month')).toBeOnTheScreen();
  });
});
