import { useNavigation } from '@react-navigation/native';
import { formatMembership } from '@respruce/rules';
import { StyleSheet, View } from 'react-native';
import { useSessionUser } from '../../hooks/useSession';
import { radii, spacing } from '../../styles/theme';
import { Button, ButtonRow, Card, Icon, IconTile, SpringPressable, Text } from '../ui';
import Avatar from './Avatar';

const AVATAR_SIZE = 56;

function IdentityText({ title, subtitle }) {
  return (
    <View style={styles.text}>
      <Text variant="heading">{title}</Text>
      <Text variant="caption" color="secondaryText">
        {subtitle}
      </Text>
    </View>
  );
}

/** Shows who is signed in, with `children` below. A guest gets a sign-in prompt instead. */
export default function IdentityCard({ children }) {
  const navigation = useNavigation();
  const user = useSessionUser();

  if (!user) {
    return (
      <Card>
        <View style={styles.row}>
          <IconTile icon="account-outline" tint="copper" size={AVATAR_SIZE} />
          <IdentityText
            title="Volunteer or member?"
            subtitle="Sign in for your badge and hours. Donating needs no account."
          />
        </View>
        <ButtonRow>
          <Button isCompact label="Sign in" onPress={() => navigation.navigate('SignIn')} />
          <Button
            isCompact
            variant="secondary"
            label="Apply"
            onPress={() => navigation.navigate('Apply')}
          />
        </ButtonRow>
      </Card>
    );
  }

  const subtitle = user.accountStatus === 'active' ? formatMembership(user) : 'Inactive account';
  return (
    <Card>
      <SpringPressable
        aria-label={`${user.displayName}, ${subtitle}`}
        accessibilityHint="Opens your profile"
        onPress={() => navigation.navigate('Profile')}
        style={styles.row}
      >
        <Avatar user={user} size={AVATAR_SIZE} borderRadius={radii.input} />
        <IdentityText title={user.displayName} subtitle={subtitle} />
        <Icon name="chevron-right" size={22} color="secondaryText" />
      </SpringPressable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 1 },
});
