import { MIN_CONTENT_DURATION_MS } from '../../../common/annotation/snapshotDuration';
import type { SnapshotInfo } from '../../../common/protocol/dataChannels';

/** A longer run of changing pictures is scrolling or a video, not the way back to this app. */
const MAX_APP_SWITCH_DURATION_MS = 6000;

/**
 * Returns the snapshot that the presenter most likely wants to annotate: what was on screen before
 * the switch to this app. `snapshots` is ordered from oldest to newest.
 */
export function selectInitialSnapshot(
  snapshots: SnapshotInfo[],
  timeInForegroundMs: number,
): SnapshotInfo | undefined {
  const earlierSnapshots = snapshots.filter(
    ({ ageMs }) => ageMs - timeInForegroundMs >= MIN_CONTENT_DURATION_MS,
  );
  const stableSnapshots = earlierSnapshots.filter(
    ({ ageMs, durationMs }) =>
      durationMs >= MIN_CONTENT_DURATION_MS &&
      ageMs - durationMs - timeInForegroundMs <= MAX_APP_SWITCH_DURATION_MS,
  );
  return stableSnapshots.at(-1) ?? earlierSnapshots.at(-1) ?? snapshots.at(-1);
}
