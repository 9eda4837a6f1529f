import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import type { Palette } from '../../../common/theme/palettes';
import { usePalette } from '../../contexts/PaletteContext';
import { textVariants } from '../../styles/tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textVariants;
  color?: keyof Palette;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      style={[
        textVariants[variant],
        { color: palette[color] },
        isCentered ? styles.centered : styles.leading,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Without this, a right-to-left name would move away from its icon and subtitle.
  leading: { textAlign: 'left' },
  centered: { textAlign: 'center' },
});
