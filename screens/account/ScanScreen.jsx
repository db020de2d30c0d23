import { useState } from 'react';
import { StyleSheet } from 'react-native';
import ScanResult from '../../components/account/ScanResult';
import Viewfinder from '../../components/account/Viewfinder';
import { Screen, ScreenScrollView, StateMessage } from '../../components/common';
import BadgeIllustration from '../../components/illustrations/BadgeIllustration';
import { Skeleton } from '../../components/ui';
import { useBadgeScanner } from '../../hooks/account/useBadgeScanner';
import { usePermission } from '../../hooks/usePermission';
import { useIsActiveStaff } from '../../hooks/useSession';
import { radii } from '../../styles/theme';

function ScanMessage(messageProps) {
  return <StateMessage illustration={<BadgeIllustration size={180} />} {...messageProps} />;
}

function Scanner() {
  const { status, requestPermission, openSettings } = usePermission('scanner');
  const { scan, handleCodeDetected, retryScan } = useBadgeScanner();
  const [hasCameraError, setHasCameraError] = useState(false);

  if (!status) return <Skeleton borderRadius={radii.card} style={styles.skeleton} />;
  if (status === 'undetermined') {
    return (
      <ScanMessage
        title="Scan with your camera"
        message="We use the camera to read the QR code on a badge. Nothing is recorded."
        action={{ label: 'Allow camera', icon: 'camera-outline', onPress: requestPermission }}
      />
    );
  }
  if (status === 'denied') {
    return (
      <ScanMessage
        title="Camera is off"
        message="We need the camera to read a badge. Turn it on for Respruce in your settings."
        action={{ label: 'Open system settings', onPress: openSettings }}
      />
    );
  }
  if (hasCameraError) {
    return (
      <ScanMessage
        title="The camera didn't start"
        message="Another app may be using it. Close that app and try again."
        action={{ label: 'Retry', icon: 'refresh', onPress: () => setHasCameraError(false) }}
      />
    );
  }
  return (
    <>
      <Viewfinder onCodeDetected={handleCodeDetected} onError={() => setHasCameraError(true)} />
      <ScanResult scan={scan} onRetry={retryScan} />
    </>
  );
}

export default function ScanScreen({ navigation }) {
  const canScan = useIsActiveStaff();
  return (
    <Screen title="Scan a badge">
      <ScreenScrollView>
        {canScan ? (
          <Scanner />
        ) : (
          <ScanMessage
            title="For staff only"
            message="Our staff check badges at the warehouse door."
            action={{ label: 'Show my badge', onPress: () => navigation.replace('Badge') }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1 },
});
