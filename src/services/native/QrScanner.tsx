import { type ReactElement, useEffect, useState } from 'react';
import { Camera } from 'react-native-vision-camera';

import type { QrScannerProps } from '../DeviceServices';

import { appState } from './appState';
import { useQrOutput } from './useQrOutput';

export function QrScanner({ onScan, onError, style }: QrScannerProps): ReactElement {
  const output = useQrOutput(onScan);
  const [isForeground, setIsForeground] = useState(true);

  useEffect(() => appState.subscribe(setIsForeground), []);

  // Without a back camera, configuring the session fails and calls onError.
  return (
    <Camera
      device="back"
      outputs={[output]}
      isActive={isForeground}
      orientationSource="interface"
      onError={onError}
      style={style}
    />
  );
}
