import { useNavigation } from '@react-navigation/native';
import { formatMinutes } from '@respruce/rules';
import { useIsActiveStaff } from '../../hooks/useSession';
import { ListRow, RowGroup } from '../ui';

export default function VolunteerLinks({ allTimeMinutes }) {
  const { navigate } = useNavigation();
  const canScan = useIsActiveStaff();
  return (
    <RowGroup>
      <ListRow
        icon="badge-account-horizontal-outline"
        title="My badge"
        subtitle="Show it at the front desk"
        onPress={() => navigate('Badge')}
      />
      <ListRow
        icon="history"
        tint="blue"
        title="Shift history"
        subtitle={`${formatMinutes(allTimeMinutes)} all time`}
        onPress={() => navigate('ShiftHistory')}
      />
      <ListRow
        icon="laptop"
        tint="violet"
        title="Equipment requests"
        subtitle="For a school or nonprofit"
        onPress={() => navigate('EquipmentRequests')}
      />
      {canScan && (
        <ListRow
          icon="qrcode-scan"
          tint="copper"
          title="Scan badges"
          subtitle="Check who's at the door"
          onPress={() => navigate('Scan')}
        />
      )}
    </RowGroup>
  );
}
