import type { IceCandidate } from '../protocol/negotiation';

export type PeerConnectionState =
  'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';

interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

/** The part of `RTCPeerConnection` that negotiation needs, in a browser or on the phone. */
export interface NegotiablePeerConnection {
  readonly connectionState: PeerConnectionState;
  createOffer(): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  addEventListener(
    type: 'icecandidate',
    listener: (event: { candidate: { toJSON(): IceCandidate } | null }) => void,
  ): void;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  close(): void;
}
