import {
  DECODER_STATS_CHANNEL_LABEL,
  SNAPSHOT_CHANNEL_LABEL,
} from '../../common/protocol/dataChannels';
import type { AuthoredStroke } from '../annotation/authoredStroke';
import type { MediaEndpoint } from '../connections/ConnectionRegistry';
import { serveSnapshots } from '../snapshots/snapshotChannel';
import { SnapshotHistory } from '../snapshots/SnapshotHistory';
import { startSampling } from '../snapshots/startSampling';
import type { ShareView } from '../store/stageSlice';

import { Background } from './Background';
import { readDecoderStats, serveDecoderStats } from './decoderStats';
import { VideoFeed } from './VideoFeed';

/** Everything that the display holds for one slot holder, across replaced connections. */
export class Share implements MediaEndpoint {
  readonly feed: VideoFeed;
  readonly background: Background;

  private readonly history: SnapshotHistory;
  private readonly stopSampling: () => void;
  private peerConnection: RTCPeerConnection | null = null;
  private sampledFrameCount = 0;

  constructor(
    private readonly deviceId: string,
    getStrokes: (backgroundId: string) => AuthoredStroke[],
    onChange: () => void,
  ) {
    this.feed = new VideoFeed(onChange);
    this.history = new SnapshotHistory(backgroundId => getStrokes(backgroundId).length > 0);
    this.background = new Background(this.history, getStrokes, onChange);
    this.stopSampling = startSampling(() => this.captureNewFrame(), this.history);
  }

  getView(): ShareView {
    const shown = this.feed.isPaused ? null : this.background.shown;
    return {
      deviceId: this.deviceId,
      status: shown ? 'background' : this.feed.status,
      contentSize: shown?.size ?? this.feed.size,
    };
  }

  attachConnection(peerConnection: RTCPeerConnection): void {
    this.peerConnection = peerConnection;
    // Playing ahead of `connected` ensures that the first frame is not missed.
    peerConnection.addEventListener('track', () => this.setConnected(true));
    peerConnection.addEventListener('datachannel', ({ channel }) => {
      if (channel.label === DECODER_STATS_CHANNEL_LABEL) {
        serveDecoderStats(channel, peerConnection);
      } else if (channel.label === SNAPSHOT_CHANNEL_LABEL) {
        serveSnapshots(channel, this.history, backgroundId => {
          if (peerConnection === this.peerConnection) {
            void this.background.show(backgroundId);
          }
        });
      }
    });
  }

  setConnected(isConnected: boolean): void {
    const track = this.peerConnection?.getReceivers()[0]?.track;
    this.feed.setTrack(isConnected && track ? track : null);
  }

  detachConnection(): void {
    this.peerConnection = null;
    this.feed.setTrack(null);
    void this.background.show(null);
  }

  dispose(): void {
    this.stopSampling();
  }

  /** Returns null when no frame has been decoded since the previous call. */
  private async captureNewFrame(): Promise<VideoFrame | null> {
    if (!this.peerConnection || this.feed.status !== 'live') {
      return null;
    }
    const { framesDecoded } = await readDecoderStats(this.peerConnection);
    const hasNewFrame = framesDecoded !== this.sampledFrameCount;
    this.sampledFrameCount = framesDecoded;
    return hasNewFrame && this.feed.status === 'live' ? new VideoFrame(this.feed.video) : null;
  }
}
