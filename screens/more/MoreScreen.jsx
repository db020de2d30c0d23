import { useQueryClient } from '@tanstack/react-query';
import IdentityCard from '../../components/account/IdentityCard';
import { Screen, ScreenScrollView, TwoColumns } from '../../components/common';
import ActivityStats from '../../components/more/ActivityStats';
import MenuSection from '../../components/more/MenuSection';
import { useMenuSummaries } from '../../hooks/more/useMenuSummaries';
import { sizes } from '../../styles/theme';

const ACTIVITY_ROWS = [
  {
    routeName: 'MyReceipts',
    title: 'My receipts',
    subtitle: 'By tax year, with PDFs',
    icon: 'receipt-text-outline',
  },
  {
    routeName: 'MyPickups',
    title: 'My pickups',
    subtitle: 'Follow your requests',
    icon: 'truck-outline',
    tint: 'copper',
  },
  {
    routeName: 'EquipmentRequests',
    title: 'Equipment requests',
    subtitle: 'For a school or nonprofit',
    icon: 'laptop',
    tint: 'blue',
    requiresSession: true,
  },
];

const COMMUNITY_ROWS = [
  {
    routeName: 'Events',
    title: 'Events',
    subtitle: 'Collection days near you',
    icon: 'calendar-heart',
    tint: 'violet',
  },
  {
    routeName: 'Newsletters',
    title: 'Newsletters',
    subtitle: 'Save issues to read offline',
    icon: 'book-open-page-variant-outline',
    tint: 'blue',
  },
  { routeName: 'About', title: 'About us', subtitle: 'Our story and impact', icon: 'pine-tree' },
];

const SETTINGS_ROWS = [
  {
    routeName: 'DataSecurity',
    title: 'Data security',
    subtitle: 'How we wipe your devices',
    icon: 'shield-lock-outline',
    tint: 'copper',
  },
  {
    routeName: 'Settings',
    title: 'Settings',
    subtitle: 'Notifications, appearance',
    icon: 'cog-outline',
    tint: 'neutral',
  },
];

export default function MoreScreen() {
  const queryClient = useQueryClient();
  const summaries = useMenuSummaries();

  const personalColumn = (
    <>
      <IdentityCard>
        <ActivityStats />
      </IdentityCard>
      <MenuSection title="My activity" rows={ACTIVITY_ROWS} summaries={summaries} />
    </>
  );
  const generalColumn = (
    <>
      <MenuSection title="Stay connected" rows={COMMUNITY_ROWS} summaries={summaries} />
      <MenuSection title="Privacy and settings" rows={SETTINGS_ROWS} />
    </>
  );

  return (
    <Screen title="More">
      <ScreenScrollView
        maxWidth={sizes.wideContentWidth}
        onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      >
        <TwoColumns primary={personalColumn} secondary={generalColumn} />
      </ScreenScrollView>
    </Screen>
  );
}
