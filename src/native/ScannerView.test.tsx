import { render, screen } from '@testing-library/react-native';

import { ScannerView } from './ScannerView';

function renderScanner() {
  const callbacks = { onScan: jest.fn(), onError: jest.fn() };
  render(<ScannerView {...callbacks} />);
  const nativeView = screen.UNSAFE_root.find(
    ({ type, props }) => typeof type === 'string' && 'facing' in props,
  );
  return { ...callbacks, nativeProps: nativeView.props };
}

test('scans only QR codes, with the back camera', () => {
  expect(renderScanner().nativeProps).toMatchObject({
    facing: 'back',
    barcodeScannerEnabled: true,
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });
});

test('reports the text of a code', () => {
  const { nativeProps, onScan } = renderScanner();

  nativeProps.onBarcodeScanned({ nativeEvent: { type: 'qr', data: '{"v":1}' } });

  expect(onScan.mock.calls).toEqual([['{"v":1}']]);
});

test('reports a camera that cannot start', () => {
  const { nativeProps, onError } = renderScanner();

  nativeProps.onMountError({ nativeEvent: { message: 'Camera is in use' } });

  expect(onError).toHaveBeenCalledTimes(1);
});
