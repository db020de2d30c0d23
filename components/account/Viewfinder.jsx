import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppTheme, useStyles } from '../../hooks/useAppTheme';
import { useDevice } from '../../hooks/useDevice';
import { radii, spacing } from '../../styles/theme';
import { IconButton } from '../ui';

const CORNERS_PATH =
  'M20 34v-8q0-6 6-6h8M66 20h8q6 0 6 6v8M80 66v8q0 6-6 6h-8M34 80h-8q-6 0-6-6v-8';

/** The camera under a frame and a flashlight button. It runs only while the screen is focused. */
export default function Viewfinder({ onCodeDetected, onError }) {
  const { colors } = useAppTheme();
  const styles = useStyles(createStyles);
  const { ScannerView } = useDevice().scanner;
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.container}>
      {isFocused && (
        <ScannerView
          isTorchOn={isTorchOn}
          onCodeDetected={onCodeDetected}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View accessible role="img" aria-label="Camera viewfinder" style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="6 6 88 88">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.white}
            strokeWidth={1.2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <IconButton
        variant="header"
        icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
        label={isTorchOn ? 'Turn flashlight off' : 'Turn flashlight on'}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torchButton}
      />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  container: {
    flexGrow: 1,
    minHeight: 220,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.black,
  },
  torchButton: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    backgroundColor: colors.scrim,
  },
});
