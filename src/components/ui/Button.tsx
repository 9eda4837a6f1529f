import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Palette } from '../../../common/theme/palettes';
import { useDoubleTapGuard } from '../../contexts/DoubleTapContext';
import { usePalette, useThemedStyles } from '../../contexts/PaletteContext';
import { MAX_CONTROL_FONT_SCALE, radius, space } from '../../styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'onDanger',
  secondaryDanger: 'danger',
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  const { isBlocking, recordTap } = useDoubleTapGuard();
  const color = LABEL_COLORS[variant];

  function handlePress(): void {
    recordTap();
    onPress();
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        styles[variant],
        !isCompact && styles.fullSize,
        !isCompact && variant === 'primary' && styles.wide,
        isBlocking && styles.blocked,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} size={20} />}
      <Text
        variant="label"
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays buttons out side by side, and wraps those that do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  const styles = useThemedStyles(buildStyles);
  return <View style={styles.row}>{children}</View>;
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space[2] },
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space[2],
      paddingHorizontal: space[4],
      paddingVertical: space[2],
      borderRadius: radius.full,
    },
    fullSize: { minWidth: 104, minHeight: 52, flexGrow: 1 },
    wide: { flexGrow: 4 },
    blocked: { pointerEvents: 'none' },
    label: { flexShrink: 1 },
    primary: { backgroundColor: palette.accent },
    danger: { backgroundColor: palette.danger },
    secondary: { borderWidth: 1, borderColor: palette.controlBorder },
    secondaryDanger: { borderWidth: 1, borderColor: palette.controlBorder },
  });
