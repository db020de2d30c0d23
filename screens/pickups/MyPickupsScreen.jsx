import { EmptyState, QueryContent, Screen, ScreenList } from '../../components/common';
import PickupCard from '../../components/pickups/PickupCard';
import { IconButton, Notice } from '../../components/ui';
import { usePickups } from '../../hooks/pickups/usePickups';
import { hasDraftContent, usePickupDraftStore } from '../../stores/pickupDraftStore';

export default function MyPickupsScreen({ navigation }) {
  const query = usePickups();
  const hasDraft = usePickupDraftStore(hasDraftContent);
  const openRequestForm = () => navigation.navigate('PickupRequest', undefined, { pop: true });

  const draftNotice = (
    <Notice
      icon="pencil-outline"
      message="You have a request that isn't sent yet."
      action={{ label: 'Finish it', onPress: openRequestForm }}
    />
  );
  const emptyState = (
    <EmptyState
      message="Too much to carry? Send us a few photos and we'll come to you."
      action={{ label: 'Request a pickup', icon: 'truck-outline', onPress: openRequestForm }}
    />
  );

  return (
    <Screen
      title="My pickups"
      subtitle="Follow your requests"
      headerAction={
        <IconButton
          variant="header"
          icon="plus"
          label="New pickup request"
          onPress={openRequestForm}
        />
      }
    >
      <QueryContent query={query}>
        {() => (
          <ScreenList
            query={query}
            renderItem={({ item }) => (
              <PickupCard
                pickup={item}
                onPress={() => navigation.navigate('PickupDetail', { id: item.id })}
              />
            )}
            ListHeaderComponent={hasDraft ? draftNotice : null}
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
