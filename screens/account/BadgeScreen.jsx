import BadgeCard from '../../components/account/BadgeCard';
import WalletButton from '../../components/account/WalletButton';
import { OfflineBanner, Screen, ScreenScrollView } from '../../components/common';
import { Button } from '../../components/ui';
import { useAccountRefresh } from '../../hooks/account/useAccountRefresh';
import { useSessionUser } from '../../hooks/useSession';

const BADGE_MAX_WIDTH = 420;

export default function BadgeScreen({ navigation }) {
  const user = useSessionUser();
  const refresh = useAccountRefresh();
  if (!user) return null;

  return (
    <Screen title="My badge">
      <ScreenScrollView maxWidth={BADGE_MAX_WIDTH} onRefresh={refresh.refetch}>
        {refresh.isRefetchError && <OfflineBanner query={refresh} />}
        <BadgeCard user={user} />
        {user.accountStatus === 'active' ? (
          <>
            <WalletButton />
            <Button
              isCompact
              variant="text"
              icon="camera-outline"
              label={user.photoUrl ? 'Change photo' : 'Add a photo'}
              onPress={() => navigation.navigate('Profile', undefined, { pop: true })}
            />
          </>
        ) : (
          <Button
            variant="secondary"
            label="Contact us"
            onPress={() => navigation.navigate('About')}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
