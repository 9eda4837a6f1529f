// The subset of WebRTC that the app uses. react-native-webrtc and browsers both provide it.
import type { IceServer } from '../../common/protocol/calls';
import type { NegotiablePeerConnection } from '../../common/webrtc/peerConnection';

export type VideoCodec = 'H264' | 'AV1' | 'VP8';

export interface VideoTrack {
  readonly id: string;
}

export interface CodecCapability {
  readonly mimeType: string;
}

export interface EncodingParameters {
  active?: boolean;
  maxBitrate?: number | null;
  maxFramerate?: number | null;
  scaleResolutionDownBy?: number | null;
}

export interface SendParameters {
  encodings: EncodingParameters[];
}

export interface VideoSender {
  replaceTrack(track: VideoTrack | null): Promise<void>;
  /** Mutate the result and pass that same instance to `setParameters`. */
  getParameters(): SendParameters;
  setParameters(parameters: SendParameters): Promise<void>;
}

export interface VideoTransceiver {
  readonly sender: VideoSender;
  readonly receiver: { readonly track: VideoTrack | null };
  setCodecPreferences(codecs: CodecCapability[]): void;
}

export interface DataChannel {
  readonly readyState: string;
  /** Check `readyState` first. */
  send(data: string): void;
  addEventListener(type: 'open' | 'close', listener: () => void): void;
  /** `data` is a string or an `ArrayBuffer`. */
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
}

export type StatsReport = ReadonlyMap<string, { type: string }>;

export interface PeerConnection extends NegotiablePeerConnection {
  addTransceiver(kind: 'video', init: { direction: 'sendonly' | 'recvonly' }): VideoTransceiver;
  createDataChannel(
    label: string,
    init: { ordered: boolean; maxRetransmits?: number },
  ): DataChannel;
  getStats(): Promise<StatsReport>;
}

export interface PeerConnectionConfiguration {
  iceServers: IceServer[];
  bundlePolicy: 'max-bundle';
}

export interface WebRtcService {
  /** Codecs to send with on this platform, most preferred first. */
  codecOrder: readonly VideoCodec[];
  /** May mutate `configuration`. */
  createPeerConnection(configuration: PeerConnectionConfiguration): PeerConnection;
  getSenderCodecs(): CodecCapability[];
}
