import { DOCUMENT_TITLES, formatCount, formatLocalDate } from '@respruce/rules';
import { StyleSheet } from 'react-native';
import { usePickupCertificate } from '../../hooks/documents/usePickupCertificate';
import { useSharePdf } from '../../hooks/useSharePdf';
import { createCertificatePdfLink } from '../../services/api/documents';
import { spacing } from '../../styles/theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { ListSkeleton } from '../common';
import { Button, Card, ListRow } from '../ui';

function describeCertificate({ status, number, issueDate, driveCount }) {
  if (status === 'pending') {
    return 'Requested. It will be here once every drive is wiped or destroyed.';
  }
  return `${number} · ${formatCount(driveCount, 'drive')} · ${formatLocalDate(issueDate, 'MMM d, yyyy')}`;
}

/** The state of a pickup's certificate. Renders nothing if none is due or issued. */
export default function PickupCertificate({ pickupId }) {
  const { data: certificate, error, isPending, refetch } = usePickupCertificate(pickupId);
  const sharing = useSharePdf(createCertificatePdfLink);

  if (isPending) return <ListSkeleton rowCount={1} />;
  if (certificate?.status === 'none') return null;

  const isIssued = certificate?.status === 'issued';
  const buttonProps = { isCompact: true, variant: 'secondary', style: styles.button };
  return (
    <Card style={styles.card}>
      <ListRow
        icon={isIssued ? 'shield-check-outline' : 'shield-lock-outline'}
        tint={isIssued ? 'green' : 'copper'}
        title={DOCUMENT_TITLES.destruction_certificate}
        subtitle={certificate ? describeCertificate(certificate) : getErrorMessage(error)}
      />
      {!certificate && (
        <Button {...buttonProps} icon="refresh" label="Check again" onPress={refetch} />
      )}
      {isIssued && (
        <Button
          {...buttonProps}
          icon="tray-arrow-down"
          label="Get certificate"
          isBusy={sharing.isPending}
          onPress={() => sharing.mutate(pickupId, { onError: () => refetch() })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  button: { marginBottom: spacing.md },
});
