import MyPickupsScreen from '../../screens/pickups/MyPickupsScreen';
import PickupDetailScreen from '../../screens/pickups/PickupDetailScreen';
import PickupRequestScreen from '../../screens/pickups/PickupRequestScreen';

export const pickupRoutes = [
  { name: 'PickupRequest', component: PickupRequestScreen, path: 'request-pickup' },
  { name: 'MyPickups', component: MyPickupsScreen, path: 'pickups' },
  { name: 'PickupDetail', component: PickupDetailScreen, path: 'pickups/:id' },
];
