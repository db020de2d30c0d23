import { readFileSync } from 'node:fs';
import { DEEP_LINKS } from '../../app/deepLinks';
import { darkTheme, lightTheme } from '../../styles/theme';

const THEMES = { light: lightTheme, dark: darkTheme };

function listSwiftColors() {
  const source = readFileSync('targets/_shared/Brand.swift', 'utf8');
  return [...source.matchAll(/let (light|dark)(\w)(\w+) = makeColor\(0x(\w+)\)/g)].map(
    ([, themeName, initial, remainder, hex]) => ({
      themeName,
      token: initial.toLowerCase() + remainder,
      color: `#${hex}`,
    }),
  );
}

describe('Swift constants', () => {
  it.each(listSwiftColors())(
    'match $token of the $themeName theme',
    ({ themeName, token, color }) => {
      expect(color).toBe(THEMES[themeName].colors[token]);
    },
  );

  it('link to the time clock', () => {
    const expectedUrl = DEEP_LINKS.prefixes[0] + DEEP_LINKS.config.screens.Tabs.screens.Volunteer;

    expect(readFileSync('targets/widget/RespruceWidgetBundle.swift', 'utf8')).toContain(
      `URL(string: "${expectedUrl}")`,
    );
  });
});
