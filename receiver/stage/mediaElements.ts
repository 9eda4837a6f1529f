import type { Size } from '../../common/annotation/coordinates';

export function createCanvasContext(
  settings?: CanvasRenderingContext2DSettings,
): CanvasRenderingContext2D {
  const context = document.createElement('canvas').getContext('2d', settings);
  if (!context) {
    throw new Error("getContext('2d') returned null");
  }
  return context;
}

/** Also clears the canvas and resets its context. */
export function resizeCanvas({ canvas }: CanvasRenderingContext2D, { width, height }: Size): void {
  canvas.width = width;
  canvas.height = height;
}

export function createVideoElement(): HTMLVideoElement {
  return Object.assign(document.createElement('video'), {
    muted: true,
    playsInline: true,
    disablePictureInPicture: true,
  });
}

export function playTrack(video: HTMLVideoElement, track: MediaStreamTrack): void {
  video.srcObject = new MediaStream([track]);
  video.play().catch(() => {
    // play() rejects when srcObject is replaced before the first frame.
  });
}

export function getVideoSize(video: HTMLVideoElement): Size {
  return { width: video.videoWidth, height: video.videoHeight };
}

export function copyVideoFrame(video: HTMLVideoElement, target: CanvasRenderingContext2D): void {
  resizeCanvas(target, getVideoSize(video));
  target.drawImage(video, 0, 0);
}

/** Scales `size` so that its longer side is `length`, in whole pixels. */
export function scaleToLongerSide({ width, height }: Size, length: number): Size {
  const scale = length / Math.max(width, height);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
