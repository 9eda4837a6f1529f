import type { CameraOutput } from 'react-native-vision-camera';

/** Returns a camera output that calls `onScan` with each QR code that it decodes. */
export function useQrOutput(onScan: (text: string) => void): CameraOutput;
