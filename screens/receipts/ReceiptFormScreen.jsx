import { useState } from 'react';
import { QueryContent, Screen } from '../../components/common';
import ReceiptForm from '../../components/receipts/ReceiptForm';
import { useLocations } from '../../hooks/locations/useLocations';
import { usePendingReceipts } from '../../hooks/receipts/useReceipts';
import { useAcceptedCategories } from '../../hooks/useAcceptedCategories';

export default function ReceiptFormScreen({ route }) {
  const { locationId, refusedReceiptId } = route.params;
  const categoriesQuery = useAcceptedCategories();
  const { data: locations } = useLocations();
  const pendingReceipts = usePendingReceipts();
  // Read once, so that a refetch or a sync cannot take the subject away from a filled form.
  const [location] = useState(() => locations?.find(({ id }) => id === locationId));
  const [refusedReceipt] = useState(() =>
    pendingReceipts.find(({ request }) => request.id === refusedReceiptId),
  );

  return (
    <Screen title="Get a receipt" subtitle={location?.name ?? refusedReceipt.siteName}>
      <QueryContent query={categoriesQuery}>
        {(categories) => (
          <ReceiptForm
            location={location}
            refusedReceipt={refusedReceipt}
            categories={categories}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
