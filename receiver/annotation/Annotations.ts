import type { StrokeAppend, StrokeRefusal } from '../../common/protocol/strokes';
import { watchState } from '../../common/watchState';
import type { Background } from '../shares/Background';
import type { DisplayClient } from '../signaling/DisplayClient';
import { selectParticipant } from '../store/sessionSlice';
import { selectDisplayArea } from '../store/stageSelectors';
import type { ReceiverStore } from '../store/store';
import type { ScreenShare } from '../viewers/ScreenShare';

import type { AuthoredStroke } from './authoredStroke';
import { StrokeBoard } from './StrokeBoard';
import { StrokeLayer } from './StrokeLayer';

/** Decides who may draw where, and routes the strokes of the board to their layers. */
export class Annotations {
  readonly displayLayer = new StrokeLayer();
  readonly board: StrokeBoard;

  constructor(
    client: DisplayClient,
    private readonly store: ReceiverStore,
    private readonly screenShare: ScreenShare,
    /** Returns undefined when `deviceId` holds no slot. */
    private readonly getBackground: (deviceId: string) => Background | undefined,
  ) {
    this.board = new StrokeBoard({
      isModerator: authorId => this.isModerator(authorId),
      findRefusal: (authorId, edit) => this.findRefusal(authorId, edit),
      sendSync: (to, payload) => client.relaySignal({ type: 'stroke', to, payload }),
      onAppend: (stroke, isFinished) => this.handleAppend(stroke, isFinished),
      onRemove: strokes => this.handleRemove(strokes),
    });
    this.displayLayer.setAspectRatio(selectDisplayArea(store.getState()));
    watchState(store, selectDisplayArea, area => this.displayLayer.setAspectRatio(area));
    // Starting or stopping the screen share replaces the picture that the strokes refer to.
    watchState(
      store,
      state => state.stage.screenShare.status === 'off',
      () => this.clearDisplay(),
    );
  }

  getBackgroundStrokes(authorId: string, backgroundId: string): AuthoredStroke[] {
    return this.board
      .getAuthorStrokes(authorId)
      .filter(stroke => stroke.backgroundId === backgroundId);
  }

  clearDisplay(): void {
    this.board.removeStrokes((_, target) => target === 'display');
  }

  clearAll(): void {
    this.board.removeStrokes(() => true);
  }

  /** Removes the strokes of authors who have left, and those on shares that have ended. */
  removeOrphanedStrokes(): void {
    this.board.removeAuthors(authorId => !selectParticipant(this.store.getState(), authorId));
    this.board.removeStrokes(
      (authorId, target) => target === 'sender' && !this.getBackground(authorId),
    );
  }

  private isModerator(deviceId: string): boolean {
    return selectParticipant(this.store.getState(), deviceId)?.role === 'moderator';
  }

  private findRefusal(authorId: string, edit: StrokeAppend): StrokeRefusal | null {
    const { stroke, backgroundId } = edit;
    if (stroke.target === 'sender') {
      const isAvailable = backgroundId && this.getBackground(authorId)?.isAvailable(backgroundId);
      return isAvailable ? null : 'forbidden';
    }
    const mayDraw = this.store.getState().session.drawingAllowed || this.isModerator(authorId);
    if (!mayDraw || backgroundId) {
      return 'forbidden';
    }
    return this.screenShare.isReceiverHidden() ? 'receiver_hidden' : null;
  }

  private handleAppend(stroke: AuthoredStroke, isFinished: boolean): void {
    if (stroke.target === 'display') {
      this.screenShare.freezeFrame();
    }
    const author = selectParticipant(this.store.getState(), stroke.authorId);
    const layer = this.findLayer(stroke);
    layer?.updateStroke(stroke, author?.displayName ?? '');
    if (isFinished) {
      layer?.finishStroke(stroke.authorId);
    }
  }

  private handleRemove(strokes: AuthoredStroke[]): void {
    strokes.forEach(stroke => this.findLayer(stroke)?.removeStroke(stroke));
    if (this.board.getDisplayStrokes().length === 0) {
      this.screenShare.unfreezeFrame();
    }
  }

  /** Returns undefined for a stroke on a background that is not shown. */
  private findLayer({ authorId, target, backgroundId }: AuthoredStroke): StrokeLayer | undefined {
    if (target === 'display') {
      return this.displayLayer;
    }
    const background = this.getBackground(authorId);
    return background?.shown?.backgroundId === backgroundId ? background?.strokeLayer : undefined;
  }
}
