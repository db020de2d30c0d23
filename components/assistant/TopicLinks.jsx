import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSessionUser } from '../../hooks/useSession';
import { spacing } from '../../styles/theme';
import { navigateToTab } from '../../utils/navigateToTab';
import { Button } from '../ui';

const MAX_LINK_COUNT = 2;

const ITEMS_LINK = { label: 'Accepted items', icon: 'laptop', routeName: 'AcceptedItems' };
const MAP_LINK = { label: 'Map', icon: 'map-marker-outline', tabName: 'DropOff' };
const SIGN_IN_LINK = { label: 'Sign in', icon: 'login', routeName: 'SignIn' };

const LINKS_BY_TOPIC = {
  accepted_item: ITEMS_LINK,
  nearest_site: MAP_LINK,
  site_hours: MAP_LINK,
  cost: MAP_LINK,
  data_security: { label: 'Data security', icon: 'shield-lock-outline', routeName: 'DataSecurity' },
  tax_receipt: { label: 'My receipts', icon: 'receipt-text-outline', routeName: 'MyReceipts' },
  pickup: { label: 'Request a pickup', icon: 'truck-outline', routeName: 'PickupRequest' },
  volunteering: { label: 'Volunteering', icon: 'hand-heart-outline', tabName: 'Volunteer' },
  time_clock: {
    label: 'Time clock',
    icon: 'clock-outline',
    tabName: 'Volunteer',
    requiresSession: true,
  },
  equipment_request: {
    label: 'Equipment requests',
    icon: 'package-variant-closed',
    routeName: 'EquipmentRequests',
    requiresSession: true,
  },
  events: { label: 'Events', icon: 'calendar-outline', routeName: 'Events' },
  about: { label: 'About Respruce', icon: 'information-outline', routeName: 'About' },
};

/** Buttons that open the screens for an answer's topics. */
export default function TopicLinks({ topics }) {
  const navigation = useNavigation();
  const user = useSessionUser();
  const links = topics
    .flatMap((topic) => LINKS_BY_TOPIC[topic] ?? [])
    .map((link) => (link.requiresSession && !user ? SIGN_IN_LINK : link));
  if (links.length === 0) return null;

  function openLink({ routeName, tabName }) {
    if (tabName) navigateToTab(navigation, tabName);
    else navigation.navigate(routeName);
  }

  return (
    <View style={styles.links}>
      {[...new Set(links)].slice(0, MAX_LINK_COUNT).map((link) => (
        <Button
          key={link.label}
          isCompact
          variant="secondary"
          icon={link.icon}
          label={link.label}
          onPress={() => openLink(link)}
          style={styles.link}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  link: { maxWidth: '100%' },
});
