import { maskClockText, parseClockTime } from '../../utils/clockTime';

describe('A typed time', () => {
  it.each([
    ['12', 'AM', '00:00'],
    ['1230', 'PM', '12:30'],
    ['0905', 'PM', '21:05'],
    ['9:3', 'AM', null],
    ['0', 'AM', null],
  ])('"%s" %s is %s', (text, period, expected) => {
    expect(parseClockTime({ text: maskClockText(text), period })).toBe(expected);
  });
});
