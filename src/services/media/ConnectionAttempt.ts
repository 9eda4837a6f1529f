import { v4 as createUuid } from 'uuid';

import type { IceServer } from '../../../common/protocol/calls';
import { OFFER_TIMEOUT_MS } from '../../../common/protocol/limits';
import type { AnswerError, ConnectionType } from '../../../common/protocol/negotiation';
import type { SignalMessage } from '../../../common/protocol/signals';
import { Negotiation } from '../../../common/webrtc/Negotiation';
import type { SessionConnection } from '../session/SessionConnection';
import type { PeerConnection, StatsReport, WebRtcService } from '../webRtcTypes';

import { findStats } from './statsReport';

export const POLL_INTERVAL_MS = 500;

export interface AttemptOptions {
  session: SessionConnection;
  webRtc: WebRtcService;
  connectionType: ConnectionType;
  /** How long a connected path may deliver nothing before the attempt expires. */
  stallTimeoutMs: number;
  /** Adds the transceivers and data channels to each new peer connection. */
  configurePeerConnection(peerConnection: PeerConnection): void;
  transformAnswer?(sdp: string): string;
}

interface AttemptParameters {
  iceServers: IceServer[];
  /** How long ICE may take after the answer. */
  connectTimeoutMs: number;
  onConnect(): void;
  onRefusal(error: AnswerError): void;
}

export interface AttemptProgress {
  /** An `expired` attempt stays open, and is `receiving` again if its path returns. */
  state: 'receiving' | 'waiting' | 'expired';
  report: StatsReport;
}

function deferToTimeout(): void {
  // An attempt whose negotiation failed never connects, so it expires.
}

/**
 * One peer connection to the receiver. ICE takes 5 s or more to report a dead path, so a stall is
 * detected from stats instead.
 */
export class ConnectionAttempt {
  readonly connectionId = createUuid();
  readonly hasRelay: boolean;
  private readonly peerConnection: PeerConnection;
  private readonly negotiation: Negotiation;
  private receivedByteCount = 0;
  /** Counted down by each poll, so that a suspended app does not time out. */
  private remainingMs = OFFER_TIMEOUT_MS;
  private isPolling = false;

  constructor(
    private readonly options: AttemptOptions,
    private readonly parameters: AttemptParameters,
  ) {
    const { session, webRtc, connectionType } = options;
    const { iceServers, onConnect } = parameters;
    const { connectionId } = this;
    this.hasRelay = iceServers.some(({ credential }) => credential !== undefined);
    this.peerConnection = webRtc.createPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    this.negotiation = new Negotiation({
      sendDescription: sdp =>
        session.relaySignal({ type: 'offer', payload: { connectionId, connectionType, sdp } }),
      sendCandidate: candidate =>
        session.relaySignal({ type: 'ice', payload: { connectionId, candidate } }),
      onStateChange: state => {
        if (state === 'connected') {
          this.remainingMs = options.stallTimeoutMs;
          onConnect();
        }
      },
    });
    options.configurePeerConnection(this.peerConnection);
    this.negotiation.sendOffer(this.peerConnection).catch(deferToTimeout);
  }

  handleSignal({ type, payload }: SignalMessage): void {
    if ((type !== 'answer' && type !== 'ice') || payload.connectionId !== this.connectionId) {
      return;
    }
    if ('sdp' in payload) {
      this.remainingMs = this.parameters.connectTimeoutMs;
      const sdp = this.options.transformAnswer?.(payload.sdp) ?? payload.sdp;
      this.negotiation.applyAnswer(sdp).catch(deferToTimeout);
    } else if ('candidate' in payload) {
      this.negotiation.addRemoteCandidate(payload.candidate);
    } else if ('error' in payload) {
      this.parameters.onRefusal(payload.error);
    } else {
      this.remainingMs = 0;
    }
  }

  /**
   * Call it every `POLL_INTERVAL_MS`. Resolves to null while the previous call is pending: a busy
   * device would answer both with one report, which looks like a stall.
   */
  async pollProgress(): Promise<AttemptProgress | null> {
    if (this.isPolling) {
      return null;
    }
    this.isPolling = true;
    const report = await this.peerConnection.getStats().catch((): StatsReport => new Map());
    this.isPolling = false;

    const { bytesReceived = 0 } = findStats(report, 'transport');
    const isConnected = this.peerConnection.connectionState === 'connected';
    if (isConnected && bytesReceived > this.receivedByteCount) {
      this.receivedByteCount = bytesReceived;
      this.remainingMs = this.options.stallTimeoutMs;
      return { state: 'receiving', report };
    }
    this.remainingMs -= POLL_INTERVAL_MS;
    return { state: this.remainingMs > 0 ? 'waiting' : 'expired', report };
  }

  close(): void {
    this.negotiation.close();
  }
}
