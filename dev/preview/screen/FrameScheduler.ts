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
    this.frameIntervalMs = Math.floor(1000 / options.framesPerSecond);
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
    const isMoving = this.isInBurst();
    this.lastChangeTime = performance.now();
    this.emitFrame(isMoving ? FRAME_REPEAT_SCHEDULE.motionGraceMs : 0);
  }

  private emitFrame(graceMs = 0): void {
    this.options.emitFrame();
    const intervalMs = this.isInBurst()
      ? this.frameIntervalMs
      : FRAME_REPEAT_SCHEDULE.idleIntervalMs;
    this.setTimer(() => this.emitFrame(), intervalMs + graceMs);
  }

  private isInBurst(): boolean {
    return performance.now() - this.lastChangeTime < FRAME_REPEAT_SCHEDULE.burstDurationMs;
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, Math.ceil(delayMs));
  }
}
