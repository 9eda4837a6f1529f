import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Palette } from '../../../common/theme/palettes';
import { useThemedStyles } from '../../contexts/PaletteContext';
import { MAX_CONTROL_FONT_SCALE, radius, space } from '../../styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** A short visible form of `label`, below the icon. */
  caption?: string;
  /** Makes the button a switch. */
  isChecked?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  caption,
  isChecked,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useThemedStyles(buildStyles);
  const color = isChecked ? 'accent' : 'text';
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        caption !== undefined && styles.captioned,
        isChecked && styles.checked,
      ]}
    >
      <Icon name={icon} color={color} isFilled={isChecked} />
      {caption !== undefined && (
        <Text variant="tag" color={color} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    button: { alignItems: 'center', borderRadius: radius.full },
    captioned: { minWidth: 72, padding: space[1], borderRadius: radius.field },
    checked: { backgroundColor: palette.accentSurface },
  });
