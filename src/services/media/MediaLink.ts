import { v4 as createUuid } from 'uuid';

import type { IceServer } from '../../../common/protocol/calls';
import { OFFER_TIMEOUT_MS } from '../../../common/protocol/limits';
import type { AnswerError, ConnectionType } from '../../../common/protocol/negotiation';
import type { SignalMessage } from '../../../common/protocol/signals';
import { Negotiation } from '../../../common/webrtc/Negotiation';
import type { PeerConnectionState } from '../../../common/webrtc/peerConnection';
import type { SessionConnection } from '../session/SessionConnection';
import { isCallFailure } from '../session/SignalingClient';
import type { PeerConnection, StatsReport, WebRtcService } from '../webRtcTypes';

import { findStats } from './statsReport';

const POLL_INTERVAL_MS = 500;
const PATH_TIMEOUT_MS = 10_000;

/** The last two follow `PATH_TIMEOUT_MS` without a media path. Attempts continue in both. */
export type LinkStatus =
  'connecting' | 'connected' | 'blocked_without_relay' | 'blocked_with_relay';

export interface MediaDependencies {
  session: SessionConnection;
  webRtc: WebRtcService;
}

interface MediaLinkOptions extends MediaDependencies {
  connectionType: ConnectionType;
  /** How long a connected path may deliver nothing before it is replaced. */
  stallTimeoutMs: number;
  /** Adds the transceivers and data channels to each new peer connection. */
  configurePeerConnection(peerConnection: PeerConnection): void;
  transformAnswer?(sdp: string): string;
  onStatus(status: LinkStatus): void;
  /** Called at every poll while the path is connected. */
  onStats(report: StatsReport): void;
  /** The offer is repeated after `OFFER_TIMEOUT_MS`. */
  onRefusal?(error: AnswerError): void;
}

interface Attempt {
  connectionId: string;
  peerConnection: PeerConnection;
  negotiation: Negotiation;
  hasRelay: boolean;
  receivedByteCount: number;
  /** Counted down by each poll, so that a suspended app does not time out. */
  remainingMs: number;
}

/**
 * Keeps one peer connection to the receiver working by replacing it when it fails. ICE takes 5 s or
 * more to report a dead path, so a stall is detected from stats instead.
 */
export class MediaLink {
  private attempt: Attempt | null = null;
  private status: LinkStatus = 'connecting';
  private outageDurationMs = 0;
  private replacement: 'none' | 'due' | 'in_progress' = 'none';
  private isClosed = false;
  private readonly pollTimer = setInterval(() => this.pollStats(), POLL_INTERVAL_MS);

  constructor(private readonly options: MediaLinkOptions) {
    options.session.on('signal', this.handleSignal, this);
    options.session.on('mediaPathChanged', this.replacePeerConnection, this);
    options.session.on('signalingRestored', this.handleSignalingRestored, this);
    void this.replacePeerConnection();
  }

  /** The current peer connection keeps running until the server has answered `ice-config`. */
  async replacePeerConnection(): Promise<void> {
    if (this.replacement === 'in_progress') {
      return;
    }
    this.replacement = 'in_progress';
    const response = await this.options.session.sendCall('ice-config', {});
    this.replacement = isCallFailure(response) ? 'due' : 'none';
    if (!isCallFailure(response) && !this.isClosed) {
      this.startAttempt(response.iceServers);
    }
  }

  close(): void {
    const { session } = this.options;
    this.isClosed = true;
    clearInterval(this.pollTimer);
    session.off('signal', this.handleSignal, this);
    session.off('mediaPathChanged', this.replacePeerConnection, this);
    session.off('signalingRestored', this.handleSignalingRestored, this);
    if (this.attempt) {
      const { connectionId, negotiation } = this.attempt;
      session.relaySignal({ type: 'ice', payload: { connectionId, closed: true } });
      negotiation.close();
      this.attempt = null;
    }
  }

  private startAttempt(iceServers: IceServer[]): void {
    const { session, webRtc, connectionType } = this.options;
    this.attempt?.negotiation.close();
    this.markDisconnected();

    const connectionId = createUuid();
    const hasRelay = iceServers.some(({ credential }) => credential !== undefined);
    const peerConnection = webRtc.createPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    const negotiation = new Negotiation({
      sendDescription: sdp =>
        session.relaySignal({ type: 'offer', payload: { connectionId, connectionType, sdp } }),
      sendCandidate: candidate =>
        session.relaySignal({ type: 'ice', payload: { connectionId, candidate } }),
      onStateChange: state => this.handleStateChange(state),
    });
    this.attempt = {
      connectionId,
      peerConnection,
      negotiation,
      hasRelay,
      receivedByteCount: 0,
      remainingMs: OFFER_TIMEOUT_MS,
    };
    this.options.configurePeerConnection(peerConnection);
    negotiation.sendOffer(peerConnection).catch(deferToTimeout);
  }

  private handleSignal({ type, payload }: SignalMessage): void {
    const { attempt, options } = this;
    if ((type !== 'answer' && type !== 'ice') || payload.connectionId !== attempt?.connectionId) {
      return;
    }
    if ('sdp' in payload) {
      attempt.remainingMs = PATH_TIMEOUT_MS;
      const sdp = options.transformAnswer?.(payload.sdp) ?? payload.sdp;
      attempt.negotiation.applyAnswer(sdp).catch(deferToTimeout);
    } else if ('candidate' in payload) {
      attempt.negotiation.addRemoteCandidate(payload.candidate);
    } else if ('error' in payload) {
      options.onRefusal?.(payload.error);
    } else {
      attempt.remainingMs = 0;
    }
  }

  private handleStateChange(state: PeerConnectionState): void {
    if (state === 'connected') {
      this.markConnected();
    }
  }

  private handleSignalingRestored(): void {
    if (this.status !== 'connected') {
      // The outage so far says nothing about the media path.
      this.outageDurationMs = 0;
      this.setStatus('connecting');
    }
    if (this.status !== 'connected' || this.replacement === 'due') {
      void this.replacePeerConnection();
    }
  }

  private async pollStats(): Promise<void> {
    const { attempt } = this;
    const report = await attempt?.peerConnection.getStats().catch(() => new Map());
    if (attempt && report && attempt === this.attempt) {
      this.checkProgress(attempt, report);
    }
    if (this.replacement === 'due' && !this.isClosed) {
      await this.replacePeerConnection();
    }
  }

  private checkProgress(attempt: Attempt, report: StatsReport): void {
    const { bytesReceived = 0 } = findStats(report, 'transport');
    const isConnected = attempt.peerConnection.connectionState === 'connected';
    attempt.remainingMs -= POLL_INTERVAL_MS;
    if (isConnected && bytesReceived > attempt.receivedByteCount) {
      attempt.receivedByteCount = bytesReceived;
      attempt.remainingMs = this.options.stallTimeoutMs;
      this.markConnected();
    } else if (attempt.remainingMs <= 0) {
      this.markDisconnected();
      void this.replacePeerConnection();
    }

    if (this.status === 'connected') {
      this.options.onStats(report);
      return;
    }
    this.outageDurationMs += POLL_INTERVAL_MS;
    if (this.outageDurationMs >= PATH_TIMEOUT_MS) {
      this.setStatus(attempt.hasRelay ? 'blocked_with_relay' : 'blocked_without_relay');
    }
  }

  private markConnected(): void {
    this.outageDurationMs = 0;
    this.setStatus('connected');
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

function deferToTimeout(): void {
  // An attempt whose negotiation failed never connects, so its timeout replaces it.
}
