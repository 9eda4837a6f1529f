import type { ScreenCapture, ScreenCaptureOptions, ScreenCaptureService } from '../DeviceServices';

import { BroadcastPickerHost, showBroadcastPicker } from './broadcastPicker';
import { type DisplayMedia, openDisplayMedia } from './displayMedia';
import NativeBroadcastExtension, {
  type BroadcastStartedEvent,
} from './specs/NativeChalkbeamBroadcastExtension';
import NativeChalkbeamDevice from './specs/NativeChalkbeamDevice';

/** Resolves to null when `abortSignal` aborts first. */
function waitForExtensionStart(abortSignal: AbortSignal): Promise<BroadcastStartedEvent | null> {
  return new Promise(resolve => {
    const subscription = NativeBroadcastExtension.onBroadcastStarted(finishWaiting);
    abortSignal.addEventListener('abort', () => finishWaiting(null));

    function finishWaiting(event: BroadcastStartedEvent | null): void {
      subscription.remove();
      resolve(event);
    }
  });
}

/** Opens the socket that the extension waits for. Resolves to null on a stop or abort meanwhile. */
async function listenForExtension(abortSignal: AbortSignal): Promise<DisplayMedia | null> {
  let hasStopped = false;
  const subscription = NativeBroadcastExtension.onBroadcastStopped(() => {
    hasStopped = true;
  });
  const media = await openDisplayMedia().finally(() => subscription.remove());
  if (hasStopped || abortSignal.aborted) {
    media?.release();
    return null;
  }
  return media;
}

async function startCapture(options: ScreenCaptureOptions): Promise<ScreenCapture | null> {
  const { preset, abortSignal, onEnded } = options;
  if (abortSignal.aborted) {
    return null;
  }

  NativeChalkbeamDevice.setCaptureLimits(preset.shorterSidePixels, preset.framesPerSecond);
  showBroadcastPicker();
  // getDisplayMedia resolves at once and asks for no consent, so it has to come second.
  const startedEvent = await waitForExtensionStart(abortSignal);
  if (!startedEvent) {
    return null;
  }
  const media = await listenForExtension(abortSignal);
  if (!media) {
    return null;
  }

  // A crash only closes the socket, and a stop before the socket connects only posts the event.
  const { track } = media;
  const subscription = NativeBroadcastExtension.onBroadcastStopped(handleEnd);
  track.addEventListener('ended', handleEnd);

  function removeListeners(): void {
    subscription.remove();
    track.removeEventListener('ended', handleEnd);
  }

  function handleEnd(): void {
    removeListeners();
    onEnded();
  }

  return {
    track,
    shorterSidePixels: startedEvent.shorterSidePixels,
    release() {
      removeListeners();
      media.release();
    },
  };
}

export const screenCapture: ScreenCaptureService = {
  canPreventAutoLock: false,
  reportsPickerCancel: false,
  PickerHost: BroadcastPickerHost,
  startCapture,
};
