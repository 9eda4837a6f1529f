import { shallowEqual } from 'react-redux';

import { FRAME_REPEAT_SCHEDULE } from '../../common/webrtc/mediaTuning';
import { createCanvasContext, resizeCanvas, scaleToLongerSide } from '../stage/mediaElements';

import type { Scene } from './Scene';
import type { ViewerQuality } from './viewerPolicy';

// On a slow computer viewers get fewer frames, so that the display itself stays responsive.
const MAX_MAIN_THREAD_FRACTION = 1 / 3;

/** Turns `scene` into the one video stream that all viewers receive. */
export class Compositor {
  private readonly context = createCanvasContext({ alpha: false });
  private readonly stream = this.context.canvas.captureStream();
  private readonly timer = new Worker(new URL('./timer.worker.ts', import.meta.url), {
    type: 'module',
  });

  private sceneInputs: unknown[] = [];
  private changedAt = 0;
  private drawnAt = 0;

  constructor(
    private readonly scene: Scene,
    private readonly getQuality: () => ViewerQuality,
  ) {
    this.timer.addEventListener('message', () => this.handleTick());
    this.timer.postMessage(0);
  }

  addTrackTo(peerConnection: RTCPeerConnection): void {
    for (const track of this.stream.getVideoTracks()) {
      track.contentHint = 'detail';
      peerConnection.addTrack(track, this.stream);
    }
  }

  /** Sends a frame at once, and more at the full rate, so that a new viewer's picture sharpens. */
  refreshPicture(): void {
    this.changedAt = performance.now();
    this.drawFrame();
  }

  dispose(): void {
    this.timer.terminate();
    this.stream.getTracks().forEach(track => track.stop());
  }

  /** A static scene is repeated slowly, because a phone treats silence as a dead path. */
  private handleTick(): void {
    const now = performance.now();
    const sceneInputs = this.scene.getInputs();
    if (!shallowEqual(sceneInputs, this.sceneInputs)) {
      this.sceneInputs = sceneInputs;
      this.changedAt = now;
    }
    const { burstDurationMs, idleIntervalMs } = FRAME_REPEAT_SCHEDULE;
    if (now - this.changedAt < burstDurationMs || now - this.drawnAt >= idleIntervalMs) {
      this.drawFrame();
    }
    const drawTimeMs = performance.now() - now;
    const intervalMs = Math.max(
      1000 / this.getQuality().frameRate,
      drawTimeMs / MAX_MAIN_THREAD_FRACTION,
    );
    this.timer.postMessage(Math.min(intervalMs - drawTimeMs, idleIntervalMs));
  }

  private drawFrame(): void {
    const { canvas } = this.context;
    const sceneSize = this.scene.getSize();
    const nativeLength = Math.max(sceneSize.width, sceneSize.height) * window.devicePixelRatio;
    const size = scaleToLongerSide(sceneSize, Math.min(nativeLength, this.getQuality().longerSide));
    if (size.width !== canvas.width || size.height !== canvas.height) {
      resizeCanvas(this.context, size);
    }
    this.scene.draw(this.context);
    this.drawnAt = performance.now();
  }
}
