import { EmptyState, QueryContent, Screen, ScreenList } from '../../components/common';
import CorrectionCard from '../../components/corrections/CorrectionCard';
import VolunteerIllustration from '../../components/illustrations/VolunteerIllustration';
import { IconButton } from '../../components/ui';
import { useCorrections } from '../../hooks/timeClock/useCorrections';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useIsAccountActive } from '../../hooks/useSession';

export default function CorrectionsScreen({ navigation }) {
  const query = useCorrections();
  const isAccountActive = useIsAccountActive();
  const addAction = {
    icon: 'plus',
    label: 'Add a missed shift',
    onPress: () => navigation.navigate('CorrectionRequest'),
  };
  useRefetchOnFocus(query);

  return (
    <Screen
      title="Corrections"
      subtitle="Changes you asked for"
      headerAction={isAccountActive && <IconButton variant="header" {...addAction} />}
    >
      <QueryContent query={query}>
        {() => (
          <ScreenList
            query={query}
            renderItem={({ item }) => <CorrectionCard correction={item} />}
            ListEmptyComponent={
              <EmptyState
                illustration={<VolunteerIllustration size={180} />}
                message="If a shift is wrong or missing, our staff can fix it."
                action={isAccountActive && addAction}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
