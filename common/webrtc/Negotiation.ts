import type { IceCandidate } from '../protocol/negotiation';

import type { NegotiablePeerConnection, PeerConnectionState } from './peerConnection';

export interface NegotiationCallbacks {
  /** Called once with the local offer or answer, ahead of every `sendCandidate`. */
  sendDescription(sdp: string): void;
  sendCandidate(candidate: IceCandidate): void;
  onStateChange(state: PeerConnectionState): void;
}

/**
 * One side of a single offer and answer exchange. It can be created before its peer connection,
 * so that it queues the candidates that arrive while the ICE configuration is being fetched.
 *
 * `isClosed` is checked after every await: react-native-webrtc crashes on Android when a closed
 * peer connection is used.
 */
export class Negotiation {
  private peerConnection: NegotiablePeerConnection | null = null;
  private queuedCandidates: IceCandidate[] = [];
  private hasRemoteDescription = false;
  private isClosed = false;

  constructor(private readonly callbacks: NegotiationCallbacks) {}

  /** Takes ownership of `peerConnection`. */
  async sendOffer(peerConnection: NegotiablePeerConnection): Promise<void> {
    this.attachPeerConnection(peerConnection);
    if (!this.isClosed) {
      await this.setLocalDescription('offer', await peerConnection.createOffer());
    }
  }

  /** Takes ownership of `peerConnection`. */
  async sendAnswer(peerConnection: NegotiablePeerConnection, offerSdp: string): Promise<void> {
    this.attachPeerConnection(peerConnection);
    await this.setRemoteDescription('offer', offerSdp);
    if (!this.isClosed) {
      await this.setLocalDescription('answer', await peerConnection.createAnswer());
    }
  }

  applyAnswer(sdp: string): Promise<void> {
    return this.setRemoteDescription('answer', sdp);
  }

  addRemoteCandidate(candidate: IceCandidate): void {
    if (!this.hasRemoteDescription) {
      this.queuedCandidates.push(candidate);
      return;
    }
    this.peerConnection?.addIceCandidate(candidate).catch(() => {
      // ICE continues with the other candidates, and reports `failed` when none works.
    });
  }

  close(): void {
    this.isClosed = true;
    this.peerConnection?.close();
    this.peerConnection = null;
  }

  private attachPeerConnection(peerConnection: NegotiablePeerConnection): void {
    if (this.isClosed) {
      peerConnection.close();
      return;
    }
    this.peerConnection = peerConnection;
    peerConnection.addEventListener('icecandidate', ({ candidate }) => {
      if (candidate && !this.isClosed) {
        this.callbacks.sendCandidate(candidate.toJSON());
      }
    });
    peerConnection.addEventListener('connectionstatechange', () => {
      if (!this.isClosed) {
        this.callbacks.onStateChange(peerConnection.connectionState);
      }
    });
  }

  private async setLocalDescription(
    type: 'offer' | 'answer',
    { sdp = '' }: { sdp?: string },
  ): Promise<void> {
    if (this.peerConnection) {
      // Gathering starts with setLocalDescription, so sending first keeps the SDP ahead.
      this.callbacks.sendDescription(sdp);
      await this.peerConnection.setLocalDescription({ type, sdp });
    }
  }

  private async setRemoteDescription(type: 'offer' | 'answer', sdp: string): Promise<void> {
    await this.peerConnection?.setRemoteDescription({ type, sdp });
    this.hasRemoteDescription = true;
    this.queuedCandidates.splice(0).forEach(candidate => this.addRemoteCandidate(candidate));
  }
}
