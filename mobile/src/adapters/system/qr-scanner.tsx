import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import type { QrScanner, ScannerViewProps } from '../../platform/native-ui.ts';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export function createQrScanner(): QrScanner {
  return {
    requestCameraAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    ScannerView,
  };
}

function ScannerView({ style, onScan }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      style={style}
      facing="back"
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}
