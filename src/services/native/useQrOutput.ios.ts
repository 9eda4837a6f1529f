import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

// A new array on each render would reconfigure the camera.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export function useQrOutput(onScan: (text: string) => void): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) {
        if (value) {
          onScan(value);
        }
      }
    },
  });
}
