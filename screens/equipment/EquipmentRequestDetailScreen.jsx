import { canChangeEquipmentStatus } from '@respruce/rules';
import { QueryContent, Screen, ScreenScrollView } from '../../components/common';
import CancelEquipmentRequestButton from '../../components/equipment/CancelEquipmentRequestButton';
import EquipmentRequestCard from '../../components/equipment/EquipmentRequestCard';
import EquipmentTimeline from '../../components/equipment/EquipmentTimeline';
import { Card, Notice, SectionTitle, Text } from '../../components/ui';
import { useEquipmentRequest } from '../../hooks/equipment/useEquipmentRequests';
import { useIsAccountActive } from '../../hooks/useSession';

export default function EquipmentRequestDetailScreen({ route }) {
  const query = useEquipmentRequest(route.params.id);
  const isAccountActive = useIsAccountActive();

  return (
    <Screen title="Equipment request">
      <QueryContent query={query}>
        {(equipmentRequest) => (
          <ScreenScrollView onRefresh={query.refetch}>
            <EquipmentRequestCard equipmentRequest={equipmentRequest} />
            {equipmentRequest.staffNote !== '' && (
              <Notice
                icon="message-text-outline"
                title="From our staff"
                message={equipmentRequest.staffNote}
              />
            )}
            <SectionTitle>Status</SectionTitle>
            <Card>
              <EquipmentTimeline equipmentRequest={equipmentRequest} />
            </Card>
            <SectionTitle>Purpose</SectionTitle>
            <Card>
              <Text selectable>{equipmentRequest.purpose}</Text>
            </Card>
            {isAccountActive && canChangeEquipmentStatus(equipmentRequest, 'cancelled') && (
              <CancelEquipmentRequestButton key={equipmentRequest.id} id={equipmentRequest.id} />
            )}
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
