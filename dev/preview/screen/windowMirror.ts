import { getDeviceState } from '../device/deviceState';

import { openApp } from './sampleApps';
import { drawScreen, setScreenSize } from './screenCanvas';

function drawLetterboxedFrame(frame: VideoFrame): void {
  drawScreen((context, { width, height }) => {
    const scale = Math.min(width / frame.displayWidth, height / frame.displayHeight);
    context.clearRect(0, 0, width, height);
    context.setTransform(scale, 0, 0, scale, width / 2, height / 2);
    context.drawImage(frame, -frame.displayWidth / 2, -frame.displayHeight / 2);
  });
}

/** Opens the browser's own picker. Resolves to null when the user cancels it. */
export async function pickWindow(): Promise<MediaStreamTrack | null> {
  try {
    const stream = await navigator.mediaDevices.getDisplayMedia();
    return stream.getVideoTracks()[0] ?? null;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') {
      return null;
    }
    throw error;
  }
}

/** Shows `track` as the phone's screen. Returns the function that stops it. */
export function mirrorWindow(track: MediaStreamTrack): () => void {
  const { screenSize } = getDeviceState();
  const { width = screenSize.width, height = screenSize.height } = track.getSettings();
  setScreenSize({ width, height });

  // The latest frame stays open, because a rotation paints it again.
  let latestFrame: VideoFrame | undefined;
  const frameSink = new WritableStream<VideoFrame>({
    write(frame) {
      drawLetterboxedFrame(frame);
      latestFrame?.close();
      latestFrame = frame;
    },
    close() {
      openApp(getDeviceState().foregroundApp);
      setScreenSize(screenSize);
      latestFrame?.close();
    },
  });
  void new MediaStreamTrackProcessor({ track }).readable.pipeTo(frameSink);
  return () => track.stop();
}
