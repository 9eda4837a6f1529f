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
  private lastFrameTime = -Infinity;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: FrameSchedulerOptions) {
    this.frameIntervalMs = 1000 / options.framesPerSecond;
  }

  handleChange(): void {
    this.lastChangeTime = performance.now();
    const remainingMs = this.lastFrameTime + this.frameIntervalMs - this.lastChangeTime;
    if (this.options.throttlesChanges && remainingMs > 0) {
      this.scheduleFrame(remainingMs);
    } else {
      this.emitFrame();
    }
  }

  stop(): void {
    clearTimeout(this.timer);
  }

  private emitFrame(): void {
    const { burstDurationMs, idleIntervalMs } = FRAME_REPEAT_SCHEDULE;
    this.lastFrameTime = performance.now();
    this.options.emitFrame();
    const isInBurst = this.lastFrameTime - this.lastChangeTime < burstDurationMs;
    this.scheduleFrame(isInBurst ? this.frameIntervalMs : idleIntervalMs);
  }

  private scheduleFrame(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.emitFrame(), Math.ceil(delayMs));
  }
}
