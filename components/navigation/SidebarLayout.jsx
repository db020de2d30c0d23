import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useAppTheme';
import { useLayout } from '../../hooks/useLayout';
import { navigateToTab } from '../../utils/navigateToTab';
import Sidebar from './Sidebar';

function getActiveRouteName(stackState) {
  if (stackState.routes.some((route) => route.name === 'Ask')) return 'Ask';
  const tabState = stackState.routes[0].state;
  return tabState?.routes[tabState.index ?? 0].name ?? 'Home';
}

/** Wraps the root stack, so that a tablet keeps its sidebar beside every screen. */
export default function SidebarLayout({ state, navigation, children }) {
  const styles = useStyles(createStyles);
  const { isTablet } = useLayout();

  function handleSelect({ routeName, opensOverTabs }) {
    if (opensOverTabs) navigation.navigate(routeName, undefined, { pop: true });
    else navigateToTab(navigation, routeName);
  }

  return (
    <SafeAreaView edges={['left', 'right']} style={styles.layout}>
      {isTablet && <Sidebar activeRouteName={getActiveRouteName(state)} onSelect={handleSelect} />}
      <View style={styles.screen}>{children}</View>
    </SafeAreaView>
  );
}

const createStyles = ({ colors }) => ({
  layout: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  screen: { flex: 1, overflow: 'hidden' },
});
