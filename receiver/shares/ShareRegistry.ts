import { NO_SLOT, type Participant } from '../../common/protocol/session';
import type { AuthoredStroke } from '../annotation/authoredStroke';
import { setShareViews } from '../store/stageSlice';
import type { ReceiverStore } from '../store/store';

import { Share } from './Share';

/** Holds one `Share` for each slot holder, and publishes their views to the store. */
export class ShareRegistry {
  private readonly shares = new Map<string, Share>();

  constructor(
    private readonly store: ReceiverStore,
    private readonly getStrokes: (deviceId: string, backgroundId: string) => AuthoredStroke[],
  ) {}

  getShare(deviceId: string): Share | undefined {
    return this.shares.get(deviceId);
  }

  applyParticipants(participants: Participant[]): void {
    const holders = participants.filter(({ slot }) => slot !== NO_SLOT);
    for (const [deviceId, share] of this.shares) {
      if (!holders.some(holder => holder.deviceId === deviceId)) {
        share.dispose();
        this.shares.delete(deviceId);
      }
    }
    for (const { deviceId, paused } of holders) {
      const share = this.getShare(deviceId) ?? this.addShare(deviceId);
      share.feed.setPaused(paused);
    }
    this.publishViews();
  }

  private addShare(deviceId: string): Share {
    const share = new Share(
      deviceId,
      backgroundId => this.getStrokes(deviceId, backgroundId),
      () => this.publishViews(),
    );
    this.shares.set(deviceId, share);
    return share;
  }

  private publishViews(): void {
    this.store.dispatch(setShareViews(Array.from(this.shares.values(), share => share.getView())));
  }
}
