import { ScrollView } from 'react-native';
import { StateMessage } from '../../components/common';
import FogIllustration from '../../components/illustrations/FogIllustration';
import { useStyles } from '../../hooks/useAppTheme';

export default function CrashScreen({ onRestart }) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StateMessage
        illustration={<FogIllustration />}
        title="Something went wrong"
        message="Respruce hit a snag. Your receipts and hours are safe."
        action={{ label: 'Start again', icon: 'refresh', onPress: onRestart }}
      />
    </ScrollView>
  );
}

const createStyles = ({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
});
