import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../../hooks/useDevice';
import { signOut } from '../../services/signOut';
import { showToast } from '../../stores/toastStore';
import { ConfirmDialog, Notice } from '../ui';

export default function SignOutDialog({ onClose }) {
  const { secureStore } = useDevice();
  const mutation = useMutation({
    mutationFn: () => signOut(secureStore),
    onSuccess: () => showToast("You're signed out."),
  });

  return (
    <ConfirmDialog
      isVisible
      title="Sign out?"
      message="Your badge, hours and drafts will be removed from this device. Clock times and receipts that haven't been sent yet will go out the next time you sign in here."
      confirmLabel="Yes, sign out"
      isBusy={mutation.isPending}
      onConfirm={mutation.mutate}
      onCancel={onClose}
    >
      {mutation.isError && <Notice tint="error" message="We couldn't sign you out. Try again." />}
    </ConfirmDialog>
  );
}
