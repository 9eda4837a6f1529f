import { act, render, renderHook, screen } from '@testing-library/react-native';

import { QrScanner } from './QrScanner';
import { emitAppState } from './testing/nativeEvents';
import { useQrOutput as useAndroidQrOutput } from './useQrOutput.android';

// Each fake output is the options that it was created with, so a test can call their callbacks.
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  isScannedCode: object => 'value' in object,
  useObjectOutput: options => options,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

test('reports only the decoded codes of a frame on iOS', () => {
  const onScan = jest.fn();
  render(<QrScanner onScan={onScan} onError={jest.fn()} />);
  const [output] = screen.root.props.outputs;

  output.onObjectsScanned([{ value: undefined }, { value: 'pairing URL' }]);

  expect(onScan.mock.calls).toEqual([['pairing URL']]);
});

test('reports only the decoded codes of a frame on Android', () => {
  const onScan = jest.fn();
  const { result } = renderHook(() => useAndroidQrOutput(onScan));

  result.current.onBarcodeScanned([{ rawValue: undefined }, { rawValue: 'pairing URL' }]);

  expect(onScan.mock.calls).toEqual([['pairing URL']]);
});

test('reports a camera failure', () => {
  const onError = jest.fn();
  render(<QrScanner onScan={jest.fn()} onError={onError} />);

  screen.root.props.onError(new Error('No back camera'));

  expect(onError).toHaveBeenCalledTimes(1);
});

test('stops the camera in the background', () => {
  render(<QrScanner onScan={jest.fn()} onError={jest.fn()} />);

  act(() => emitAppState('background'));

  expect(screen.root.props.isActive).toBe(false);
});
