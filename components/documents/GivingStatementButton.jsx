import { useSharePdf } from '../../hooks/useSharePdf';
import { createGivingStatement } from '../../services/api/documents';
import { Button } from '../ui';

export default function GivingStatementButton({ taxYear }) {
  const { mutate: shareStatement, isPending } = useSharePdf(createGivingStatement, {
    no_eligible_receipts: `You have no valid receipts from ${taxYear}.`,
  });
  return (
    <Button
      isCompact
      variant="secondary"
      icon="file-document-outline"
      label="Statement"
      aria-label={`Get ${taxYear} giving statement`}
      isBusy={isPending}
      onPress={() => shareStatement(taxYear)}
    />
  );
}
