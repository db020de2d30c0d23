import { useNavigation } from '@react-navigation/native';
import { useIsAccountActive } from '../../hooks/useSession';
import { Button, ListRow, RowGroup } from '../ui';

export default function HistoryLinks({ hasHours }) {
  const { navigate } = useNavigation();
  const isAccountActive = useIsAccountActive();
  return (
    <>
      {hasHours && (
        <Button
          variant="secondary"
          icon="file-certificate-outline"
          label="Get an hours letter"
          onPress={() => navigate('HoursLetter')}
        />
      )}
      <RowGroup>
        {isAccountActive && (
          <ListRow
            icon="clock-plus-outline"
            tint="copper"
            title="Add a missed shift"
            subtitle="For a day you didn't clock in"
            onPress={() => navigate('CorrectionRequest')}
          />
        )}
        <ListRow
          icon="clock-edit-outline"
          tint="violet"
          title="Correction requests"
          subtitle="See what our staff decided"
          onPress={() => navigate('Corrections')}
        />
      </RowGroup>
    </>
  );
}
