import { createStore } from 'zustand';
import { createFakeAppearance } from './fakeAppearance';
import { createFakeAppIcon } from './fakeAppIcon';
import { createFakeBackgroundTask } from './fakeBackgroundTask';
import { createFakeFiles } from './fakeFiles';
import { createFakeGeolocation, WAREHOUSE_POSITION } from './fakeGeolocation';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeLinking } from './fakeLinking';
import { createFakeMap } from './fakeMap';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePdf } from './fakePdf';
import { createFakePhotos } from './fakePhotos';
import { createFakePush } from './fakePush';
import { createFakeScanner } from './fakeScanner';
import { createFakeSecureStore } from './fakeSecureStore';
import { createFakeSharing } from './fakeSharing';
import { createFakeShiftSurfaces } from './fakeShiftSurfaces';
import { createFakeVideo } from './fakeVideo';

/**
 * Creates a fake for each adapter in services/device, for the preview and the tests. The fakes
 * read `device.state`, a zustand store that the control panel and the tests change.
 */
export function createFakeDevice({ apiUrl, httpAdapter, onOpenUrl, initialState }) {
  const state = createStore(() => ({
    isOnline: true,
    position: WAREHOUSE_POSITION,
    locationPermission: 'undetermined',
    cameraPermission: 'undetermined',
    notificationPermission: 'undetermined',
    permissionPromptAnswer: 'granted',
    ...initialState,
  }));

  return {
    state,
    appearance: createFakeAppearance(),
    appIcon: createFakeAppIcon(),
    backgroundTask: createFakeBackgroundTask(state),
    files: createFakeFiles(state, { httpAdapter }),
    geolocation: createFakeGeolocation(state),
    haptics: createFakeHaptics(),
    linking: createFakeLinking(onOpenUrl),
    map: createFakeMap(state),
    network: createFakeNetwork(state, { apiUrl, httpAdapter }),
    notifications: createFakeNotifications(state),
    pdf: createFakePdf(state),
    photos: createFakePhotos(state),
    push: createFakePush(state),
    scanner: createFakeScanner(state),
    secureStore: createFakeSecureStore(),
    sharing: createFakeSharing(onOpenUrl),
    shiftSurfaces: createFakeShiftSurfaces(),
    video: createFakeVideo(state),
  };
}
