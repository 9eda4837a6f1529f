import type { CameraOutput } from 'react-native-vision-camera';

import type { QrScannerProps } from '../DeviceServices';

export type QrOutputOptions = Pick<QrScannerProps, 'onScan' | 'onError'>;

/** Returns a camera output that decodes QR codes. */
export function useQrOutput(options: QrOutputOptions): CameraOutput;
