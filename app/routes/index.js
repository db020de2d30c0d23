import { accountRoutes } from './accountRoutes';
import { assistantRoutes } from './assistantRoutes';
import { contentRoutes } from './contentRoutes';
import { documentRoutes } from './documentRoutes';
import { donationRoutes } from './donationRoutes';
import { equipmentRoutes } from './equipmentRoutes';
import { pickupRoutes } from './pickupRoutes';
import { settingsRoutes } from './settingsRoutes';
import { timeClockRoutes } from './timeClockRoutes';

/**
 * The screens that open over the tabs. `path` is the deep link after `respruce://`. A route with
 * `requiresSession` exists only while someone is signed in.
 *
 * @type {{ name: string, component: Function, path?: string, requiresSession?: boolean, options?: object }[]}
 */
export const STACK_ROUTES = [
  ...accountRoutes,
  ...assistantRoutes,
  ...contentRoutes,
  ...documentRoutes,
  ...donationRoutes,
  ...equipmentRoutes,
  ...pickupRoutes,
  ...settingsRoutes,
  ...timeClockRoutes,
];
