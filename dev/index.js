// Development entry: a browser gets fake adapters and a control panel; a phone gets the real ones.
import '@expo/metro-runtime';
import { getAdapter } from 'axios';
import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';
import App from '../app/App';
import { registerBackgroundHandlers } from '../app/registerBackgroundHandlers';
import ControlPanel from './controlPanel/ControlPanel';
import { createFakeDevice } from './createFakeDevice';

const IS_PREVIEW = Platform.OS === 'web';
const DEFAULT_API_PORT = '4000';

async function loadPreviewDevice() {
  // The browser tests run a server of their own, and store its port before the page loads.
  const apiPort = window.localStorage.getItem('apiPort') ?? DEFAULT_API_PORT;
  // They also set the first state of the fakes, and change it through window.fakeDevice.
  window.fakeDevice = createFakeDevice({
    apiUrl: `http://${window.location.hostname}:${apiPort}`,
    httpAdapter: getAdapter('xhr'),
    onOpenUrl: (url) => window.open(url, '_blank', 'noopener'),
    initialState: { locationPermission: 'granted', ...window.initialDeviceState },
  });
  return window.fakeDevice;
}

async function loadPhoneDevice() {
  // A static import would put native-only libraries in the preview's bundle.
  // Metro can serve a dynamic import only from inside this directory.
  const { createDevelopmentPhone } = await import('./developmentPhone');
  return createDevelopmentPhone(DEFAULT_API_PORT);
}

const devicePromise = IS_PREVIEW ? loadPreviewDevice() : loadPhoneDevice();
devicePromise.then(registerBackgroundHandlers);

function DevelopmentApp() {
  const device = use(devicePromise);
  return (
    <>
      <App device={device} />
      {IS_PREVIEW && <ControlPanel device={device} />}
    </>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevelopmentApp />
  </Suspense>
));
