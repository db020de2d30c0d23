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

/** If a guest's link requires a session, it opens Sign in, which then continues to `nextRoute`. */
function getPermittedState(path, config) {
  const state = getStateFromPath(path, config);
  const nextRoute = state?.routes.at(-1);
  const route = STACK_ROUTES.find(({ name }) => name === nextRoute?.name);
  if (!route?.requiresSession || useSessionStore.getState().user !== null) return state;
  return { index: 1, routes: [{ name: 'Tabs' }, { name: 'SignIn', params: { nextRoute } }] };
}

export const DEEP_LINKS = {
  getStateFromPath: getPermittedState,
  prefixes: ['respruce://'],
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: TAB_PATHS }, ...stackPaths } },
};
