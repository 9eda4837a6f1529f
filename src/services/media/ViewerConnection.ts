import type { Size } from '../../../common/annotation/coordinates';
import type { AnswerError } from '../../../common/protocol/negotiation';
import type { PeerConnection, StatsReport, VideoTrack, VideoTransceiver } from '../webRtcTypes';

import { pollForFirstFrame } from './firstFramePoll';
import { type LinkStatus, type MediaDependencies, MediaLink } from './MediaLink';
import { findStats } from './statsReport';

// The receiver sends two frames a second while the display is static.
const STALL_TIMEOUT_MS = 3000;

export type ViewerStatus = LinkStatus | AnswerError;

export interface ViewerVideo extends Size {
  track: VideoTrack;
}

interface ViewerConnectionOptions extends MediaDependencies {
  onStatus(status: ViewerStatus): void;
  /** Null while there is no decoded frame to show. */
  onVideo(video: ViewerVideo | null): void;
}

/** Receives the display's picture. */
export class ViewerConnection {
  private readonly link: MediaLink;
  private peerConnection: PeerConnection | null = null;
  private transceiver: VideoTransceiver | null = null;
  private video: ViewerVideo | null = null;

  constructor(private readonly options: ViewerConnectionOptions) {
    this.link = new MediaLink({
      session: options.session,
      webRtc: options.webRtc,
      connectionType: 'viewer',
      stallTimeoutMs: STALL_TIMEOUT_MS,
      configurePeerConnection: peerConnection => {
        this.peerConnection = peerConnection;
        this.transceiver = peerConnection.addTransceiver('video', { direction: 'recvonly' });
        this.setVideo(null);
      },
      onStatus: status => this.handleStatus(status),
      onRefusal: options.onStatus,
      onStats: report => this.handleStats(report),
    });
  }

  close(): void {
    this.peerConnection = null;
    this.link.close();
  }

  private handleStatus(status: LinkStatus): void {
    const { peerConnection } = this;
    if (status === 'connected' && peerConnection) {
      void pollForFirstFrame(peerConnection, {
        isWaiting: () => peerConnection === this.peerConnection && !this.video,
        onStats: report => this.handleStats(report),
      });
    }
    this.options.onStatus(status);
  }

  // The size comes from stats, because the native video view reports it differently per platform.
  private handleStats(report: StatsReport): void {
    const { frameWidth: width, frameHeight: height } = findStats(report, 'inbound-rtp');
    const track = this.transceiver?.receiver.track;
    if (track && width && height && (width !== this.video?.width || height !== this.video.height)) {
      this.setVideo({ track, width, height });
    }
  }

  private setVideo(video: ViewerVideo | null): void {
    this.video = video;
    this.options.onVideo(video);
  }
}
