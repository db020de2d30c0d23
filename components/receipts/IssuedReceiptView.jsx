import { useNavigation } from '@react-navigation/native';
import { TAX_STATEMENTS } from '@respruce/rules';
import {
  useReceipt,
  useRetryReceiptEmail,
  useShareReceipt,
} from '../../hooks/receipts/useReceipts';
import { navigateToTab } from '../../utils/navigateToTab';
import { describeReceiptStatus } from '../../utils/receiptStatus';
import { QueryContent, Screen, ScreenScrollView } from '../common';
import { Button, ButtonRow, Text } from '../ui';
import ReceiptStatusHeader from './ReceiptStatusHeader';
import ReceiptSummary from './ReceiptSummary';

function buildSmallPrint({ legalName, address, ein }) {
  return `${TAX_STATEMENTS.join(' ')}\n\n${legalName} · EIN ${ein}\n${address}`;
}

export default function IssuedReceiptView({ id, isNew }) {
  const navigation = useNavigation();
  const query = useReceipt(id);
  const retry = useRetryReceiptEmail();
  const share = useShareReceipt();

  return (
    <Screen title="Receipt" subtitle={query.data?.number}>
      <QueryContent query={query}>
        {(receipt) => {
          const canRetry = receipt.emailStatus === 'failed' && !receipt.isVoid;
          return (
            <ScreenScrollView onRefresh={query.refetch}>
              <ReceiptStatusHeader
                status={describeReceiptStatus(receipt)}
                hasSuccessMark={isNew && receipt.emailStatus === 'sent'}
              />
              <ButtonRow>
                <Button
                  variant="secondary"
                  icon="export-variant"
                  label="Share PDF"
                  isBusy={share.isPending}
                  onPress={() => share.mutate(id)}
                />
                {canRetry && (
                  <Button
                    icon="refresh"
                    label="Retry"
                    isBusy={retry.isPending}
                    onPress={() => retry.mutate(id)}
                  />
                )}
                {isNew && !canRetry && (
                  <Button label="Done" onPress={() => navigateToTab(navigation, 'Home')} />
                )}
              </ButtonRow>
              <ReceiptSummary {...receipt} />
              <Text variant="caption" color="secondaryText">
                {buildSmallPrint(receipt.issuer)}
              </Text>
            </ScreenScrollView>
          );
        }}
      </QueryContent>
    </Screen>
  );
}
