import type { SendKioskCommand } from '../control/kioskBinding';
import {
  copyVideoFrame,
  createCanvasContext,
  createVideoElement,
  getVideoSize,
  playTrack,
} from '../stage/mediaElements';
import { setFailure } from '../store/displaySlice';
import { type ScreenShareState, setScreenShare } from '../store/stageSlice';
import type { ReceiverStore } from '../store/store';

import { MAX_VIEWER_FRAME_RATE } from './viewerPolicy';

/** The capture of the display's entire screen, which viewers see in place of the slots. */
export class ScreenShare {
  readonly isSupported = navigator.mediaDevices?.getDisplayMedia !== undefined;
  readonly video = createVideoElement();
  readonly frozenFrame = createCanvasContext();

  private track: MediaStreamTrack | undefined;

  constructor(
    private readonly store: ReceiverStore,
    private readonly sendKioskCommand: SendKioskCommand | undefined,
  ) {
    this.video.addEventListener('resize', () => {
      if (this.track && this.video.videoWidth > 0 && this.getStatus() !== 'frozen') {
        this.publishStatus('live');
      }
    });
  }

  async startCapture(): Promise<void> {
    try {
      const stream = await navigator.mediaDevices.getDisplayMedia({
        video: { displaySurface: 'monitor', frameRate: MAX_VIEWER_FRAME_RATE },
      });
      this.stopCapture();
      [this.track] = stream.getVideoTracks();
    } catch (error) {
      const isCancelled = error instanceof DOMException && error.name === 'NotAllowedError';
      if (!isCancelled) {
        this.store.dispatch(setFailure('screen_capture'));
      }
      return;
    }
    if (this.track) {
      this.track.addEventListener('ended', () => this.stopCapture());
      playTrack(this.video, this.track);
    }
  }

  stopCapture(): void {
    this.track?.stop();
    this.track = undefined;
    this.video.srcObject = null;
    this.store.dispatch(setScreenShare({ status: 'off' }));
  }

  /** Whether the room sees another window, with no kiosk launcher to raise this one. */
  isReceiverHidden(): boolean {
    return this.getStatus() !== 'off' && document.hidden && !this.sendKioskCommand;
  }

  /** Holds the current frame as the background of strokes, since a page cannot draw over windows. */
  freezeFrame(): void {
    if (this.getStatus() === 'live') {
      copyVideoFrame(this.video, this.frozenFrame);
      this.publishStatus('frozen');
      void this.sendKioskCommand?.({ action: 'raise-window' });
    }
  }

  unfreezeFrame(): void {
    if (this.getStatus() === 'frozen') {
      this.publishStatus('live');
      void this.sendKioskCommand?.({ action: 'restore-window' });
    }
  }

  private getStatus(): ScreenShareState['status'] {
    return this.store.getState().stage.screenShare.status;
  }

  private publishStatus(status: 'live' | 'frozen'): void {
    this.store.dispatch(setScreenShare({ status, size: getVideoSize(this.video) }));
  }
}
