import type { Size } from '../../../common/annotation/coordinates';
import type { AnswerError } from '../../../common/protocol/negotiation';
import type { StatsReport, VideoTrack, VideoTransceiver } from '../webRtcTypes';

import { type LinkStatus, type MediaDependencies, MediaLink } from './MediaLink';
import { findStats } from './statsReport';

// The receiver sends about one frame a second while the display is static.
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
  private transceiver: VideoTransceiver | null = null;
  private video: ViewerVideo | null = null;

  constructor(private readonly options: ViewerConnectionOptions) {
    this.link = new MediaLink({
      session: options.session,
      webRtc: options.webRtc,
      connectionType: 'viewer',
      stallTimeoutMs: STALL_TIMEOUT_MS,
      configurePeerConnection: peerConnection => {
        this.transceiver = peerConnection.addTransceiver('video', { direction: 'recvonly' });
        this.setVideo(null);
      },
      onStatus: options.onStatus,
      onRefusal: options.onStatus,
      onStats: report => this.handleStats(report),
    });
  }

  close(): void {
    this.link.close();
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
