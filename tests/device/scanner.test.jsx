import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { scanner } from '../../services/device/scanner';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

function renderCamera(props) {
  render(<scanner.ScannerView {...props} />);
  return screen.UNSAFE_getByType(CameraView);
}

describe('the scanner adapter', () => {
  it.each([
    ['getPermission', 'getCameraPermissionsAsync'],
    ['requestPermission', 'requestCameraPermissionsAsync'],
  ])('resolves %s to the status from %s', async (adapterMethod, libraryMethod) => {
    Camera[libraryMethod].mockResolvedValueOnce({ status: 'denied', granted: false });

    expect(await scanner[adapterMethod]()).toBe('denied');
  });

  it('reports an expired one-time permission as undetermined', async () => {
    Camera.getCameraPermissionsAsync.mockResolvedValueOnce({ status: 'denied', canAskAgain: true });

    expect(await scanner.getPermission()).toBe('undetermined');
  });

  it('looks for QR codes only, with the back camera and the requested torch', () => {
    expect(renderCamera({ isTorchOn: true }).props).toMatchObject({
      facing: 'back',
      enableTorch: true,
      barcodeScannerSettings: { barcodeTypes: ['qr'] },
    });
  });

  it('reports the text of a scanned code', () => {
    const onCodeDetected = jest.fn();

    fireEvent(renderCamera({ onCodeDetected }), 'barcodeScanned', { type: 'qr', data: 'abc123' });

    expect(onCodeDetected).toHaveBeenCalledWith('abc123');
  });

  it('reports a camera that cannot start', () => {
    const onError = jest.fn();

    fireEvent(renderCamera({ onError }), 'mountError', { message: 'camera in use' });

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
