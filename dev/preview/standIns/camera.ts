import type { CameraSource } from '../simulatorTypes';

export interface Camera {
  /** Resolves to null when there is nothing in front of the camera. */
  readFrame(): Promise<ImageBitmap | null>;
  close?(): void;
}

async function openWebcam(): Promise<Camera> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: true });
  const video = document.createElement('video');
  video.srcObject = stream;
  video.muted = true;
  await video.play();
  return {
    readFrame: () => createImageBitmap(video),
    close: () => stream.getTracks().forEach(track => track.stop()),
  };
}

async function openImage(url: string): Promise<Camera> {
  const image = new Image();
  image.src = url;
  await image.decode();
  return { readFrame: () => createImageBitmap(image) };
}

export async function openCamera(source: CameraSource): Promise<Camera> {
  switch (source.type) {
    case 'blank':
      return { readFrame: async () => null };
    case 'image':
      return openImage(source.url);
    case 'webcam':
      return openWebcam();
    case 'missing':
      throw new Error('The simulated phone has no camera.');
  }
}
