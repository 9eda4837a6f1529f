import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '../../../common/annotation/coordinates';
import type { Point } from '../../../common/protocol/strokes';
import type { Palette } from '../../../common/theme/palettes';
import { useThemedStyles } from '../../contexts/PaletteContext';
import { radius, space } from '../../styles/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A shorter touch scrolls the panel or taps the tile. */
const DRAG_DELAY_MS = 200;

interface SlotTileProps {
  slot: number;
  holderName: string | undefined;
  isSelected: boolean;
  onPress(): void;
  onDrop(translation: Point, cell: Size): void;
}

export function SlotTile({
  slot,
  holderName,
  isSelected,
  onPress,
  onDrop,
}: SlotTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(buildStyles);
  const [cell, setCell] = useState<Size>({ width: 1, height: 1 });
  const drag = useSharedValue<Point | null>(null);
  const name = holderName ?? t('moderator.emptySlot');

  const gesture = usePanGesture({
    enabled: holderName !== undefined,
    activateAfterLongPress: DRAG_DELAY_MS,
    onActivate: () => drag.set({ x: 0, y: 0 }),
    onUpdate: event => drag.set({ x: event.translationX, y: event.translationY }),
    onDeactivate: event => {
      drag.set(null);
      if (!event.canceled) {
        scheduleOnRN(onDrop, { x: event.translationX, y: event.translationY }, cell);
      }
    },
  });
  const layerStyle = useAnimatedStyle(() => ({ zIndex: drag.get() ? 1 : 0 }));
  const dragStyle = useAnimatedStyle(() => {
    const offset = drag.get();
    return {
      transform: [
        { translateX: offset?.x ?? 0 },
        { translateY: offset?.y ?? 0 },
        { scale: offset ? 1.05 : 1 },
      ],
    };
  });

  return (
    <Animated.View
      style={[styles.cell, layerStyle]}
      onLayout={({ nativeEvent: { layout } }) =>
        setCell({ width: layout.width, height: layout.height })
      }
    >
      <GestureDetector gesture={gesture}>
        <Animated.View style={[styles.draggable, dragStyle]}>
          <Touchable
            aria-label={t('moderator.slotLabel', { slot, name })}
            aria-selected={isSelected}
            onPress={onPress}
            style={[
              styles.tile,
              holderName !== undefined && styles.occupied,
              isSelected && styles.selected,
            ]}
          >
            <Text variant="caption" color={isSelected ? 'onAccent' : 'textMuted'}>
              {t('broadcast.slotNumber', { slot })}
            </Text>
            <Text
              variant={holderName ? 'label' : 'body'}
              color={isSelected ? 'onAccent' : 'text'}
              numberOfLines={2}
            >
              {name}
            </Text>
          </Touchable>
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    cell: { width: '50%', flexGrow: 1, padding: space[1] },
    draggable: { flexGrow: 1 },
    tile: {
      flexGrow: 1,
      minHeight: 76,
      paddingHorizontal: space[3],
      paddingVertical: space[2],
      borderWidth: 1,
      borderStyle: 'dashed',
      borderRadius: radius.field,
      borderColor: palette.controlBorder,
    },
    occupied: {
      borderStyle: 'solid',
      borderColor: palette.accent,
      backgroundColor: palette.accentSurface,
    },
    selected: { backgroundColor: palette.accent },
  });
