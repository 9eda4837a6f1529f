import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Brush } from '../../../common/annotation/strokeGeometry';
import type { Palette } from '../../../common/theme/palettes';
import { useThemedStyles } from '../../contexts/PaletteContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  BRUSH_COLORS,
  BRUSH_TOOLS,
  BRUSH_WIDTHS,
  changeBrush,
} from '../../services/annotation/brushes';
import { updateSettings } from '../../store/settingsSlice';
import { radius } from '../../styles/tokens';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const TOOL_ICONS = { pen: 'pencil', highlighter: 'brush' } as const;

interface BrushOptionProps<Property extends keyof Brush> extends PropsWithChildren {
  label: string;
  property: Property;
  value: Brush[Property];
}

function BrushOption<Property extends keyof Brush>({
  label,
  property,
  value,
  children,
}: BrushOptionProps<Property>): ReactNode {
  const dispatch = useAppDispatch();
  const styles = useThemedStyles(buildStyles);
  const brush = useAppSelector(state => state.settings.brush);
  const isSelected = brush[property] === value;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => dispatch(updateSettings({ brush: changeBrush(brush, { [property]: value }) }))}
      style={[styles.option, isSelected && styles.selected]}
    >
      {children}
    </Touchable>
  );
}

export function ToolOptions(): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(buildStyles);
  const selectedTool = useAppSelector(state => state.settings.brush.tool);
  return BRUSH_TOOLS.map(tool => (
    <BrushOption key={tool} label={t(`annotation.tools.${tool}`)} property="tool" value={tool}>
      {tool === 'eraser' ? (
        // Ionicons has no eraser.
        <View style={styles.eraser} />
      ) : (
        <Icon name={TOOL_ICONS[tool]} isFilled={tool === selectedTool} />
      )}
    </BrushOption>
  ));
}

export function ColorOptions(): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(buildStyles);
  return BRUSH_COLORS.map(({ name, value }) => (
    <BrushOption key={name} label={t(`annotation.colors.${name}`)} property="color" value={value}>
      <View style={[styles.swatch, { backgroundColor: value }]} />
    </BrushOption>
  ));
}

export function WidthOptions(): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(buildStyles);
  return BRUSH_WIDTHS.map(({ name, value }) => (
    <BrushOption key={name} label={t(`annotation.widths.${name}`)} property="width" value={value}>
      <View style={[styles.line, { height: value }]} />
    </BrushOption>
  ));
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    option: { alignItems: 'center', borderRadius: radius.full },
    selected: {
      borderWidth: 2,
      borderColor: palette.accent,
      backgroundColor: palette.accentSurface,
    },
    swatch: { width: 24, height: 24, borderRadius: radius.full },
    line: { width: 22, borderRadius: radius.full, backgroundColor: palette.text },
    eraser: {
      width: 21,
      height: 12,
      borderWidth: 1.5,
      borderRightWidth: 11,
      borderRadius: 3,
      borderColor: palette.text,
      transform: [{ rotate: '-45deg' }],
    },
  });
