import { EmptyState, QueryContent, Screen, ScreenList } from '../../components/common';
import EquipmentRequestSummary from '../../components/equipment/EquipmentRequestSummary';
import { Button, Card, Notice } from '../../components/ui';
import { useEquipmentRequests } from '../../hooks/equipment/useEquipmentRequests';
import { useSessionUser } from '../../hooks/useSession';
import { getErrorMessage } from '../../utils/errorMessages';

export default function EquipmentRequestsScreen({ navigation }) {
  const query = useEquipmentRequests();
  const isActive = useSessionUser()?.accountStatus === 'active';
  const newRequestAction = {
    label: 'New request',
    icon: 'plus',
    onPress: () => navigation.navigate('NewEquipmentRequest'),
  };

  function renderHeader(equipmentRequests) {
    if (!isActive) {
      return <Notice tint="warning" message={getErrorMessage({ code: 'account_closed' })} />;
    }
    return equipmentRequests.length > 0 ? <Button {...newRequestAction} /> : null;
  }

  function renderRequest({ item }) {
    return (
      <Card onPress={() => navigation.navigate('EquipmentRequestDetail', { id: item.id })}>
        <EquipmentRequestSummary equipmentRequest={item} />
      </Card>
    );
  }

  return (
    <Screen title="Equipment requests" subtitle="Refurbished tech for your cause">
      <QueryContent query={query}>
        {(equipmentRequests) => (
          <ScreenList
            query={query}
            renderItem={renderRequest}
            ListHeaderComponent={renderHeader(equipmentRequests)}
            ListEmptyComponent={
              <EmptyState
                message="Ask us for refurbished computers and more for a school or nonprofit."
                action={isActive ? newRequestAction : undefined}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
