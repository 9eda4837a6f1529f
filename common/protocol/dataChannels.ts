import * as v from 'valibot';

import { identifierSchema } from './fields';

/** Ordered and reliable. The phone opens it on the broadcast connection. */
export const SNAPSHOT_CHANNEL_LABEL = 'snapshots';
export const SNAPSHOT_CHUNK_BYTES = 16 * 1024;

export const WHITEBOARD_BACKGROUND_ID = 'whiteboard';
export const WHITEBOARD_SIZE = { width: 1600, height: 1200 };
export const WHITEBOARD_COLOR = '#ffffff';

export const snapshotRequestSchema = v.variant('action', [
  v.object({ action: v.literal('list-snapshots') }),
  v.object({ action: v.literal('get-snapshot'), backgroundId: identifierSchema }),
  v.object({ action: v.literal('show-background'), backgroundId: v.nullable(identifierSchema) }),
]);
export type SnapshotRequest = v.InferOutput<typeof snapshotRequestSchema>;

/** One element of the reply to `list-snapshots`, which is ordered from oldest to newest. */
export interface SnapshotInfo {
  backgroundId: string;
  /** Time since this picture appeared in the video. */
  ageMs: number;
  /** How long the picture stayed in the video. */
  durationMs: number;
  width: number;
  height: number;
}

/** The reply to `get-snapshot`, ahead of the JPEG. `byteLength` is 0 for an unknown snapshot. */
export interface SnapshotHeader {
  backgroundId: string;
  byteLength: number;
}

/**
 * Unordered and unreliable. The phone opens it on the broadcast connection, and the receiver
 * replies to any message with `DecoderStats`.
 */
export const DECODER_STATS_CHANNEL_LABEL = 'decoder-stats';

/** Cumulative counters of the receiver's `inbound-rtp` stats. */
export interface DecoderStats {
  framesReceived: number;
  framesDecoded: number;
  /** Seconds. */
  totalDecodeTime: number;
}
