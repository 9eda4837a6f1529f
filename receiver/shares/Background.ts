import type { Size } from '../../common/annotation/coordinates';
import {
  WHITEBOARD_BACKGROUND_ID,
  WHITEBOARD_COLOR,
  WHITEBOARD_SIZE,
} from '../../common/protocol/dataChannels';
import type { AuthoredStroke } from '../annotation/authoredStroke';
import { StrokeLayer } from '../annotation/StrokeLayer';
import type { SnapshotHistory } from '../snapshots/SnapshotHistory';
import { createCanvasContext, resizeCanvas } from '../stage/mediaElements';

/** The snapshot or whiteboard that a presenter draws on, with its strokes. */
export class Background {
  readonly picture = createCanvasContext();
  readonly strokeLayer = new StrokeLayer();
  shown: { backgroundId: string; size: Size } | null = null;

  /** Differs from `shown` while its JPEG is being decoded. */
  private requestedId: string | null = null;

  constructor(
    private readonly history: SnapshotHistory,
    private readonly getStrokes: (backgroundId: string) => AuthoredStroke[],
    private readonly onChange: () => void,
  ) {}

  isAvailable(backgroundId: string): boolean {
    return backgroundId === WHITEBOARD_BACKGROUND_ID || this.history.getJpeg(backgroundId) !== null;
  }

  /** A null or unknown `backgroundId` returns the slot to video. */
  async show(backgroundId: string | null): Promise<void> {
    this.requestedId = backgroundId;
    if (backgroundId === null || !this.isAvailable(backgroundId)) {
      this.shown = null;
      this.strokeLayer.replaceStrokes([]);
      this.onChange();
      return;
    }
    const jpeg = this.history.getJpeg(backgroundId);
    const snapshot = jpeg && (await createImageBitmap(new Blob([jpeg])));
    if (this.requestedId === backgroundId) {
      const size = this.drawPicture(snapshot);
      this.shown = { backgroundId, size };
      this.strokeLayer.setAspectRatio(size);
      this.strokeLayer.replaceStrokes(this.getStrokes(backgroundId));
      this.onChange();
    }
    snapshot?.close();
  }

  /** Draws the whiteboard when `snapshot` is null. */
  private drawPicture(snapshot: ImageBitmap | null): Size {
    const { width, height } = snapshot ?? WHITEBOARD_SIZE;
    resizeCanvas(this.picture, { width, height });
    if (snapshot) {
      this.picture.drawImage(snapshot, 0, 0);
    } else {
      this.picture.fillStyle = WHITEBOARD_COLOR;
      this.picture.fillRect(0, 0, width, height);
    }
    return { width, height };
  }
}
