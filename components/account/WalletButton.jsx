import { useMutation } from '@tanstack/react-query';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { createWalletPassLink } from '../../services/api/badges';
import { getErrorMessage } from '../../utils/errorMessages';
import { Button, Notice } from '../ui';

export default function WalletButton() {
  const openUrl = useOpenUrl();
  const { error, isPending, mutate } = useMutation({
    mutationFn: createWalletPassLink,
    onSuccess: ({ url }) => openUrl(url),
  });

  if (error?.code === 'wallet_unavailable') {
    return (
      <Notice
        title="Wallet passes are not available"
        message="Show this screen at the warehouse instead."
      />
    );
  }
  return (
    <>
      {error && <Notice tint="error" message={getErrorMessage(error)} />}
      <Button
        variant="contrast"
        icon="wallet-outline"
        label="Add to wallet"
        isBusy={isPending}
        onPress={mutate}
      />
    </>
  );
}
