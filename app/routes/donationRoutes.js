import AcceptedItemsScreen from '../../screens/donate/AcceptedItemsScreen';

export const donationRoutes = [
  { name: 'AcceptedItems', component: AcceptedItemsScreen, path: 'accepted-items' },
];
