import type { Size } from '../../common/annotation/coordinates';
import {
  copyVideoFrame,
  createCanvasContext,
  createVideoElement,
  getVideoSize,
  playTrack,
  resizeCanvas,
} from '../stage/mediaElements';
import type { VideoStatus } from '../store/stageSlice';

const PLACEHOLDER_SIZE = { width: 1080, height: 1920 };

// An offline phone cannot say that it has paused or stopped, so its picture does not stay for long.
const LAST_FRAME_TIMEOUT_MS = 12_000;

/**
 * One sender's video element, which outlives that sender's peer connections.
 *
 * The element has no source while the share is paused or interrupted. It thus holds no stale frame
 * afterwards, and `loadeddata` marks the first new one, also in a hidden tab.
 */
export class VideoFeed {
  readonly video = createVideoElement();
  /** Shown while `status` is `reconnecting`, because an ended track turns `video` black. */
  readonly lastFrame = createCanvasContext();
  status: VideoStatus = 'connecting';
  size: Size = PLACEHOLDER_SIZE;
  isPaused = false;

  private track: MediaStreamTrack | null = null;
  private lastFrameTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onChange: () => void) {
    this.video.addEventListener('loadeddata', () => this.handleFrame());
    this.video.addEventListener('resize', () => this.handleFrame());
  }

  /** `track` is null while there is no working connection. */
  setTrack(track: MediaStreamTrack | null): void {
    if (track === this.track) {
      return;
    }
    this.track = track;
    if (this.status === 'live') {
      this.holdLastFrame();
      this.status = 'reconnecting';
    }
    this.updateSource();
  }

  setPaused(isPaused: boolean): void {
    if (isPaused === this.isPaused) {
      return;
    }
    this.isPaused = isPaused;
    if (isPaused) {
      this.status = 'paused';
    }
    this.updateSource();
  }

  private holdLastFrame(): void {
    copyVideoFrame(this.video, this.lastFrame);
    clearTimeout(this.lastFrameTimer);
    this.lastFrameTimer = setTimeout(
      () => resizeCanvas(this.lastFrame, this.size),
      LAST_FRAME_TIMEOUT_MS,
    );
  }

  private updateSource(): void {
    if (this.track && !this.isPaused) {
      playTrack(this.video, this.track);
    } else {
      this.video.srcObject = null;
    }
    this.onChange();
  }

  private handleFrame(): void {
    if (this.video.videoWidth > 0) {
      this.size = getVideoSize(this.video);
      this.status = 'live';
      this.onChange();
    }
  }
}
