import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useStore } from 'zustand';
import { darkTheme } from '../styles/theme';
import { createFakePermission } from './fakePermission';

const REPORT_INTERVAL_MS = 200;

/**
 * Like a camera, reports `deviceState.codeInView` again and again until it is cleared. With
 * `deviceState.isCameraUnavailable`, the view fails to start.
 */
export function createFakeScanner(deviceState) {
  function ScannerView({ isTorchOn, onCodeDetected, onError, style }) {
    const { codeInView, isCameraUnavailable } = useStore(deviceState);
    const reportCode = useEffectEvent((code) => onCodeDetected(code));
    const reportError = useEffectEvent(() => onError({ message: 'the camera is unavailable' }));

    useEffect(() => {
      if (!codeInView) return undefined;
      const timer = setInterval(() => reportCode(codeInView), REPORT_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [codeInView]);

    useEffect(() => {
      if (isCameraUnavailable) reportError();
    }, [isCameraUnavailable]);

    return (
      <View style={[styles.view, isTorchOn && styles.litView, style]}>
        {Boolean(codeInView) && <QRCode value={codeInView} size={130} quietZone={12} />}
      </View>
    );
  }

  return { ...createFakePermission(deviceState, 'cameraPermission'), ScannerView };
}

const styles = StyleSheet.create({
  view: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: darkTheme.colors.border,
  },
  litView: { backgroundColor: darkTheme.colors.outline },
});
