import { FINGERPRINT_SIDE } from './fingerprint';
import type { Sample } from './SnapshotHistory';

const JPEG_QUALITY = 0.85;

function drawScaled(
  source: CanvasImageSource,
  width: number,
  height: number,
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error("OffscreenCanvas.getContext('2d') returned null");
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return context;
}

async function createSample(frame: VideoFrame): Promise<Sample> {
  const { displayWidth: width, displayHeight: height } = frame;
  const { canvas } = drawScaled(frame, width, height);
  frame.close();
  const thumbnail = drawScaled(canvas, FINGERPRINT_SIDE, FINGERPRINT_SIDE);
  const fingerprint = thumbnail.getImageData(0, 0, FINGERPRINT_SIDE, FINGERPRINT_SIDE).data;
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { width, height, fingerprint, jpeg: await blob.arrayBuffer() };
}

self.addEventListener('message', async ({ data: frame }: MessageEvent<VideoFrame>) => {
  try {
    const sample = await createSample(frame);
    self.postMessage(sample, { transfer: [sample.jpeg] });
  } catch (error) {
    // The page sends the next frame only after a reply.
    frame.close();
    self.postMessage(null);
    reportError(error);
  }
});
