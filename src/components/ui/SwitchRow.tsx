import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { lightPalette } from '../../../common/theme/palettes';
import { usePalette } from '../../contexts/PaletteContext';

import { Row } from './Row';

interface SwitchRowProps {
  title: string;
  subtitle: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function SwitchRow({ title, subtitle, isChecked, onChange }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  return (
    <Row title={title} subtitle={subtitle}>
      <Switch
        aria-label={title}
        value={isChecked}
        onValueChange={onChange}
        thumbColor={lightPalette.background}
        trackColor={{ false: palette.controlBorder, true: palette.accent }}
      />
    </Row>
  );
}
