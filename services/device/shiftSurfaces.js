import { Platform } from 'react-native';
import { androidShiftSurfaces } from './androidShiftSurfaces';
import { appleShiftSurfaces } from './appleShiftSurfaces';

/**
 * - `saveSession(session)` and `clearSession()` update every surface; see buildSurfaceSession.
 * - `listOutboxEntries()` returns a `{ userId, action }` for each clock action that native code has
 *   saved, until `deleteOutboxEntry(actionId)`.
 * - `registerHandlers({ onRefresh, onClockOut })` sets the functions that a surface can call while
 *   the app is closed. `onClockOut` receives `{ userId, shift }`.
 */
export const shiftSurfaces = Platform.OS === 'ios' ? appleShiftSurfaces : androidShiftSurfaces;
