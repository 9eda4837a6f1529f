import type { ScreenCapture } from '../../../src/services/DeviceServices';
import type { QualityPreset } from '../../../src/services/qualityPresets';
import { getDeviceState } from '../device/deviceState';

import { FrameScheduler } from './FrameScheduler';
import { getCanvasContext } from './getCanvasContext';
import { screenCanvas, subscribeToScreen } from './screenCanvas';

const scaledCanvas = document.createElement('canvas');

function scaleScreen(scale: number): HTMLCanvasElement {
  if (scale === 1) {
    return screenCanvas;
  }
  const width = Math.round(screenCanvas.width * scale);
  const height = Math.round(screenCanvas.height * scale);
  Object.assign(scaledCanvas, { width, height });
  getCanvasContext(scaledCanvas).drawImage(screenCanvas, 0, 0, width, height);
  return scaledCanvas;
}

/** Turns the screen into a video track, scaled down to `preset`. */
export function captureScreen(preset: QualityPreset): ScreenCapture {
  const screenShorterSide = Math.min(screenCanvas.width, screenCanvas.height);
  const shorterSidePixels = Math.min(screenShorterSide, preset.shorterSidePixels);
  const track = new MediaStreamTrackGenerator({ kind: 'video' });
  // Flags the source as a screencast, as react-native-webrtc does on both platforms.
  track.contentHint = 'detail';
  const writer = track.writable.getWriter();

  let frameSource = screenCanvas;
  const scheduler = new FrameScheduler({
    framesPerSecond: preset.framesPerSecond,
    throttlesChanges: getDeviceState().platform === 'ios',
    emitFrame() {
      void writer.write(new VideoFrame(frameSource, { timestamp: performance.now() * 1000 }));
    },
  });
  const handleChange = (): void => {
    frameSource = scaleScreen(shorterSidePixels / screenShorterSide);
    scheduler.handleChange();
  };
  const unsubscribe = subscribeToScreen(handleChange);
  handleChange();

  return {
    track,
    shorterSidePixels,
    release() {
      unsubscribe();
      scheduler.stop();
      track.stop();
    },
  };
}
