import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, MIN_TARGET_SIZE, PRESSED_OPACITY } from '../../styles/tokens';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a thumb-sized target that shows when it is pressed or disabled. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
