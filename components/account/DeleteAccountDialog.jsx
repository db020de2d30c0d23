import { useMutation } from '@tanstack/react-query';
import { deleteSignedInAccount } from '../../services/deleteAccount';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessages';
import { ConfirmDialog, Notice } from '../ui';

const ERROR_MESSAGES = {
  last_staff_account:
    'Yours is the only staff account. Make someone else staff on the admin site first.',
};

export default function DeleteAccountDialog({ onClose }) {
  const mutation = useMutation({
    mutationFn: deleteSignedInAccount,
    onSuccess: () => showToast('Your account has been deleted.'),
  });

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title="Delete your account?"
      message="This removes your profile, photo, badge, notifications, preferences and requests, and clocks you out if you're on a shift. It can't be undone."
      cancelLabel="Keep account"
      confirmLabel="Delete"
      isBusy={mutation.isPending}
      onConfirm={mutation.mutate}
      onCancel={onClose}
    >
      <Notice
        title="What we keep"
        message="The organization keeps your shift history under your name, without locations, and its log of staff decisions. Receipts already issued stay as tax records, and your letters, statements and certificates can still be verified."
      />
      {mutation.isError && (
        <Notice tint="error" message={getErrorMessage(mutation.error, ERROR_MESSAGES)} />
      )}
    </ConfirmDialog>
  );
}
