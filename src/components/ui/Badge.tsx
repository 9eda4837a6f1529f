import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../contexts/PaletteContext';
import { MAX_CONTROL_FONT_SCALE, radius, space } from '../../styles/tokens';

import { Text } from './Text';

export type BadgeTone = 'accent' | 'warning' | 'danger';

interface BadgeProps {
  label: string;
  tone: BadgeTone;
}

export function Badge({ label, tone }: BadgeProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: palette[`${tone}Surface`] }]}>
      <Text variant="tag" color={tone} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space[3], paddingVertical: space[1], borderRadius: radius.full },
});
