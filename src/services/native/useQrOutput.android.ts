import type { CameraOutput } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

// A new array on each render would reconfigure the camera.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrOutput(onScan: (text: string) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) {
        if (rawValue) {
          onScan(rawValue);
        }
      }
    },
    // Called for a single frame, so scanning continues.
    onError: error => console.warn('Cannot decode a camera frame', error),
  });
}
