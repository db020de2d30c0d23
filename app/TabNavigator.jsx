import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import FloatingTabBar from '../components/navigation/FloatingTabBar';
import { useLayout } from '../hooks/useLayout';
import { useSessionUser } from '../hooks/useSession';
import VolunteerIntroScreen from '../screens/account/VolunteerIntroScreen';
import HomeScreen from '../screens/home/HomeScreen';
import DropOffScreen from '../screens/locations/DropOffScreen';
import MoreScreen from '../screens/more/MoreScreen';
import NewslettersScreen from '../screens/newsletters/NewslettersScreen';
import TimeClockScreen from '../screens/timeClock/TimeClockScreen';

const Tab = createBottomTabNavigator();

function VolunteerTab() {
  const user = useSessionUser();
  return user ? <TimeClockScreen key={user.id} /> : <VolunteerIntroScreen />;
}

export default function TabNavigator() {
  const { isTablet } = useLayout();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (isTablet ? null : <FloatingTabBar {...props} />)}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="DropOff" component={DropOffScreen} />
      <Tab.Screen name="Volunteer" component={VolunteerTab} />
      {isTablet && <Tab.Screen name="NewslettersTab" component={NewslettersScreen} />}
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
