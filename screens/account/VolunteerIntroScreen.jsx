import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import SignedOutNotice from '../../components/account/SignedOutNotice';
import { Screen, ScreenScrollView, TwoColumns } from '../../components/common';
import VolunteerIllustration from '../../components/illustrations/VolunteerIllustration';
import {
  Button,
  ButtonRow,
  Card,
  ListRow,
  RowGroup,
  SectionTitle,
  StatusPill,
  Text,
} from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import { useOrganization } from '../../hooks/useOrganization';
import { sizes, spacing } from '../../styles/theme';

const BENEFITS = [
  {
    icon: 'badge-account-horizontal-outline',
    tint: 'green',
    title: 'A badge on your phone',
    subtitle: 'Show it at the front desk',
  },
  {
    icon: 'clock-outline',
    tint: 'blue',
    title: 'Every hour counted',
    subtitle: 'With a letter for your school or employer',
  },
  {
    icon: 'laptop',
    tint: 'violet',
    title: 'Equipment for your cause',
    subtitle: 'Computers for a school or nonprofit',
  },
];

export default function VolunteerIntroScreen() {
  const navigation = useNavigation();
  const { data: organization, refetch } = useOrganization();
  const { screenHeight } = useLayout();

  const invitation = (
    <Card>
      <View style={styles.illustration}>
        <VolunteerIllustration size={Math.round(screenHeight / 5.5)} />
      </View>
      <Text role="heading" variant="title" align="center">
        Lend us a hand
      </Text>
      <Text color="secondaryText" align="center">
        Help turn donated computers into tools for Maine students. No experience needed.
      </Text>
      <ButtonRow>
        <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
        <Button variant="secondary" label="Apply" onPress={() => navigation.navigate('Apply')} />
      </ButtonRow>
    </Card>
  );
  const details = (
    <>
      <SectionTitle>What you get</SectionTitle>
      <RowGroup>
        {BENEFITS.map((benefit) => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </RowGroup>

      {organization && (
        <>
          <SectionTitle>Ways to help</SectionTitle>
          <Card style={styles.roles}>
            {organization.shiftRoles.map((role) => (
              <StatusPill key={role} label={role} hasDot={false} />
            ))}
          </Card>
        </>
      )}
    </>
  );

  return (
    <Screen title="Volunteer" subtitle="Give electronics a second life">
      <ScreenScrollView maxWidth={sizes.wideContentWidth} onRefresh={refetch}>
        <SignedOutNotice />
        <TwoColumns primary={invitation} secondary={details} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
  roles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
