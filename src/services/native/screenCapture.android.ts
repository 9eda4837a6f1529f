import type { ScreenCapture, ScreenCaptureOptions, ScreenCaptureService } from '../DeviceServices';

import { openDisplayMedia } from './displayMedia';
import NativeChalkbeamDevice from './specs/NativeChalkbeamDevice';

function waitForAbort(abortSignal: AbortSignal): Promise<null> {
  return new Promise(resolve => abortSignal.addEventListener('abort', () => resolve(null)));
}

async function startCapture(options: ScreenCaptureOptions): Promise<ScreenCapture | null> {
  const { preset, abortSignal, onEnded } = options;
  if (abortSignal.aborted) {
    return null;
  }

  NativeChalkbeamDevice.setCaptureLimits(preset.shorterSidePixels, preset.framesPerSecond);
  const pendingMedia = openDisplayMedia();
  const media = await Promise.race([pendingMedia, waitForAbort(abortSignal)]);
  if (!media) {
    // An abort cannot close the consent dialog, so the user may still confirm it.
    pendingMedia.then(lateMedia => lateMedia?.release()).catch(console.warn);
    return null;
  }

  const { track, release } = media;
  track.addEventListener('ended', () => onEnded());
  // The settings hold the display's size, before the capturer scales it down to the limit.
  const { width = Infinity, height = Infinity } = track.getSettings();
  return { track, shorterSidePixels: Math.min(width, height, preset.shorterSidePixels), release };
}

export const screenCapture: ScreenCaptureService = {
  canPreventAutoLock: true,
  reportsPickerCancel: true,
  PickerHost: () => null,
  startCapture,
};
