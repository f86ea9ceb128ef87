import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScannerViewProps } from '../../src/services/views';
import { findQrCode } from './qrCode';

const SCAN_INTERVAL_MS = 700;

/** What the scanner's camera is aimed at. */
export type ScannerInput =
  { kind: 'otherPhone' } | { kind: 'text'; text: string } | { kind: 'nothing' } | { kind: 'cameraError' };

interface BrowserScannerProps extends ScannerViewProps {
  input: ScannerInput;
  getOtherScreen(): Document | null;
}

export function ScannerView({ input, getOtherScreen, onScan, onError, style }: BrowserScannerProps) {
  const [imageUrl, setImageUrl] = useState<string | null>(null);

  const scanFrame = useEffectEvent(async () => {
    const otherScreen = input.kind === 'otherPhone' ? getOtherScreen() : null;
    const code = otherScreen && (await findQrCode(otherScreen));
    setImageUrl(code?.imageUrl ?? null);

    // A code is reported once it has been on screen for one interval, so that the user sees it.
    if (code !== null && code.imageUrl === imageUrl) onScan(code.text);
    if (input.kind === 'text') onScan(input.text);
    if (input.kind === 'cameraError') onError();
  });

  useEffect(() => {
    const timer = setInterval(() => void scanFrame(), SCAN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View style={[styles.viewfinder, style]}>
      {imageUrl !== null && (
        <img
          src={imageUrl}
          alt=""
          style={{ width: 170, padding: 12, borderRadius: 14, background: '#EFE5D3', rotate: '-4deg' }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#1A1D2C' },
});
