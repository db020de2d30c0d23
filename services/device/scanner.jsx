import { Camera, CameraView } from 'expo-camera';
import { toPermissionStatus } from './permissionStatus';

const BARCODE_SETTINGS = { barcodeTypes: ['qr'] };

/** Calls `onCodeDetected(text)` repeatedly while a QR code is in view. It takes no children. */
function ScannerView({ isTorchOn, onCodeDetected, onError, style }) {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onCodeDetected(data)}
      onMountError={onError}
      style={style}
    />
  );
}

export const scanner = {
  getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  ScannerView,
};
