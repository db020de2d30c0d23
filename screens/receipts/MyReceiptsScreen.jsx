import {
  EmptyState,
  ErrorState,
  ListSkeleton,
  QueryContent,
  Screen,
  ScreenList,
  ScreenScrollView,
} from '../../components/common';
import PendingReceiptList from '../../components/receipts/PendingReceiptList';
import ReceiptRow from '../../components/receipts/ReceiptRow';
import TaxYearHeader from '../../components/receipts/TaxYearHeader';
import {
  usePendingReceipts,
  useReceipts,
  useReceiptTotals,
} from '../../hooks/receipts/useReceipts';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { navigateToTab } from '../../utils/navigateToTab';
import { describeReceiptStatus } from '../../utils/receiptStatus';

function getTaxYear(receipt) {
  return Number(receipt.donationDate.slice(0, 4));
}

export default function MyReceiptsScreen({ navigation }) {
  const query = useReceipts();
  const totalsQuery = useReceiptTotals();
  const pendingReceipts = usePendingReceipts();
  useRefetchOnFocus(query);
  useRefetchOnFocus(totalsQuery);

  const totals = totalsQuery.data ?? [];
  const pendingList =
    pendingReceipts.length > 0 ? <PendingReceiptList pendingReceipts={pendingReceipts} /> : null;
  const emptyState = (
    <EmptyState
      message="When you drop something off, tap Get receipt at the site. Your receipts stay here for tax time."
      action={{
        label: 'Find a site',
        icon: 'map-marker-outline',
        onPress: () => navigateToTab(navigation, 'DropOff'),
      }}
    />
  );

  function renderReceipt({ item, index }) {
    const taxYear = getTaxYear(item);
    const startsTaxYear = index === 0 || getTaxYear(query.data[index - 1]) !== taxYear;
    return (
      <>
        {startsTaxYear && (
          <TaxYearHeader
            taxYear={taxYear}
            total={totals.find((total) => total.taxYear === taxYear)}
          />
        )}
        <ReceiptRow {...item} status={describeReceiptStatus(item)} />
      </>
    );
  }

  return (
    <Screen title="My receipts" subtitle="Your donations, by tax year">
      {pendingList && !query.data ? (
        <ScreenScrollView>
          {pendingList}
          {query.error ? (
            <ErrorState error={query.error} onRetry={query.refetch} />
          ) : (
            <ListSkeleton />
          )}
        </ScreenScrollView>
      ) : (
        <QueryContent query={query}>
          {() => (
            <ScreenList
              query={query}
              renderItem={renderReceipt}
              ListHeaderComponent={pendingList}
              ListEmptyComponent={pendingList ? null : emptyState}
            />
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
