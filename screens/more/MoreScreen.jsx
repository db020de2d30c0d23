import { formatCount, formatInstant } from '@respruce/rules';
import { Fragment } from 'react';
import IdentityCard from '../../components/account/IdentityCard';
import { Screen, ScreenScrollView } from '../../components/common';
import ActivityStats from '../../components/more/ActivityStats';
import { ListRow, RowGroup, SectionTitle } from '../../components/ui';
import { useSavedNewsletterCount } from '../../hooks/newsletters/useNewsletters';
import { useReceiptTotals } from '../../hooks/receipts/useReceipts';
import { useNow } from '../../hooks/useNow';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useSessionUser } from '../../hooks/useSession';

function buildSections({ user, receiptCount, savedNewsletterCount }) {
  const receiptsSubtitle = receiptCount
    ? `${formatCount(receiptCount, 'receipt')} this tax year`
    : 'By tax year, with PDFs';
  return {
    'My activity': [
      {
        routeName: 'MyReceipts',
        title: 'My receipts',
        subtitle: receiptsSubtitle,
        icon: 'receipt-text-outline',
      },
      {
        routeName: 'MyPickups',
        title: 'My pickups',
        subtitle: 'Follow your requests',
        icon: 'truck-outline',
        tint: 'copper',
      },
      user && {
        routeName: 'EquipmentRequests',
        title: 'Equipment requests',
        subtitle: 'For a school or nonprofit',
        icon: 'laptop',
        tint: 'blue',
      },
    ].filter(Boolean),
    'Stay connected': [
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
        subtitle: savedNewsletterCount
          ? `${savedNewsletterCount} saved for offline`
          : 'Save issues to read offline',
        icon: 'book-open-page-variant-outline',
        tint: 'blue',
      },
      {
        routeName: 'About',
        title: 'About us',
        subtitle: 'Our story and impact',
        icon: 'pine-tree',
      },
    ],
    'Privacy and settings': [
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
        subtitle: 'Notifications, appearance, app icon',
        icon: 'cog-outline',
        tint: 'neutral',
      },
    ],
  };
}

export default function MoreScreen({ navigation }) {
  const user = useSessionUser();
  const totalsQuery = useReceiptTotals();
  useRefetchOnFocus(totalsQuery);
  const currentYear = Number(formatInstant(useNow(), 'yyyy'));
  const receiptCount = totalsQuery.data?.find(
    ({ taxYear }) => taxYear === currentYear,
  )?.receiptCount;
  const savedNewsletterCount = useSavedNewsletterCount();
  const sections = buildSections({ user, receiptCount, savedNewsletterCount });

  return (
    <Screen title="More">
      <ScreenScrollView>
        <IdentityCard>
          <ActivityStats receiptTotals={totalsQuery.data} />
        </IdentityCard>
        {Object.entries(sections).map(([title, rows]) => (
          <Fragment key={title}>
            <SectionTitle>{title}</SectionTitle>
            <RowGroup>
              {rows.map(({ routeName, ...row }) => (
                <ListRow key={routeName} {...row} onPress={() => navigation.navigate(routeName)} />
              ))}
            </RowGroup>
          </Fragment>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
