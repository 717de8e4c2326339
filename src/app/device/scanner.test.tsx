import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { scanner } from './scanner';

jest.mock('expo-camera', () => {
  const { View } = jest.requireActual('react-native');
  return {
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
    CameraView: (props) => <View testID="camera" {...props} />,
  };
});

function renderScannerView({ isTorchOn = false } = {}) {
  const props = { isTorchOn, onScan: jest.fn(), onCameraError: jest.fn() };
  render(<scanner.ScannerView {...props} />);
  return { ...props, camera: screen.getByTestId('camera') };
}

it('reads the permission without prompting', async () => {
  const response = { status: 'undetermined', granted: false, canAskAgain: true };
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response);

  expect(await scanner.getPermissionState()).toBe('undetermined');
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a final refusal as blocked', async () => {
  const response = { status: 'denied', granted: false, canAskAgain: false };
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(response);

  expect(await scanner.requestPermission()).toBe('blocked');
});

it('scans QR codes only, and passes their content on', () => {
  const { camera, onScan } = renderScannerView();

  fireEvent(camera, 'barcodeScanned', { type: 'qr', data: 'content' });

  expect(camera).toHaveProp('barcodeScannerSettings', { barcodeTypes: ['qr'] });
  expect(onScan).toHaveBeenCalledWith('content');
});

it('turns the torch on', () => {
  expect(renderScannerView({ isTorchOn: true }).camera).toHaveProp('enableTorch', true);
});

it('reports a camera that cannot start', () => {
  const { camera, onCameraError } = renderScannerView();

  fireEvent(camera, 'mountError', { message: 'Camera in use' });

  expect(onCameraError).toHaveBeenCalledTimes(1);
});
