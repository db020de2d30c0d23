import { formatMembership } from '@respruce/rules';
import AccountSettingsSection from '../../components/account/AccountSettingsSection';
import BadgePhotoCard from '../../components/account/BadgePhotoCard';
import { Screen, ScreenScrollView } from '../../components/common';
import { ListRow, RowGroup } from '../../components/ui';
import { useAccountRefresh } from '../../hooks/account/useAccountRefresh';
import { useSessionUser } from '../../hooks/useSession';

export default function ProfileScreen({ navigation }) {
  const user = useSessionUser();
  const { refetch } = useAccountRefresh();
  if (!user) return null;

  return (
    <Screen title="My profile" subtitle={formatMembership(user)}>
      <ScreenScrollView onRefresh={refetch}>
        <BadgePhotoCard user={user} />
        <RowGroup>
          <ListRow
            icon="account-outline"
            tint="copper"
            title={user.displayName}
            subtitle="It's on your badge and letters, so ask our staff to change it"
          />
          <ListRow
            icon="badge-account-horizontal-outline"
            title="My badge"
            subtitle={user.accountStatus === 'active' ? 'Active' : 'Inactive'}
            onPress={() => navigation.navigate('Badge', undefined, { pop: true })}
          />
        </RowGroup>
        <AccountSettingsSection />
      </ScreenScrollView>
    </Screen>
  );
}
