import type { CSSProperties } from 'react';

import type { Rectangle } from '../../common/annotation/coordinates';

export function getRectangleStyle({ x, y, width, height }: Rectangle): CSSProperties {
  return { position: 'absolute', left: x, top: y, width, height };
}
