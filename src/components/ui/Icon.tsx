import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';

import type { Palette } from '../../../common/theme/palettes';
import { usePalette } from '../../contexts/PaletteContext';

type WithOutline<Name> = Name extends `${infer Base}-outline` ? Base : never;
export type IconName = WithOutline<IoniconsIconName> & IoniconsIconName;

interface IconProps {
  name: IconName;
  color?: keyof Palette;
  size?: number;
  isFilled?: boolean;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, color = 'text', size = 22, isFilled = false }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <Ionicons
      aria-hidden
      name={isFilled ? name : `${name}-outline`}
      color={palette[color]}
      size={size}
    />
  );
}
