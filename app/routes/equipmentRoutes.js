import EquipmentRequestDetailScreen from '../../screens/equipment/EquipmentRequestDetailScreen';
import EquipmentRequestsScreen from '../../screens/equipment/EquipmentRequestsScreen';
import NewEquipmentRequestScreen from '../../screens/equipment/NewEquipmentRequestScreen';

export const equipmentRoutes = [
  {
    name: 'EquipmentRequests',
    component: EquipmentRequestsScreen,
    path: 'equipment-requests',
    requiresSession: true,
  },
  {
    name: 'NewEquipmentRequest',
    component: NewEquipmentRequestScreen,
    path: 'request-equipment',
    requiresSession: true,
  },
  {
    name: 'EquipmentRequestDetail',
    component: EquipmentRequestDetailScreen,
    path: 'equipment-requests/:id',
    requiresSession: true,
  },
];
