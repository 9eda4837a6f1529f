import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Palette } from '../../../common/theme/palettes';
import { useThemedStyles } from '../../contexts/PaletteContext';
import { radius, space } from '../../styles/tokens';

import { Row } from './Row';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** Moves only when `isChecked` does. The platform's switch moves on touch, before a confirmation. */
export function SwitchRow({ title, subtitle, isChecked, onChange }: SwitchRowProps): ReactNode {
  const styles = useThemedStyles(buildStyles);
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={isChecked}
      accessibilityHint={subtitle}
      onPress={() => onChange(!isChecked)}
    >
      <Row title={title} subtitle={subtitle}>
        <View style={[styles.track, isChecked && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      </Row>
    </Touchable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    track: {
      width: 52,
      padding: space[1],
      borderRadius: radius.full,
      backgroundColor: palette.controlBorder,
    },
    checkedTrack: { alignItems: 'flex-end', backgroundColor: palette.accent },
    thumb: {
      width: 24,
      height: 24,
      borderRadius: radius.full,
      backgroundColor: palette.background,
    },
  });
