import AcceptedItemsScreen from '../../screens/donate/AcceptedItemsScreen';
import DataSecurityScreen from '../../screens/donate/DataSecurityScreen';
import LocationDetailScreen from '../../screens/locations/LocationDetailScreen';
import MyReceiptsScreen from '../../screens/receipts/MyReceiptsScreen';
import ReceiptDetailScreen from '../../screens/receipts/ReceiptDetailScreen';
import ReceiptFormScreen from '../../screens/receipts/ReceiptFormScreen';

export const donationRoutes = [
  { name: 'AcceptedItems', component: AcceptedItemsScreen, path: 'accepted-items' },
  { name: 'DataSecurity', component: DataSecurityScreen, path: 'data-security' },
  { name: 'LocationDetail', component: LocationDetailScreen, path: 'locations/:id' },
  { name: 'ReceiptForm', component: ReceiptFormScreen },
  { name: 'MyReceipts', component: MyReceiptsScreen, path: 'receipts' },
  { name: 'ReceiptDetail', component: ReceiptDetailScreen, path: 'receipts/:id' },
];
