import type { AnswerError } from '../../common/protocol/negotiation';
import type { MediaEndpoint } from '../connections/ConnectionRegistry';
import { selectParticipant } from '../store/sessionSlice';
import type { ReceiverStore } from '../store/store';

import { Compositor } from './Compositor';
import type { Scene } from './Scene';
import { canAdmitViewer, getViewerQuality } from './viewerPolicy';

/** Admits viewers, and runs the compositor only while there are any. */
export class ViewerRegistry {
  private viewerCount = 0;
  private compositor: Compositor | null = null;

  constructor(
    private readonly store: ReceiverStore,
    private readonly scene: Scene,
    private readonly onViewerLoss: (deviceId: string) => void,
  ) {}

  admitViewer(deviceId: string): MediaEndpoint | AnswerError {
    const state = this.store.getState();
    const participant = selectParticipant(state, deviceId);
    if (!participant) {
      return 'forbidden';
    }
    if (!canAdmitViewer(participant, state.session.controllerId, this.viewerCount)) {
      return 'viewer_limit';
    }
    this.setViewerCount(this.viewerCount + 1);
    return {
      attachConnection: peerConnection => this.compositor?.addTrackTo(peerConnection),
      setConnected: isConnected =>
        isConnected ? this.compositor?.refreshPicture() : this.onViewerLoss(deviceId),
      detachConnection: () => {
        this.setViewerCount(this.viewerCount - 1);
        this.onViewerLoss(deviceId);
      },
    };
  }

  private setViewerCount(viewerCount: number): void {
    this.viewerCount = viewerCount;
    if (viewerCount === 0) {
      this.compositor?.dispose();
      this.compositor = null;
    } else {
      this.compositor ??= new Compositor(this.scene, () => getViewerQuality(this.viewerCount));
    }
  }
}
