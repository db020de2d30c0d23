import ApplyScreen from '../../screens/account/ApplyScreen';
import BadgeScreen from '../../screens/account/BadgeScreen';
import PasswordScreen from '../../screens/account/PasswordScreen';
import ProfileScreen from '../../screens/account/ProfileScreen';
import ScanScreen from '../../screens/account/ScanScreen';
import SignInScreen from '../../screens/account/SignInScreen';

export const accountRoutes = [
  {
    name: 'SignIn',
    component: SignInScreen,
    path: 'sign-in',
    options: { animation: 'slide_from_bottom' },
  },
  { name: 'Apply', component: ApplyScreen, path: 'apply' },
  { name: 'Profile', component: ProfileScreen, path: 'profile', requiresSession: true },
  { name: 'Password', component: PasswordScreen, path: 'password', requiresSession: true },
  { name: 'Badge', component: BadgeScreen, path: 'badge', requiresSession: true },
  { name: 'Scan', component: ScanScreen, path: 'scan', requiresSession: true },
];
