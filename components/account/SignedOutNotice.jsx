import { useSessionStore } from '../../stores/sessionStore';
import { Notice } from '../ui';

/** Explains a sign-out that the user did not ask for, until the next sign-in. */
export default function SignedOutNotice() {
  const isExpired = useSessionStore((state) => state.signOutReason === 'expired');
  if (!isExpired) return null;
  return (
    <Notice
      tint="warning"
      title="You were signed out"
      message="Your session expired or was ended from another device. Any unsent clock times will go out when you sign in again."
    />
  );
}
