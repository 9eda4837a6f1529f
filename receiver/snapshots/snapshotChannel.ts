import * as v from 'valibot';

import {
  SNAPSHOT_CHUNK_BYTES,
  type SnapshotHeader,
  snapshotRequestSchema,
} from '../../common/protocol/dataChannels';

import type { SnapshotHistory } from './SnapshotHistory';

// Half of Chromium's send buffer, above which `send` would throw in the middle of a JPEG.
const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;

const messageSchema = v.pipe(v.string(), v.parseJson(), snapshotRequestSchema);

function sendSnapshot(channel: RTCDataChannel, backgroundId: string, jpeg: ArrayBuffer): void {
  const header: SnapshotHeader = { backgroundId, byteLength: jpeg.byteLength };
  channel.send(JSON.stringify(header));
  for (let offset = 0; offset < jpeg.byteLength; offset += SNAPSHOT_CHUNK_BYTES) {
    channel.send(jpeg.slice(offset, offset + SNAPSHOT_CHUNK_BYTES));
  }
}

/** Replies synchronously, so that replies keep the order of their requests. */
export function serveSnapshots(
  channel: RTCDataChannel,
  history: SnapshotHistory,
  showBackground: (backgroundId: string | null) => void,
): void {
  channel.addEventListener('close', () => showBackground(null));
  channel.addEventListener('message', ({ data }) => {
    const { success, output: request } = v.safeParse(messageSchema, data);
    if (!success || channel.readyState !== 'open') {
      return;
    }
    switch (request.action) {
      case 'list-snapshots':
        channel.send(JSON.stringify(history.listSnapshots(performance.now())));
        break;
      case 'get-snapshot': {
        const hasCapacity = channel.bufferedAmount < MAX_BUFFERED_BYTES;
        const jpeg = hasCapacity ? history.getJpeg(request.backgroundId) : null;
        sendSnapshot(channel, request.backgroundId, jpeg ?? new ArrayBuffer(0));
        break;
      }
      case 'show-background':
        showBackground(request.backgroundId);
        break;
    }
  });
}
