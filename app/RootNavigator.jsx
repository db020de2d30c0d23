import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { Linking } from 'react-native';
import SidebarLayout from '../components/navigation/SidebarLayout';
import { useAppTheme } from '../hooks/useAppTheme';
import WalkthroughScreen from '../screens/walkthrough/WalkthroughScreen';
import { useSessionStore } from '../stores/sessionStore';
import { useSettingsStore } from '../stores/settingsStore';
import { createNavigationTheme } from '../styles/libraryThemes';
import AppEffects from './AppEffects';
import { DEEP_LINKS } from './deepLinks';
import { STACK_ROUTES } from './routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

export default function RootNavigator({ opensInitialUrl }) {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const onboardingDone = useSettingsStore((state) => state.onboardingDone);
  const isSignedIn = useSessionStore((state) => state.user !== null);
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  if (!onboardingDone) return <WalkthroughScreen />;

  // The library's default drops a link that takes over 150 ms to arrive, as in a slow cold start.
  const getInitialURL = async () => (opensInitialUrl ? Linking.getInitialURL() : null);
  const routes = STACK_ROUTES.filter((route) => isSignedIn || !route.requiresSession);
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={{ ...DEEP_LINKS, getInitialURL }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsNavigationReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={(props) => <SidebarLayout {...props} />}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {routes.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
      {isNavigationReady && <AppEffects />}
    </NavigationContainer>
  );
}
