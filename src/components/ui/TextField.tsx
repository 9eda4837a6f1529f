import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import type { Palette } from '../../../common/theme/palettes';
import { usePalette, useThemedStyles } from '../../contexts/PaletteContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MAX_CONTROL_FONT_SCALE, radius, space, textVariants } from '../../styles/tokens';

import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'onBlur'> {
  label: string;
  variant?: 'input' | 'code';
  hint?: string;
  /** Shown instead of `hint`. */
  error?: string;
  onBlur?(): void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  variant = 'input',
  hint,
  error,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  const [isFocused, setIsFocused] = useState(false);
  const description = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text variant="tag" color="textMuted" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        cursorColor={palette.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          textVariants[variant],
          styles.input,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
        {...inputProps}
      />
      {description !== undefined && (
        <Text variant="caption" color={error ? 'danger' : 'textMuted'}>
          {description}
        </Text>
      )}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    field: { gap: space[1] },
    input: {
      minHeight: 52,
      paddingHorizontal: space[4],
      paddingVertical: space[2],
      borderWidth: 1,
      borderRadius: radius.field,
      borderColor: palette.controlBorder,
      backgroundColor: palette.surface,
      color: palette.text,
    },
    focused: {
      borderColor: palette.accent,
      outlineColor: palette.accent,
      outlineStyle: 'solid',
      outlineWidth: 1,
    },
    invalid: { borderColor: palette.danger, outlineColor: palette.danger },
  });
