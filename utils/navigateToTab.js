/** Closes the screens that are open over the tabs, and selects the tab `tabName`. */
export function navigateToTab(navigation, tabName) {
  navigation.navigate('Tabs', { screen: tabName }, { pop: true });
}
