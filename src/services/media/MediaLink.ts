import type { IceServer } from '../../../common/protocol/calls';
import type { AnswerError } from '../../../common/protocol/negotiation';
import type { SignalMessage } from '../../../common/protocol/signals';
import { isCallFailure } from '../session/SignalingClient';
import type { StatsReport } from '../webRtcTypes';

import {
  type AttemptOptions,
  type AttemptProgress,
  ConnectionAttempt,
  POLL_INTERVAL_MS,
} from './ConnectionAttempt';

const PATH_TIMEOUT_MS = 10_000;
/** How long the server may stay silent after a stall before its socket counts as dead too. */
const SIGNALING_TIMEOUT_MS = 2000;

/** The last two follow `PATH_TIMEOUT_MS` without a media path. Attempts continue in both. */
export type LinkStatus =
  'connecting' | 'connected' | 'blocked_without_relay' | 'blocked_with_relay';

export type MediaDependencies = Pick<AttemptOptions, 'session' | 'webRtc'>;

interface MediaLinkOptions extends AttemptOptions {
  onStatus(status: LinkStatus): void;
  /** Called at every poll while the path is connected. */
  onStats(report: StatsReport): void;
  /** The offer is repeated after `OFFER_TIMEOUT_MS`. */
  onRefusal?(error: AnswerError): void;
}

/** Keeps one peer connection to the receiver working, by replacing it when it fails. */
export class MediaLink {
  private attempt: ConnectionAttempt | null = null;
  private status: LinkStatus = 'connecting';
  private outageDurationMs = 0;
  /** Whether `attempt` is to be replaced once the server answers `ice-config`. */
  private replacement: 'none' | 'unless_recovered' | 'required' = 'none';
  /** Null unless an `ice-config` call is pending. */
  private pendingCallAgeMs: number | null = null;
  private readonly pollTimer = setInterval(() => this.pollAttempt(), POLL_INTERVAL_MS);

  constructor(private readonly options: MediaLinkOptions) {
    options.session.on('signal', this.handleSignal, this);
    options.session.on('mediaPathChanged', this.replacePeerConnection, this);
    options.session.on('signalingRestored', this.handleSignalingRestored, this);
    this.replacePeerConnection();
  }

  /** The current peer connection keeps running until the server has answered `ice-config`. */
  replacePeerConnection(): void {
    this.replacement = 'required';
    void this.startDueReplacement();
  }

  close(): void {
    const { session } = this.options;
    this.replacement = 'none';
    clearInterval(this.pollTimer);
    session.off('signal', this.handleSignal, this);
    session.off('mediaPathChanged', this.replacePeerConnection, this);
    session.off('signalingRestored', this.handleSignalingRestored, this);
    if (this.attempt) {
      const { connectionId } = this.attempt;
      session.relaySignal({ type: 'ice', payload: { connectionId, closed: true } });
      this.attempt.close();
      this.attempt = null;
    }
  }

  private needsReplacement(): boolean {
    return this.replacement !== 'none';
  }

  private async startDueReplacement(): Promise<void> {
    if (!this.needsReplacement() || this.pendingCallAgeMs !== null) {
      return;
    }
    this.pendingCallAgeMs = 0;
    const response = await this.options.session.sendCall('ice-config', {});
    this.pendingCallAgeMs = null;
    if (!isCallFailure(response) && this.needsReplacement()) {
      this.replacement = 'none';
      this.startAttempt(response.iceServers);
    }
  }

  private startAttempt(iceServers: IceServer[]): void {
    this.attempt?.close();
    this.markDisconnected();
    this.attempt = new ConnectionAttempt(this.options, {
      iceServers,
      // A second attempt starts before the user is warned. Later ones leave time for a slow path.
      connectTimeoutMs: this.status === 'connecting' ? PATH_TIMEOUT_MS / 2 : PATH_TIMEOUT_MS,
      onConnect: () => this.markConnected(),
      onRefusal: error => {
        // A refused offer says nothing about the media path.
        this.outageDurationMs = 0;
        this.options.onRefusal?.(error);
      },
    });
  }

  private handleSignal(message: SignalMessage): void {
    this.attempt?.handleSignal(message);
  }

  private handleSignalingRestored(): void {
    if (this.status !== 'connected') {
      // The offer may have been lost, and the outage so far says nothing about the media path.
      this.outageDurationMs = 0;
      this.setStatus('connecting');
      this.markExpired();
    }
    void this.startDueReplacement();
  }

  private async pollAttempt(): Promise<void> {
    const { attempt } = this;
    const progress = await attempt?.pollProgress();
    if (attempt && progress && attempt === this.attempt) {
      this.handleProgress(progress, attempt.hasRelay);
    }
    await this.startDueReplacement();
  }

  private handleProgress({ state, report }: AttemptProgress, hasRelay: boolean): void {
    if (state === 'receiving') {
      this.markConnected();
    } else if (state === 'expired') {
      this.markExpired();
      this.checkSignaling();
    }

    if (this.status === 'connected') {
      this.options.onStats(report);
      return;
    }
    this.outageDurationMs += POLL_INTERVAL_MS;
    if (this.outageDurationMs >= PATH_TIMEOUT_MS) {
      this.setStatus(hasRelay ? 'blocked_with_relay' : 'blocked_without_relay');
    }
  }

  /**
   * iOS reports no network change to an app in the background, where a broadcasting app usually
   * is, and the socket's heartbeat takes up to 8 s to notice one.
   */
  private checkSignaling(): void {
    if (this.pendingCallAgeMs !== null) {
      this.pendingCallAgeMs += POLL_INTERVAL_MS;
      if (this.pendingCallAgeMs === SIGNALING_TIMEOUT_MS) {
        this.options.session.reconnectNow();
      }
    }
  }

  private markConnected(): void {
    this.outageDurationMs = 0;
    if (this.replacement === 'unless_recovered') {
      this.replacement = 'none';
    }
    this.setStatus('connected');
  }

  private markExpired(): void {
    if (this.replacement === 'none') {
      this.replacement = 'unless_recovered';
    }
    this.markDisconnected();
  }

  private markDisconnected(): void {
    if (this.status === 'connected') {
      this.setStatus('connecting');
    }
  }

  private setStatus(status: LinkStatus): void {
    if (status !== this.status) {
      this.status = status;
      this.options.onStatus(status);
    }
  }
}
