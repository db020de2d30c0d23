import NotificationsScreen from '../../screens/notifications/NotificationsScreen';
import AppIconScreen from '../../screens/settings/AppIconScreen';
import PermissionsScreen from '../../screens/settings/PermissionsScreen';
import PrivacyScreen from '../../screens/settings/PrivacyScreen';
import SettingsScreen from '../../screens/settings/SettingsScreen';

export const settingsRoutes = [
  { name: 'Notifications', component: NotificationsScreen, path: 'notifications' },
  { name: 'Settings', component: SettingsScreen, path: 'settings' },
  { name: 'AppIcon', component: AppIconScreen, path: 'settings/app-icon' },
  { name: 'Permissions', component: PermissionsScreen, path: 'settings/permissions' },
  { name: 'Privacy', component: PrivacyScreen, path: 'settings/privacy' },
];
