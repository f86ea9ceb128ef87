import { CameraView, type BarcodeSettings } from 'expo-camera';

import type { ScannerViewProps } from '../services/views';

const QR_CODES_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

export function ScannerView({ onScan, onError, style }: ScannerViewProps) {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={QR_CODES_ONLY}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onError()}
      style={style}
    />
  );
}
