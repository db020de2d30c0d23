import { registerRootComponent } from 'expo';
import App from './app/App';
import { registerBackgroundHandlers } from './app/registerBackgroundHandlers';
import { phoneDevice } from './services/device';

registerBackgroundHandlers(phoneDevice);
registerRootComponent(() => <App device={phoneDevice} />);
