import { useMutation } from '@tanstack/react-query';
import { showToast } from '../stores/toastStore';
import { getErrorMessage } from '../utils/errorMessages';
import { useDevice } from './useDevice';

/** Returns a mutation that gets a download link from `createLink` and opens the share sheet. */
export function useSharePdf(createLink, messagesByCode) {
  const { sharing } = useDevice();
  return useMutation({
    mutationFn: async (variables) => sharing.sharePdf(await createLink(variables)),
    onError: (error) => showToast(getErrorMessage(error, messagesByCode)),
  });
}
