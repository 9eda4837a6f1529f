import { t } from 'i18next';

import type { Rectangle, Size } from '../../common/annotation/coordinates';
import type { Point } from '../../common/protocol/strokes';
import { darkPalette } from '../../common/theme/palettes';
import { POINTER_OUTLINE_WIDTH, POINTER_PATH, POINTER_SIZE } from '../control/pointerShape';
import type { Share } from '../shares/Share';
import { CAPTION_FONT_FRACTION } from '../stage/layout';
import type { VisibleSlot } from '../store/stageSelectors';

// Fractions of the picture's height.
const TITLE_HEIGHT_FRACTION = 0.14;
const POINTER_HEIGHT_FRACTION = 0.05;

export function fillRectangle(
  context: CanvasRenderingContext2D,
  { x, y, width, height }: Rectangle,
  color: string,
): void {
  context.fillStyle = color;
  context.fillRect(x, y, width, height);
}

export function drawImages(
  context: CanvasRenderingContext2D,
  images: CanvasImageSource[],
  { x, y, width, height }: Rectangle,
): void {
  images.forEach(image => context.drawImage(image, x, y, width, height));
}

function drawTextLine(
  context: CanvasRenderingContext2D,
  text: string,
  { x, y, width, height }: Rectangle,
  color = darkPalette.text,
): void {
  context.font = `600 ${height * CAPTION_FONT_FRACTION}px Inter, sans-serif`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillStyle = color;
  context.fillText(text, x + width / 2, y + height / 2, width);
}

/** Stands in for the lobby, whose password and QR code are for people in the room. */
export function drawEmptyStage(
  context: CanvasRenderingContext2D,
  channelName: string,
  area: Rectangle,
): void {
  const height = area.height * TITLE_HEIGHT_FRACTION;
  const middle = area.height / 2;
  drawTextLine(context, channelName, { ...area, y: middle - height, height });
  const subtitle = { ...area, y: middle, height: height / 2 };
  drawTextLine(context, t('stage.empty'), subtitle, darkPalette.textMuted);
}

export function drawSlot(context: CanvasRenderingContext2D, slot: VisibleSlot, share: Share): void {
  const { status, content, caption, displayName } = slot;
  const { feed, background } = share;
  drawTextLine(context, displayName, caption);
  if (status === 'live') {
    drawImages(context, [feed.video], content);
    return;
  }
  if (status === 'background') {
    const strokes = background.strokeLayer.getRenderedCanvases();
    drawImages(context, [background.picture.canvas, ...strokes], content);
    return;
  }
  fillRectangle(context, content, darkPalette.surface);
  if (status === 'reconnecting') {
    drawImages(context, [feed.lastFrame.canvas], content);
  }
  const { height } = caption;
  const banner = { ...content, y: content.y + (content.height - height) / 2, height };
  fillRectangle(context, banner, darkPalette.surface);
  drawTextLine(context, t(`slot.${status}`), banner);
}

export function drawPointer(context: CanvasRenderingContext2D, pointer: Point, area: Size): void {
  const scale = (area.height * POINTER_HEIGHT_FRACTION) / POINTER_SIZE;
  const path = new Path2D(POINTER_PATH);
  context.save();
  context.translate(pointer.x * area.width, pointer.y * area.height);
  context.scale(scale, scale);
  context.fillStyle = darkPalette.accent;
  context.strokeStyle = darkPalette.onAccent;
  context.lineWidth = POINTER_OUTLINE_WIDTH;
  context.fill(path);
  context.stroke(path);
  context.restore();
}
