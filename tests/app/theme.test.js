import { useColorScheme } from 'react-native';
import { updateSettings } from '../../stores/settingsStore';
import { darkTheme, lightTheme } from '../../styles/theme';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const THEMES = { light: lightTheme, dark: darkTheme };

test.each([
  ['system', 'light', 'light'],
  ['system', 'dark', 'dark'],
  ['light', 'dark', 'light'],
  ['dark', 'light', 'dark'],
])(
  'appearance "%s" on a %s system launches with the %s theme',
  async (appearance, systemScheme, expectedScheme) => {
    useColorScheme.mockReturnValue(systemScheme);
    const { device, restartApp } = await renderApp(server);
    await updateSettings({ appearance });

    await restartApp();

    expect(device.appearance.settings).toEqual({
      colorScheme: appearance,
      rootBackground: THEMES[expectedScheme].colors.background,
    });
  },
);
