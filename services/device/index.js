import { appearance } from './appearance';
import { appIcon } from './appIcon';
import { backgroundTask } from './backgroundTask';
import { files } from './files';
import { geolocation } from './geolocation';
import { haptics } from './haptics';
import { linking } from './linking';
import { map } from './map';
import { network } from './network';
import { notifications } from './notifications';
import { pdf } from './pdf';
import { photos } from './photos';
import { push } from './push';
import { scanner } from './scanner';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { shiftSurfaces } from './shiftSurfaces';
import { video } from './video';

/** One adapter per native capability. Components get them from `useDevice`. */
export const phoneDevice = {
  appearance,
  appIcon,
  backgroundTask,
  files,
  geolocation,
  haptics,
  linking,
  map,
  network,
  notifications,
  pdf,
  photos,
  push,
  scanner,
  secureStore,
  sharing,
  shiftSurfaces,
  video,
};
