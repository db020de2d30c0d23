import { Appearance } from 'react-native';
import { appearance } from '../../services/device/appearance';

describe('appearance.setColorScheme', () => {
  it.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ])('passes the preference %s to the system as %s', (preference, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    appearance.setColorScheme(preference);

    expect(setColorScheme).toHaveBeenLastCalledWith(expected);
  });
});
