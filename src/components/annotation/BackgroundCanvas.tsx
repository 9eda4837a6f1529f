import { Canvas, Image, type SkImage } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../../../common/annotation/coordinates';
import { WHITEBOARD_COLOR } from '../../../common/protocol/dataChannels';
import { lightPalette } from '../../../common/theme/palettes';

interface BackgroundCanvasProps {
  /** Null draws the whiteboard. */
  image: SkImage | null;
  size: Size;
}

export function BackgroundCanvas({ image, size }: BackgroundCanvasProps): ReactNode {
  if (!image) {
    return <View style={styles.whiteboard} />;
  }
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Image image={image} fit="fill" x={0} y={0} width={size.width} height={size.height} />
    </Canvas>
  );
}

const styles = StyleSheet.create({
  whiteboard: {
    flex: 1,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: lightPalette.border,
    backgroundColor: WHITEBOARD_COLOR,
  },
});
