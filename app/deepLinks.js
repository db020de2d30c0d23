import { getStateFromPath } from '@react-navigation/native';
import { useSessionStore } from '../stores/sessionStore';
import { STACK_ROUTES } from './routes';

const TAB_PATHS = {
  Home: '',
  DropOff: 'drop-off',
  Volunteer: 'volunteer',
  NewslettersTab: 'library',
  More: 'more',
};

const stackPaths = Object.fromEntries(
  STACK_ROUTES.filter(({ path }) => path).map(({ name, path }) => [name, path]),
);

/** Resolves a guest's link to Sign in if its route requires a session. */
function getPermittedState(path, config) {
  const state = getStateFromPath(path, config);
  const route = STACK_ROUTES.find(({ name }) => name === state?.routes.at(-1).name);
  const isPermitted = !route?.requiresSession || useSessionStore.getState().user !== null;
  return isPermitted ? state : getStateFromPath(stackPaths.SignIn, config);
}

export const DEEP_LINKS = {
  getStateFromPath: getPermittedState,
  prefixes: ['respruce://'],
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: TAB_PATHS }, ...stackPaths } },
};
