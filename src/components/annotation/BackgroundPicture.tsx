import { FilterMode, Image, MipmapMode, Rect, type SkImage } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import type { Size } from '../../../common/annotation/coordinates';
import { WHITEBOARD_COLOR } from '../../../common/protocol/dataChannels';

// Without mipmaps, the text of a snapshot breaks up when it is scaled down.
const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

interface BackgroundPictureProps {
  /** Null draws the whiteboard. */
  image: SkImage | null;
  size: Size;
  borderColor: string;
}

/** Render it inside a Skia canvas, where React contexts such as the palette are not available. */
export function BackgroundPicture({ image, size, borderColor }: BackgroundPictureProps): ReactNode {
  const rectangle = { x: 0, y: 0, width: size.width, height: size.height };
  return (
    <>
      <Rect {...rectangle} color={borderColor} style="stroke" strokeWidth={2} />
      {image ? (
        <Image {...rectangle} image={image} fit="fill" sampling={SAMPLING} />
      ) : (
        <Rect {...rectangle} color={WHITEBOARD_COLOR} />
      )}
    </>
  );
}
