import decodeQrCode from 'jsqr';
import { type ReactElement, useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import type { QrScannerProps } from '../../../src/services/DeviceServices';
import { getDeviceState, subscribeToDeviceState } from '../device/deviceState';
import { getCanvasContext } from '../screen/getCanvasContext';
import type { CameraSource } from '../simulatorTypes';

import { openCamera } from './camera';

const SCAN_INTERVAL_MS = 50;

/** Shows `frame` on `canvas`, and returns the text of the QR code in it, if any. */
function decodeFrame(frame: ImageBitmap, canvas: HTMLCanvasElement): string | undefined {
  const { width, height } = frame;
  const context = getCanvasContext(Object.assign(canvas, { width, height }));
  context.drawImage(frame, 0, 0);
  frame.close();
  return decodeQrCode(context.getImageData(0, 0, width, height).data, width, height)?.data;
}

async function scanUntilAborted(
  source: CameraSource,
  canvas: HTMLCanvasElement,
  onScan: (text: string) => void,
  abortSignal: AbortSignal,
): Promise<void> {
  const camera = await openCamera(source);
  while (!abortSignal.aborted) {
    const frame = await camera.readFrame();
    const text = frame && decodeFrame(frame, canvas);
    if (text && !abortSignal.aborted) {
      // In a microtask of its own, so that an exception in `onScan` is not taken for a camera error.
      queueMicrotask(() => onScan(text));
    }
    await new Promise(resolve => window.setTimeout(resolve, SCAN_INTERVAL_MS));
  }
  camera.close?.();
}

export function QrScanner({ onScan, onError, style }: QrScannerProps): ReactElement {
  const { cameraSource } = useSyncExternalStore(subscribeToDeviceState, getDeviceState);
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const handleScan = useEffectEvent(onScan);
  const handleError = useEffectEvent(() => onError());

  useEffect(() => {
    const controller = new AbortController();
    const canvas = canvasRef.current;
    if (canvas) {
      scanUntilAborted(cameraSource, canvas, handleScan, controller.signal).catch(handleError);
    }
    return () => controller.abort();
  }, [cameraSource]);

  return (
    <View style={style}>
      <canvas ref={canvasRef} className="camera-view" />
    </View>
  );
}
