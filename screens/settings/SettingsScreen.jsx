import { StyleSheet, View } from 'react-native';
import AccountSettingsSection from '../../components/account/AccountSettingsSection';
import { Logo, Screen, ScreenScrollView, TwoColumns } from '../../components/common';
import AppearancePicker from '../../components/settings/AppearancePicker';
import AppIconImage from '../../components/settings/AppIconImage';
import NotificationSettings from '../../components/settings/NotificationSettings';
import { ListRow, RowGroup, SectionTitle, Text } from '../../components/ui';
import { APP_VERSION } from '../../config/buildConfig';
import { useCurrentAppIcon } from '../../hooks/settings/useAppIcon';
import { sizes, spacing } from '../../styles/theme';

export default function SettingsScreen({ navigation }) {
  const currentIcon = useCurrentAppIcon();

  const preferences = (
    <>
      <SectionTitle>Notifications</SectionTitle>
      <NotificationSettings />

      <SectionTitle>Appearance</SectionTitle>
      <RowGroup>
        <AppearancePicker />
        <ListRow
          leading={<AppIconImage iconId={currentIcon.id} size={40} />}
          title="App icon"
          subtitle={currentIcon.label}
          onPress={() => navigation.navigate('AppIcon')}
        />
      </RowGroup>
    </>
  );
  const dataAndAccount = (
    <>
      <SectionTitle>Your data</SectionTitle>
      <RowGroup>
        <ListRow
          icon="shield-key-outline"
          tint="copper"
          title="Permissions"
          subtitle="Location, notifications, camera"
          onPress={() => navigation.navigate('Permissions')}
        />
        <ListRow
          icon="shield-account-outline"
          tint="violet"
          title="Privacy and credits"
          subtitle="What we keep, and our sources"
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>

      <AccountSettingsSection />
    </>
  );

  return (
    <Screen title="Settings">
      <ScreenScrollView maxWidth={sizes.wideContentWidth}>
        <TwoColumns primary={preferences} secondary={dataAndAccount} />
        <View style={styles.footer}>
          <Logo size={28} />
          <Text variant="caption" color="secondaryText">
            Respruce · Version {APP_VERSION}
          </Text>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.lg },
});
