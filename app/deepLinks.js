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

export const DEEP_LINKS = {
  prefixes: ['respruce://'],
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: TAB_PATHS }, ...stackPaths } },
};
