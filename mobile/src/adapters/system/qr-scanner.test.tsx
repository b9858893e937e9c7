import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createQrScanner } from './qr-scanner.tsx';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() }, CameraView: 'CameraView' }));

const { requestCameraAccess, ScannerView } = createQrScanner();

test.each([true, false])('reports a camera permission whose granted field is %s', async (granted) => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted });

  expect(await requestCameraAccess()).toBe(granted);
});

test('reports the text of a scanned code', async () => {
  const onScan = jest.fn();
  await render(<ScannerView onScan={onScan} />);

  await fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'crosslane://pair' });

  expect(onScan).toHaveBeenCalledWith('crosslane://pair');
});
