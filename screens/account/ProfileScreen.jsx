import { formatMembership } from '@respruce/rules';
import AccountSettingsSection from '../../components/account/AccountSettingsSection';
import BadgePhotoCard from '../../components/account/BadgePhotoCard';
import { Screen, ScreenScrollView, TwoColumns } from '../../components/common';
import { ListRow, RowGroup } from '../../components/ui';
import { useAccountRefresh } from '../../hooks/account/useAccountRefresh';
import { useSessionUser } from '../../hooks/useSession';
import { sizes } from '../../styles/theme';

export default function ProfileScreen({ navigation }) {
  const user = useSessionUser();
  const { refetch } = useAccountRefresh();
  if (!user) return null;

  const details = (
    <>
      <RowGroup>
        <ListRow
          icon="account-outline"
          tint="copper"
          title={user.displayName}
          subtitle="Ask our staff to change your name"
        />
        <ListRow
          icon="badge-account-horizontal-outline"
          title="My badge"
          subtitle={user.accountStatus === 'active' ? 'Active' : 'Inactive'}
          onPress={() => navigation.navigate('Badge', undefined, { pop: true })}
        />
      </RowGroup>
      <AccountSettingsSection />
    </>
  );

  return (
    <Screen title="My profile" subtitle={formatMembership(user)}>
      <ScreenScrollView maxWidth={sizes.wideContentWidth} onRefresh={refetch}>
        <TwoColumns primary={<BadgePhotoCard user={user} />} secondary={details} />
      </ScreenScrollView>
    </Screen>
  );
}
