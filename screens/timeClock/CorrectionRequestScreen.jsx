import { QueryContent, Screen } from '../../components/common';
import CorrectionForm from '../../components/corrections/CorrectionForm';
import { useRecordedShift } from '../../hooks/timeClock/useCorrections';
import { useOrganization } from '../../hooks/useOrganization';

/** `shiftId` names a recorded shift or a refused one. Without it, the form is for a missed shift. */
export default function CorrectionRequestScreen({ route }) {
  const shiftId = route.params?.shiftId;
  const shiftQuery = useRecordedShift(shiftId);
  const organizationQuery = useOrganization();
  const shiftRoles = organizationQuery.data?.shiftRoles;

  return (
    <Screen
      title={shiftId ? 'Request a correction' : 'Add a missed shift'}
      subtitle="Our staff review each request"
    >
      <QueryContent query={shiftRoles ? shiftQuery : organizationQuery}>
        {(recordedShift) => (
          <CorrectionForm shiftId={shiftId} recordedShift={recordedShift} shiftRoles={shiftRoles} />
        )}
      </QueryContent>
    </Screen>
  );
}
