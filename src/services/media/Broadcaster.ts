import { EventEmitter } from 'eventemitter3';

import type { SnapshotClient } from '../annotation/SnapshotClient';
import type { DeviceServices, ScreenCapture } from '../DeviceServices';
import { type Quality, QUALITY_PRESETS } from '../qualityPresets';
import type { SessionConnection } from '../session/SessionConnection';

import { BroadcastConnection } from './BroadcastConnection';
import type { LinkStatus } from './MediaLink';
import type { MediaSample } from './mediaSample';

export type CaptureEndReason = 'cancelled' | 'failed' | 'stopped_by_system';

interface BroadcasterEvents {
  captureStart: () => void;
  /** The listener is expected to call `stop`. */
  captureEnd: (reason: CaptureEndReason) => void;
  firstFrame: () => void;
  linkStatus: (status: LinkStatus) => void;
  sample: (sample: MediaSample, quality: Quality) => void;
}

interface Broadcast {
  connection: BroadcastConnection;
  abortController: AbortController;
  capture: ScreenCapture | null;
}

/** Owns the resources of a broadcast: the capture, the connection and the background task. */
export class Broadcaster extends EventEmitter<BroadcasterEvents> {
  private broadcast: Broadcast | null = null;
  private isVideoEnabled = true;

  constructor(
    private readonly device: DeviceServices,
    private readonly session: SessionConnection,
    private readonly snapshots: SnapshotClient,
  ) {
    super();
  }

  /** Opens the system picker, and negotiates the peer connection while it is open. */
  async start(quality: Quality): Promise<void> {
    this.stop();
    this.device.backgroundTask.start();
    const broadcast: Broadcast = {
      connection: this.createConnection(quality),
      abortController: new AbortController(),
      capture: null,
    };
    this.broadcast = broadcast;

    const result = await this.requestCapture(quality, broadcast.abortController.signal);
    const isStopped = broadcast !== this.broadcast;
    if (typeof result === 'string') {
      if (!isStopped) {
        this.emit('captureEnd', result);
      }
    } else if (isStopped) {
      result.release();
    } else {
      broadcast.capture = result;
      void this.setVideoEnabled(this.isVideoEnabled);
      this.emit('captureStart');
    }
  }

  /** Resolves once the change has taken effect. */
  async setVideoEnabled(isEnabled: boolean): Promise<void> {
    this.isVideoEnabled = isEnabled;
    await this.broadcast?.connection.setCapture(isEnabled ? this.broadcast.capture : null);
  }

  stop(): void {
    const { broadcast } = this;
    if (broadcast) {
      this.broadcast = null;
      broadcast.abortController.abort();
      this.snapshots.setChannel(null);
      broadcast.connection.close();
      broadcast.capture?.release();
      this.device.backgroundTask.stop();
    }
  }

  private createConnection(maxQuality: Quality): BroadcastConnection {
    return new BroadcastConnection({
      session: this.session,
      webRtc: this.device.webRtc,
      maxQuality,
      onStatus: status => this.emit('linkStatus', status),
      onSnapshotChannel: channel => this.snapshots.setChannel(channel),
      onFirstFrame: () => this.emit('firstFrame'),
      onSample: (sample, quality) => this.emit('sample', sample, quality),
    });
  }

  private async requestCapture(
    quality: Quality,
    abortSignal: AbortSignal,
  ): Promise<ScreenCapture | CaptureEndReason> {
    try {
      await this.device.permissions.requestNotifications();
      if (abortSignal.aborted) {
        return 'cancelled';
      }
      const capture = await this.device.screenCapture.startCapture({
        preset: QUALITY_PRESETS[quality],
        abortSignal,
        onEnded: () => this.emit('captureEnd', 'stopped_by_system'),
      });
      return capture ?? 'cancelled';
    } catch {
      return 'failed';
    }
  }
}
