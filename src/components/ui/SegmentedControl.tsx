import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Palette } from '../../../common/theme/palettes';
import { useThemedStyles } from '../../contexts/PaletteContext';
import { MAX_CONTROL_FONT_SCALE, radius, space } from '../../styles/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel(option: Value): string;
  onChange(option: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useThemedStyles(buildStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <Text
            variant="label"
            color={option === value ? 'onAccent' : 'text'}
            isCentered
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {getOptionLabel(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    group: {
      flexDirection: 'row',
      padding: 2,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: radius.full,
      backgroundColor: palette.surface,
    },
    segment: { flexGrow: 1, paddingHorizontal: space[1], borderRadius: radius.full },
    selected: { backgroundColor: palette.accent },
  });
