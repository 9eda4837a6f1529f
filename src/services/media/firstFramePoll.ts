import type { PeerConnection, StatsReport } from '../webRtcTypes';

const POLL_INTERVAL_MS = 25;
const MAX_POLL_COUNT = 80;

interface FirstFrameListener {
  /** Returns false once the frame is known, or the peer connection is closed. */
  isWaiting(): boolean;
  onStats(report: StatsReport): void;
}

/**
 * Reads the stats of `peerConnection` often while a first frame is due. Only stats report it, and
 * the link's own poll would do so up to half a second late.
 */
export async function pollForFirstFrame(
  peerConnection: PeerConnection,
  { isWaiting, onStats }: FirstFrameListener,
): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT && isWaiting(); pollCount++) {
    const report = await peerConnection.getStats().catch(() => null);
    if (report && isWaiting()) {
      onStats(report);
    }
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
