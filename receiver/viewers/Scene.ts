import type { Rectangle, Size } from '../../common/annotation/coordinates';
import { darkPalette } from '../../common/theme/palettes';
import type { StrokeLayer } from '../annotation/StrokeLayer';
import type { ShareRegistry } from '../shares/ShareRegistry';
import { selectDisplayArea, selectVisibleSlots } from '../store/stageSelectors';
import type { ReceiverStore } from '../store/store';

import { drawEmptyStage, drawImages, drawPointer, drawSlot, fillRectangle } from './sceneDrawing';
import type { ScreenShare } from './ScreenShare';

/** The picture that viewers see: the display area, without the join details and the controls. */
export class Scene {
  constructor(
    private readonly store: ReceiverStore,
    private readonly shares: ShareRegistry,
    private readonly screenShare: ScreenShare,
    private readonly displayLayer: StrokeLayer,
  ) {}

  getSize(): Size {
    const { width, height } = selectDisplayArea(this.store.getState());
    return { width, height };
  }

  /** Returns values of which at least one changes whenever the picture does. */
  getInputs(): unknown[] {
    const state = this.store.getState();
    const shareInputs = state.stage.shares
      .map(({ deviceId }) => this.shares.getShare(deviceId))
      .flatMap(share => [share?.feed.video.currentTime, share?.background.strokeLayer.revision]);
    return [state, this.displayLayer.revision, this.screenShare.video.currentTime, ...shareInputs];
  }

  /** Fills the whole canvas of `context`. */
  draw(context: CanvasRenderingContext2D): void {
    const { screenShare, pointer } = this.store.getState().stage;
    const area = { x: 0, y: 0, ...this.getSize() };
    context.resetTransform();
    context.scale(context.canvas.width / area.width, context.canvas.height / area.height);
    if (screenShare.status === 'off') {
      this.drawSlots(context, area);
    } else {
      const { video, frozenFrame } = this.screenShare;
      drawImages(context, [screenShare.status === 'live' ? video : frozenFrame.canvas], area);
    }
    drawImages(context, this.displayLayer.getRenderedCanvases(), area);
    if (pointer) {
      drawPointer(context, pointer, area);
    }
  }

  private drawSlots(context: CanvasRenderingContext2D, area: Rectangle): void {
    const state = this.store.getState();
    const slots = selectVisibleSlots(state);
    fillRectangle(context, area, darkPalette.background);
    if (slots.length === 0) {
      drawEmptyStage(context, state.display.name, area);
    }
    for (const slot of slots) {
      const share = this.shares.getShare(slot.deviceId);
      if (share) {
        drawSlot(context, slot, share);
      }
    }
  }
}
