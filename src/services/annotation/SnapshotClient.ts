import { EventEmitter } from 'eventemitter3';

import type {
  SnapshotHeader,
  SnapshotInfo,
  SnapshotRequest,
} from '../../../common/protocol/dataChannels';
import type { DataChannel } from '../webRtcTypes';

interface SnapshotEvents {
  /** Requests sent before this event may have been lost. */
  open: () => void;
  list: (snapshots: SnapshotInfo[]) => void;
  /** `jpeg` is empty when the receiver no longer has the snapshot. */
  image: (backgroundId: string, jpeg: Uint8Array) => void;
}

interface Download {
  backgroundId: string;
  jpeg: Uint8Array;
  receivedByteCount: number;
}

/** The phone's end of the `snapshots` data channel. It outlives each peer connection. */
export class SnapshotClient extends EventEmitter<SnapshotEvents> {
  private channel: DataChannel | null = null;
  private download: Download | null = null;
  private shownBackgroundId: string | null = null;

  setChannel(channel: DataChannel | null): void {
    this.channel = channel;
    channel?.addEventListener('open', () => {
      this.showBackground(this.shownBackgroundId);
      this.emit('open');
    });
    channel?.addEventListener('message', ({ data }) => {
      if (channel === this.channel) {
        this.handleMessage(data);
      }
    });
  }

  requestList(): void {
    this.sendRequest({ action: 'list-snapshots' });
  }

  requestImage(backgroundId: string): void {
    this.sendRequest({ action: 'get-snapshot', backgroundId });
  }

  /** Null returns the slot to live video. */
  showBackground(backgroundId: string | null): void {
    this.shownBackgroundId = backgroundId;
    this.sendRequest({ action: 'show-background', backgroundId });
  }

  private sendRequest(request: SnapshotRequest): void {
    if (this.channel?.readyState === 'open') {
      this.channel.send(JSON.stringify(request));
    }
  }

  private handleMessage(data: unknown): void {
    if (typeof data !== 'string') {
      this.appendChunk(new Uint8Array(data as ArrayBuffer));
      return;
    }
    const reply: SnapshotInfo[] | SnapshotHeader = JSON.parse(data);
    if (Array.isArray(reply)) {
      this.emit('list', reply);
      return;
    }
    const { backgroundId, byteLength } = reply;
    this.download = { backgroundId, jpeg: new Uint8Array(byteLength), receivedByteCount: 0 };
    this.emitCompletedDownload(this.download);
  }

  private appendChunk(chunk: Uint8Array): void {
    if (this.download) {
      this.download.jpeg.set(chunk, this.download.receivedByteCount);
      this.download.receivedByteCount += chunk.length;
      this.emitCompletedDownload(this.download);
    }
  }

  private emitCompletedDownload({ backgroundId, jpeg, receivedByteCount }: Download): void {
    if (receivedByteCount === jpeg.length) {
      this.download = null;
      this.emit('image', backgroundId, jpeg);
    }
  }
}
