import {
  DECODER_STATS_CHANNEL_LABEL,
  type DecoderStats,
  SNAPSHOT_CHANNEL_LABEL,
} from '../../../common/protocol/dataChannels';
import type { ScreenCapture } from '../DeviceServices';
import { type Quality, QUALITY_PRESETS, type QualityPreset } from '../qualityPresets';
import type {
  DataChannel,
  EncodingParameters,
  PeerConnection,
  StatsReport,
  VideoSender,
} from '../webRtcTypes';

import { pollForFirstFrame } from './firstFramePoll';
import { type LinkStatus, type MediaDependencies, MediaLink } from './MediaLink';
import { createMediaSample, type MediaSample, type StatsReading } from './mediaSample';
import { createQualityState, type QualityState, updateQualityState } from './qualityPolicy';
import {
  addBitrateParameters,
  createEncodingParameters,
  selectCodecPreferences,
} from './senderSettings';
import { findStats } from './statsReport';

// The receiver answers the decoder stats request of every poll, also while video is paused.
const STALL_TIMEOUT_MS = 1500;

interface BroadcastConnectionOptions extends MediaDependencies {
  maxQuality: Quality;
  onStatus(status: LinkStatus): void;
  onSnapshotChannel(channel: DataChannel): void;
  /** Called once, when stats first show a sent frame. */
  onFirstFrame(): void;
  onSample(sample: MediaSample, quality: Quality): void;
}

/** The objects and counters of the current peer connection. */
interface Transport {
  peerConnection: PeerConnection;
  sender: VideoSender;
  /** Each negotiation step replaces the sender's parameters, so they are set afterwards. */
  isNegotiated: boolean;
  appliedLimits: EncodingParameters | null;
  decoderChannel: DataChannel;
  decoder: DecoderStats;
  lastReading: StatsReading | null;
  lastSenderUpdate: Promise<void>;
}

/** Sends a capture to the receiver, and adapts its quality to the network and the codecs. */
export class BroadcastConnection {
  private readonly link: MediaLink;
  private qualityState: QualityState;
  private transport: Transport | null = null;
  private capture: ScreenCapture | null = null;
  /** Of the latest capture, and 0 before the first. */
  private sourceShorterSidePixels = 0;
  private hasSentFrame = false;

  constructor(private readonly options: BroadcastConnectionOptions) {
    const { session, webRtc, maxQuality } = options;
    this.qualityState = createQualityState(maxQuality, webRtc.codecOrder);
    this.link = new MediaLink({
      session,
      webRtc,
      connectionType: 'broadcast',
      stallTimeoutMs: STALL_TIMEOUT_MS,
      configurePeerConnection: peerConnection => this.configurePeerConnection(peerConnection),
      transformAnswer: sdp => addBitrateParameters(sdp, this.getPreset()),
      onStatus: status => this.handleStatus(status),
      onStats: report => this.handleStats(report),
    });
  }

  /** Null stops the video. Resolves once the sender has changed its track. */
  setCapture(capture: ScreenCapture | null): Promise<void> {
    this.capture = capture;
    this.sourceShorterSidePixels = capture?.shorterSidePixels ?? this.sourceShorterSidePixels;
    return this.queueSenderUpdate();
  }

  close(): void {
    this.transport = null;
    this.link.close();
  }

  private getPreset(): QualityPreset {
    return QUALITY_PRESETS[this.qualityState.quality];
  }

  private configurePeerConnection(peerConnection: PeerConnection): void {
    const { webRtc, onSnapshotChannel } = this.options;
    const transceiver = peerConnection.addTransceiver('video', { direction: 'sendonly' });
    transceiver.setCodecPreferences(
      selectCodecPreferences(webRtc.getSenderCodecs(), this.qualityState.codecs),
    );
    // Without options, a channel is unordered on iOS.
    onSnapshotChannel(peerConnection.createDataChannel(SNAPSHOT_CHANNEL_LABEL, { ordered: true }));

    const transport: Transport = {
      peerConnection,
      sender: transceiver.sender,
      isNegotiated: false,
      appliedLimits: null,
      decoderChannel: peerConnection.createDataChannel(DECODER_STATS_CHANNEL_LABEL, {
        ordered: false,
        maxRetransmits: 0,
      }),
      decoder: { framesReceived: 0, framesDecoded: 0, totalDecodeTime: 0 },
      lastReading: null,
      lastSenderUpdate: Promise.resolve(),
    };
    transport.decoderChannel.addEventListener('message', ({ data }) => {
      transport.decoder = JSON.parse(String(data));
    });
    this.transport = transport;
  }

  private handleStatus(status: LinkStatus): void {
    if (status === 'connected' && this.transport) {
      this.transport.isNegotiated = true;
      // A sample that spans an outage would look like a stalled encoder.
      this.transport.lastReading = null;
      void this.queueSenderUpdate();
    }
    this.options.onStatus(status);
  }

  /** Updates run one at a time, because `setParameters` rejects overlapping calls. */
  private async queueSenderUpdate(): Promise<void> {
    const { transport } = this;
    if (transport?.isNegotiated) {
      transport.lastSenderUpdate = transport.lastSenderUpdate.then(() =>
        transport === this.transport ? this.updateSender(transport) : undefined,
      );
      await transport.lastSenderUpdate;
    }
  }

  private async updateSender(transport: Transport): Promise<void> {
    await Promise.allSettled([
      this.applyEncodingLimits(transport),
      // Setting `track.enabled` instead of a null track would end the capture on both platforms.
      transport.sender.replaceTrack(this.capture?.track ?? null),
    ]);
    void pollForFirstFrame(transport.peerConnection, {
      isWaiting: () => transport === this.transport && this.capture !== null && !this.hasSentFrame,
      onStats: report => this.checkFirstFrame(report),
    });
  }

  /** First runs while the picker is open, so that the track need not queue behind this call. */
  private async applyEncodingLimits(transport: Transport): Promise<void> {
    const limits = createEncodingParameters(this.getPreset(), this.sourceShorterSidePixels);
    if (JSON.stringify(limits) !== JSON.stringify(transport.appliedLimits)) {
      const parameters = transport.sender.getParameters();
      parameters.encodings.forEach(encoding => Object.assign(encoding, limits));
      await transport.sender.setParameters(parameters);
      transport.appliedLimits = limits;
    }
  }

  private handleStats(report: StatsReport): void {
    const { transport } = this;
    if (!transport) {
      return;
    }
    if (transport.decoderChannel.readyState === 'open') {
      transport.decoderChannel.send('{}');
    }
    this.checkFirstFrame(report);
    const { lastReading, decoder } = transport;
    transport.lastReading = { timeMs: Date.now(), report, decoder };
    if (lastReading) {
      const sample = createMediaSample(lastReading, transport.lastReading);
      this.adaptQuality(sample);
      this.options.onSample(sample, this.qualityState.quality);
    }
  }

  private checkFirstFrame(report: StatsReport): void {
    if (!this.hasSentFrame && findStats(report, 'outbound-rtp').framesSent) {
      this.hasSentFrame = true;
      this.options.onFirstFrame();
    }
  }

  private adaptQuality(sample: MediaSample): void {
    const { quality, codecs } = this.qualityState;
    this.qualityState = updateQualityState(this.qualityState, sample);
    if (this.qualityState.codecs !== codecs) {
      this.link.replacePeerConnection();
    } else if (this.qualityState.quality !== quality) {
      void this.queueSenderUpdate();
    }
  }
}
