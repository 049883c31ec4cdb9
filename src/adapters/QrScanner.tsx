import { CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { QrScannerProps } from './types';

export function QrScanner({ onScan, onError }: QrScannerProps) {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      facing="front"
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}
