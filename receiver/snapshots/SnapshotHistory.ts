import { nanoid } from '@reduxjs/toolkit';

import type { Size } from '../../common/annotation/coordinates';
import { MIN_CONTENT_DURATION_MS } from '../../common/annotation/snapshotDuration';
import type { SnapshotInfo } from '../../common/protocol/dataChannels';

import { countChangedCells, type Fingerprint } from './fingerprint';

export const SAMPLE_INTERVAL_MS = 1000;
const RECENT_SNAPSHOT_COUNT = 10;
// Kept in addition, because ten seconds of scrolling would otherwise evict every slide.
const STABLE_SNAPSHOT_COUNT = 5;

// A blinking caret or the status bar's clock changes no more cells than this.
const MAX_MINOR_CHANGE_CELLS = 16;

export interface Sample extends Size {
  fingerprint: Fingerprint;
  jpeg: ArrayBuffer;
}

interface Snapshot {
  backgroundId: string;
  sample: Sample;
  appearedAt: number;
  durationMs: number;
}

function isSimilar(first: Sample, second: Sample, maxChangedCells: number): boolean {
  const hasSameOrientation = first.width > first.height === second.width > second.height;
  return (
    hasSameOrientation &&
    countChangedCells(first.fingerprint, second.fingerprint) <= maxChangedCells
  );
}

/** The last distinct pictures of one share, and any older one that has strokes, oldest first. */
export class SnapshotHistory {
  private snapshots: Snapshot[] = [];

  constructor(private readonly hasStrokes: (backgroundId: string) => boolean) {}

  addSample(sample: Sample, sampledAt: number): void {
    const newest = this.snapshots.at(-1);
    if (newest && this.continuesSnapshot(newest, sample)) {
      newest.durationMs += SAMPLE_INTERVAL_MS;
      // The encoder sharpens a static picture over time, so the latest sample is the best one.
      newest.sample = sample;
      return;
    }
    // A picture that returns keeps its ID, and with it its strokes.
    const earlier = this.snapshots.find(snapshot => isSimilar(snapshot.sample, sample, 0));
    const backgroundId = earlier?.backgroundId ?? nanoid();
    const snapshots = [
      ...this.snapshots.filter(snapshot => snapshot !== earlier),
      { backgroundId, sample, appearedAt: sampledAt, durationMs: 0 },
    ];
    const stableSnapshots = snapshots.filter(
      ({ durationMs }) => durationMs >= MIN_CONTENT_DURATION_MS,
    );
    const retained = [
      ...snapshots.slice(-RECENT_SNAPSHOT_COUNT),
      ...stableSnapshots.slice(-STABLE_SNAPSHOT_COUNT),
    ];
    this.snapshots = snapshots.filter(
      snapshot => retained.includes(snapshot) || this.hasStrokes(snapshot.backgroundId),
    );
  }

  listSnapshots(now: number): SnapshotInfo[] {
    return this.snapshots.map(({ backgroundId, appearedAt, durationMs, sample }) => ({
      backgroundId,
      ageMs: Math.round(now - appearedAt),
      durationMs,
      width: sample.width,
      height: sample.height,
    }));
  }

  getJpeg(backgroundId: string): ArrayBuffer | null {
    const snapshot = this.snapshots.find(candidate => candidate.backgroundId === backgroundId);
    return snapshot?.sample.jpeg ?? null;
  }

  /** The content under existing strokes must not change, even in a minor way. */
  private continuesSnapshot(snapshot: Snapshot, sample: Sample): boolean {
    const maxChangedCells = this.hasStrokes(snapshot.backgroundId) ? 0 : MAX_MINOR_CHANGE_CELLS;
    return isSimilar(snapshot.sample, sample, maxChangedCells);
  }
}
