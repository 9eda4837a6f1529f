import type { Locator } from '@playwright/test';

export interface RecordedFrame {
  /** The page's `performance.now()` when the frame was decoded. */
  timeMs: number;
  /** The center pixel, as `#rrggbb`. */
  color: string;
}

/**
 * Records the frames that reach the video inside `container`, whether or not they are shown.
 * Returns the function that reads the frames so far.
 */
export async function recordFrames(container: Locator): Promise<() => Promise<RecordedFrame[]>> {
  const handle = await container.locator('video').evaluateHandle((video: HTMLVideoElement) => {
    const frames: RecordedFrame[] = [];
    const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true });
    // A method, because tsx wraps a named function in a helper that the page lacks.
    const recorder = {
      handleEvent() {
        const track = (video.srcObject as MediaStream | null)?.getVideoTracks()[0];
        if (!track || !context) {
          return;
        }
        const frameSink = new WritableStream<VideoFrame>({
          write(frame) {
            context.drawImage(frame, -frame.displayWidth / 2, -frame.displayHeight / 2);
            frame.close();
            const rgba = new DataView(context.getImageData(0, 0, 1, 1).data.buffer).getUint32(0);
            const color = `#${rgba.toString(16).padStart(8, '0').slice(0, 6)}`;
            frames.push({ timeMs: performance.now(), color });
          },
        });
        void new MediaStreamTrackProcessor({ track }).readable.pipeTo(frameSink);
      },
    };
    recorder.handleEvent();
    // A new peer connection brings a new track.
    video.addEventListener('loadstart', recorder);
    return frames;
  });
  return () => handle.jsonValue();
}
