import { MIN_CONTENT_DURATION_MS } from '../../../common/annotation/snapshotDuration';
import type { SnapshotInfo } from '../../../common/protocol/dataChannels';

/**
 * Returns the snapshot that the presenter most likely wants to annotate: the newest that stayed on
 * screen before the app came to the foreground. `snapshots` is ordered from oldest to newest.
 */
export function selectInitialSnapshot(
  snapshots: SnapshotInfo[],
  timeInForegroundMs: number,
): SnapshotInfo | undefined {
  const candidates = snapshots.filter(
    ({ ageMs, durationMs }) =>
      Math.min(durationMs, ageMs - timeInForegroundMs) >= MIN_CONTENT_DURATION_MS,
  );
  return candidates.at(-1) ?? snapshots.at(-1);
}
