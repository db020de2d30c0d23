/** The entries of the tab bar and the sidebar. Ask opens over the tabs; the others are tabs. */
export const DESTINATIONS = [
  { routeName: 'Home', label: 'Home', icon: 'home-variant-outline', activeIcon: 'home-variant' },
  { routeName: 'DropOff', label: 'Drop-off', icon: 'map-marker-outline', activeIcon: 'map-marker' },
  {
    routeName: 'Ask',
    label: 'Ask',
    icon: 'creation-outline',
    activeIcon: 'creation',
    opensOverTabs: true,
  },
  {
    routeName: 'Volunteer',
    label: 'Volunteer',
    icon: 'hand-heart-outline',
    activeIcon: 'hand-heart',
  },
  {
    routeName: 'NewslettersTab',
    label: 'Newsletters',
    icon: 'book-open-page-variant-outline',
    activeIcon: 'book-open-page-variant',
    isTabletOnly: true,
  },
  {
    routeName: 'More',
    label: 'More',
    icon: 'dots-horizontal-circle-outline',
    activeIcon: 'dots-horizontal-circle',
  },
];
