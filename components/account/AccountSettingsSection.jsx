import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSessionUser } from '../../hooks/useSession';
import { ListRow, RowGroup, SectionTitle } from '../ui';
import DeleteAccountDialog from './DeleteAccountDialog';
import SignOutDialog from './SignOutDialog';

function AccountRows({ user }) {
  const navigation = useNavigation();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <>
      <SectionTitle>Account</SectionTitle>
      <RowGroup>
        <ListRow
          icon="lock-outline"
          tint="blue"
          title={user.hasPassword ? 'Change password' : 'Set a password'}
          subtitle="An e-mail code always works too"
          onPress={() => navigation.navigate('Password')}
        />
        <ListRow
          icon="logout"
          tint="neutral"
          title="Sign out"
          subtitle={user.email}
          onPress={() => setOpenDialog('signOut')}
        />
        <ListRow
          icon="trash-can-outline"
          tint="error"
          title="Delete account"
          subtitle="Remove your profile and badge"
          onPress={() => setOpenDialog('delete')}
        />
      </RowGroup>
      {openDialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {openDialog === 'delete' && <DeleteAccountDialog onClose={closeDialog} />}
    </>
  );
}

/** The password, sign-out and deletion rows, under their own title. A guest gets nothing. */
export default function AccountSettingsSection() {
  const user = useSessionUser();
  return user ? <AccountRows user={user} /> : null;
}
