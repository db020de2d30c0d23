import { Screen, ScreenScrollView, StateMessage, TwoColumns } from '../../components/common';
import ShieldIllustration from '../../components/illustrations/ShieldIllustration';
import { ListRow, Notice, RowGroup, SectionTitle } from '../../components/ui';
import { sizes } from '../../styles/theme';

const PROCESS_STEPS = [
  {
    icon: 'lock-outline',
    title: 'Locked up',
    subtitle:
      'Devices stay in locked storage until a trained technician takes them. Nobody opens your files.',
  },
  {
    icon: 'eraser',
    title: 'Wiped',
    subtitle:
      'Every working drive, phone and tablet is erased following NIST SP 800-88, the federal guide to sanitizing media.',
  },
  {
    icon: 'check-decagram-outline',
    title: 'Verified',
    subtitle:
      'We read the drive back to confirm that nothing is left, before any new software goes on.',
  },
  {
    icon: 'hammer',
    title: 'Or destroyed',
    subtitle:
      "A drive that can't be wiped, or fails the check, is physically destroyed and recycled as scrap.",
  },
];

const DONOR_TIPS = [
  {
    icon: 'cloud-upload-outline',
    title: 'Back up what you want to keep',
    subtitle: "Once a device is wiped, we can't get anything back.",
  },
  {
    icon: 'logout',
    title: 'Sign out of your accounts',
    subtitle: 'Remove your Apple or Google account, so that the next owner can use the device.',
  },
  {
    icon: 'sim-outline',
    title: 'Take out SIM and memory cards',
    subtitle: 'Check disc drives and printer trays too.',
  },
];

export default function DataSecurityScreen({ navigation }) {
  const processSection = (
    <>
      <SectionTitle>What we do</SectionTitle>
      <RowGroup>
        {PROCESS_STEPS.map((step) => (
          <ListRow key={step.title} {...step} />
        ))}
      </RowGroup>
    </>
  );
  const tipsSection = (
    <>
      <SectionTitle>Before you donate</SectionTitle>
      <RowGroup>
        {DONOR_TIPS.map((tip) => (
          <ListRow key={tip.title} tint="blue" {...tip} />
        ))}
      </RowGroup>
      <Notice
        tint="copper"
        icon="certificate-outline"
        title="Need proof for an auditor?"
        message="Ask for a data destruction certificate with your pickup. It lists each drive by serial number."
        action={{
          label: 'Request a pickup',
          onPress: () => navigation.navigate('PickupRequest'),
        }}
      />
    </>
  );

  return (
    <Screen title="Data security" subtitle="Every drive is wiped or destroyed">
      <ScreenScrollView maxWidth={sizes.wideContentWidth}>
        <StateMessage
          illustration={<ShieldIllustration size={160} />}
          title="Your data stops with us"
          message="You don't have to erase anything first, even if the device won't turn on."
        />
        <TwoColumns primary={processSection} secondary={tipsSection} />
      </ScreenScrollView>
    </Screen>
  );
}
