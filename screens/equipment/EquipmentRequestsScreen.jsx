import { EmptyState, QueryContent, Screen, ScreenList } from '../../components/common';
import EquipmentRequestCard from '../../components/equipment/EquipmentRequestCard';
import { IconButton, Notice } from '../../components/ui';
import { useEquipmentRequests } from '../../hooks/equipment/useEquipmentRequests';
import { useIsAccountActive } from '../../hooks/useSession';
import { getErrorMessage } from '../../utils/errorMessages';

export default function EquipmentRequestsScreen({ navigation }) {
  const query = useEquipmentRequests();
  const isAccountActive = useIsAccountActive();
  const newRequestAction = {
    label: 'New request',
    icon: 'plus',
    onPress: () => navigation.navigate('NewEquipmentRequest'),
  };

  const closedNotice = (
    <Notice tint="warning" message={getErrorMessage({ code: 'account_closed' })} />
  );

  function renderRequest({ item }) {
    return (
      <EquipmentRequestCard
        equipmentRequest={item}
        onPress={() => navigation.navigate('EquipmentRequestDetail', { id: item.id })}
      />
    );
  }

  return (
    <Screen
      title="Equipment requests"
      subtitle="For a school or nonprofit"
      headerAction={isAccountActive && <IconButton variant="header" {...newRequestAction} />}
    >
      <QueryContent query={query}>
        {() => (
          <ScreenList
            query={query}
            renderItem={renderRequest}
            ListHeaderComponent={isAccountActive ? null : closedNotice}
            ListEmptyComponent={
              <EmptyState
                message="Ask us for refurbished computers and more for a school or nonprofit."
                action={isAccountActive ? newRequestAction : undefined}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
