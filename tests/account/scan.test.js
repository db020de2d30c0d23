import { screen, waitFor } from '@testing-library/react-native';
import { setTimeout as delay } from 'node:timers/promises';
import { SYSTEM_SETTINGS_URL } from '../../dev/fakeLinking';
import { createDeferred } from '../support/createDeferred';
import { interceptUrl } from '../support/interceptors';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton } from '../support/userActions';

// Longer than a code must be out of view before it counts as new.
const BEYOND_RESCAN_DELAY_MS = 2500;
const server = setUpTestServer();

async function openScanner(deviceState, role = 'staff') {
  const session = await server.call('createSignedInUser', { role });
  return renderApp(server, {
    session,
    path: 'scan',
    deviceState: { cameraPermission: 'granted', ...deviceState },
  });
}

async function showValidBadge(deviceState) {
  const { badgeCode } = await server.call('createUserWithPhoto', { displayName: 'Maya Levesque' });
  return { badgeCode, ...(await openScanner({ codeInView: badgeCode, ...deviceState })) };
}

function countScanRequests(device) {
  return device.network.sentRequests.filter(({ url }) => url === '/badge-scans').length;
}

describe('Scan', () => {
  it('shows the name and photo of a valid badge, with a success haptic', async () => {
    const { device } = await showValidBadge();

    expect(await screen.findByText('Valid: Maya Levesque')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo of Maya Levesque')).toBeOnTheScreen();
    expect(device.haptics.playedEffects).toEqual(['success']);
  });

  it.each([
    ['a web address', 'https://example.org'],
    ['binary content', 'a\u0000b'],
  ])('shows Inactive/unknown for %s, with an error haptic', async (_description, codeInView) => {
    const { device } = await openScanner({ codeInView });

    expect(await screen.findByText('Inactive/unknown')).toBeOnTheScreen();
    expect(device.haptics.playedEffects).toEqual(['error']);
  });

  it('checks a code once while it is held in view', async () => {
    const { device } = await showValidBadge();
    await screen.findByText('Valid: Maya Levesque');

    await delay(BEYOND_RESCAN_DELAY_MS);

    expect(countScanRequests(device)).toBe(1);
  });

  it('checks a code again after it has left the view', async () => {
    const { badgeCode, device, setDeviceState } = await showValidBadge();
    await screen.findByText('Valid: Maya Levesque');
    await setDeviceState({ codeInView: null });
    await delay(BEYOND_RESCAN_DELAY_MS);

    await setDeviceState({ codeInView: badgeCode });

    await waitFor(() => expect(countScanRequests(device)).toBe(2));
  });

  it('ignores a slow Valid response once another code has been scanned', async () => {
    const responseArrival = createDeferred();
    const responseRelease = createDeferred();
    const interceptRequest = interceptUrl('/badge-scans', async (config, sendRequest) => {
      const response = await sendRequest(config);
      responseArrival.resolve();
      await responseRelease.promise;
      return response;
    });
    const { device, setDeviceState } = await showValidBadge({ interceptRequest });
    await responseArrival.promise;
    await setDeviceState({ interceptRequest: null, codeInView: 'not a badge' });
    await screen.findByText('Inactive/unknown');

    responseRelease.resolve();
    await delay(200);

    expect(screen.getByText('Inactive/unknown')).toBeOnTheScreen();
    expect(device.haptics.playedEffects).toEqual(['error']);
  });

  it('verifies on Retry after an offline scan', async () => {
    const { setDeviceState } = await showValidBadge({ isOnline: false });
    await screen.findByText('Cannot verify');
    await setDeviceState({ isOnline: true, codeInView: null });

    await pressButton('Retry');

    expect(await screen.findByText('Valid: Maya Levesque')).toBeOnTheScreen();
  });

  it('starts the viewfinder once the camera is allowed', async () => {
    await openScanner({ cameraPermission: 'undetermined' });

    await pressButton('Allow camera');

    expect(await screen.findByLabelText('Camera viewfinder')).toBeOnTheScreen();
  });

  it('offers the system settings when the camera is denied', async () => {
    const { device } = await openScanner({ cameraPermission: 'denied' });

    await pressButton('Open system settings');

    expect(device.linking.openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
  });

  it('explains a camera that does not start', async () => {
    await openScanner({ isCameraUnavailable: true });

    expect(await screen.findByText("The camera didn't start")).toBeOnTheScreen();
  });

  it('shows a volunteer no viewfinder', async () => {
    await openScanner({}, 'volunteer');

    expect(await screen.findByText('For staff only')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Camera viewfinder')).not.toBeOnTheScreen();
  });
});
