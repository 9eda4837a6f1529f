import { fitContent, type Rectangle, type Size } from '../../common/annotation/coordinates';

// Both are fractions of the stage's shorter side.
const GAP_FRACTION = 0.012;
const CAPTION_HEIGHT_FRACTION = 0.05;

/** The font size of a caption, as a fraction of its height. */
export const CAPTION_FONT_FRACTION = 0.56;

export interface SlotLayout {
  content: Rectangle;
  /** Holds the sender's name, below `content` so that it covers nothing. */
  caption: Rectangle;
}

function computeGrid<Share extends { contentSize: Size }>(
  shares: Share[],
  stage: Size,
  columnCount: number,
): (Share & SlotLayout)[] {
  const shorterSide = Math.min(stage.width, stage.height);
  const gap = shorterSide * GAP_FRACTION;
  const captionHeight = shorterSide * CAPTION_HEIGHT_FRACTION;
  const rowHeight = stage.height / Math.ceil(shares.length / columnCount);
  const cell = {
    width: (stage.width - gap * (columnCount - 1)) / columnCount,
    height: rowHeight - captionHeight,
  };
  return shares.map((share, index) => {
    const cellX = (index % columnCount) * (cell.width + gap);
    const cellY = Math.floor(index / columnCount) * rowHeight;
    const fitted = fitContent(share.contentSize, cell);
    const content = { ...fitted, x: cellX + fitted.x, y: cellY + fitted.y };
    const captionY = content.y + content.height;
    const caption = { x: cellX, y: captionY, width: cell.width, height: captionHeight };
    return { ...share, content, caption };
  });
}

function sumContentArea(layouts: SlotLayout[]): number {
  return layouts.reduce((sum, { content }) => sum + content.width * content.height, 0);
}

/** Places `shares` in a row, or three or four of them in a 2x2 grid if that shows them larger. */
export function computeLayout<Share extends { contentSize: Size }>(
  shares: Share[],
  stage: Size,
): (Share & SlotLayout)[] {
  const row = computeGrid(shares, stage, shares.length);
  if (shares.length <= 2) {
    return row;
  }
  const grid = computeGrid(shares, stage, 2);
  return sumContentArea(grid) > sumContentArea(row) ? grid : row;
}
