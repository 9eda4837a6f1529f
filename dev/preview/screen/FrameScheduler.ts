import { FRAME_REPEAT_SCHEDULE } from '../../../common/webrtc/mediaTuning';

export interface FrameSchedulerOptions {
  framesPerSecond: number;
  /** The iOS extension limits changes to `framesPerSecond`. Android emits every change. */
  throttlesChanges: boolean;
  emitFrame(): void;
}

/** Times a capture's frames as the phone does: one per change, then `FRAME_REPEAT_SCHEDULE`. */
export class FrameScheduler {
  private readonly frameIntervalMs: number;
  private lastChangeTime = -Infinity;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: FrameSchedulerOptions) {
    this.frameIntervalMs = 1000 / options.framesPerSecond;
  }

  handleChange(): void {
    const remainingMs = this.lastChangeTime + this.frameIntervalMs - performance.now();
    if (this.options.throttlesChanges && remainingMs > 0) {
      this.setTimer(() => this.emitChange(), remainingMs);
    } else {
      this.emitChange();
    }
  }

  stop(): void {
    clearTimeout(this.timer);
  }

  private emitChange(): void {
    this.lastChangeTime = performance.now();
    this.emitFrame();
  }

  private emitFrame(): void {
    const { burstDurationMs, idleIntervalMs } = FRAME_REPEAT_SCHEDULE;
    this.options.emitFrame();
    const isInBurst = performance.now() - this.lastChangeTime < burstDurationMs;
    this.setTimer(() => this.emitFrame(), isInBurst ? this.frameIntervalMs : idleIntervalMs);
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, Math.ceil(delayMs));
  }
}
