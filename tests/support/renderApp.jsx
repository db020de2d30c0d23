import { focusManager } from '@tanstack/react-query';
import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import App from '../../app/App';
import { initializeApp } from '../../app/initializeApp';
import { registerBackgroundHandlers } from '../../app/registerBackgroundHandlers';
import { saveQueryCache } from '../../services/queryCache';
import { usePositionStore } from '../../stores/positionStore';
import { updateSettings } from '../../stores/settingsStore';
import { hideToast } from '../../stores/toastStore';
import { installApp } from './installApp';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };

async function launchApp(device, path) {
  // Responses from the real server arrive at any time, not only inside act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  usePositionStore.setState(usePositionStore.getInitialState());
  hideToast();
  Linking.getInitialURL.mockResolvedValue(path ? `respruce://${path}` : null);

  // initializeApp runs once per device object, so a copy makes it load from storage again.
  const launchDevice = { ...device };
  registerBackgroundHandlers(launchDevice);
  await initializeApp(launchDevice);
  await renderAsync(<App device={launchDevice} />);
}

/**
 * Installs and launches the whole app against `server`, with the fakes from dev/.
 *
 * @param {object} [options]
 * @param {string} [options.path] A deep link to open, without the scheme.
 * @param {{ token: string, user: object }} [options.session] Starts signed in.
 * @param {object} [options.deviceState] See dev/createFakeDevice.js.
 * @param {object} [options.window] The window's size; a phone by default.
 * @param {object} [options.adapters] Replaces whole fakes.
 */
export async function renderApp(server, options = {}) {
  const { path, onboardingDone = true } = options;
  Dimensions.set({ window: options.window ?? PHONE_WINDOW });
  const device = await installApp(server, options);
  await updateSettings({ onboardingDone });
  await saveQueryCache();
  await launchApp(device, path);

  return {
    device,
    user: userEvent.setup(),
    setDeviceState: (changes) => act(async () => device.state.setState(changes)),
    returnToForeground: () => act(async () => focusManager.onFocus()),
    /** Quits and launches the app again, keeping only what it has stored. */
    async restartApp(restartPath) {
      await screen.unmountAsync();
      await saveQueryCache();
      await launchApp(device, restartPath);
    },
  };
}
