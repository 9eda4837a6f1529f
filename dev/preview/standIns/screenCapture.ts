import { useEffect } from 'react';

import type {
  ScreenCapture,
  ScreenCaptureOptions,
  ScreenCaptureService,
} from '../../../src/services/DeviceServices';
import { updateDeviceState } from '../device/deviceState';
import { Emitter } from '../device/Emitter';
import { launchOptions } from '../device/launchOptions';
import { showSystemDialog } from '../device/systemDialog';
import { captureScreen } from '../screen/captureScreen';
import { mirrorWindow, pickWindow } from '../screen/windowMirror';

const PICKER = {
  title: 'Share your screen?',
  message: 'Chalkbeam will see everything on your screen.',
  choices: ['Share sample screen', 'Share a real window', 'Don’t share'],
} as const;

const isIos = launchOptions.platform === 'ios';
const systemStops = new Emitter();
const unreleasedCaptures = new Set<ScreenCapture>();
let isPickerHostMounted = false;

function PickerHost(): null {
  useEffect(() => {
    isPickerHostMounted = true;
    return () => {
      isPickerHostMounted = false;
    };
  }, []);
  return null;
}

export function stopCapture(): void {
  systemStops.emit();
}

function openCapture(
  { preset, onEnded }: ScreenCaptureOptions,
  windowTrack?: MediaStreamTrack,
): ScreenCapture {
  windowTrack?.addEventListener('ended', stopCapture);
  const stopMirroring = windowTrack && mirrorWindow(windowTrack);
  const capture = captureScreen(preset);
  const stopFrames = (): void => {
    unsubscribe();
    capture.release();
    stopMirroring?.();
  };
  const unsubscribe = systemStops.subscribe(() => {
    stopFrames();
    onEnded();
  });
  unreleasedCaptures.add(capture);
  updateDeviceState({ captureCount: unreleasedCaptures.size });

  return {
    ...capture,
    release() {
      stopFrames();
      unreleasedCaptures.delete(capture);
      updateDeviceState({ captureCount: unreleasedCaptures.size });
    },
  };
}

async function startCapture(options: ScreenCaptureOptions): Promise<ScreenCapture | null> {
  if (!isPickerHostMounted) {
    throw new Error('PickerHost must be mounted before startCapture is called.');
  }
  const { abortSignal } = options;
  const choice = abortSignal.aborted ? null : await showSystemDialog(PICKER, abortSignal);
  if (choice === 'Share sample screen') {
    return openCapture(options);
  }
  const windowTrack = choice === 'Share a real window' ? await pickWindow() : null;
  if (windowTrack && !abortSignal.aborted) {
    return openCapture(options, windowTrack);
  }
  windowTrack?.stop();
  if (isIos && !abortSignal.aborted) {
    // iOS does not report a dismissed picker.
    await new Promise(resolve => abortSignal.addEventListener('abort', resolve));
  }
  return null;
}

export const screenCapture: ScreenCaptureService = {
  canPreventAutoLock: !isIos,
  reportsPickerCancel: !isIos,
  PickerHost,
  startCapture,
};
