import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Rectangle, Size } from '../../../common/annotation/coordinates';
import type { Point } from '../../../common/protocol/strokes';
import { Touchable } from '../ui/Touchable';

import { SlotTile, type SlotTileProps } from './SlotTile';

/** A shorter touch scrolls the panel or taps the tile. */
const DRAG_DELAY_MS = 200;

interface SlotCellProps extends SlotTileProps {
  /** Receives the finger's translation during a drag. */
  translation: SharedValue<Point>;
  onPress(): void;
  /** `cell` is relative to the grid. */
  onDragStart(cell: Rectangle): void;
  onDragEnd(): void;
  onDrop(translation: Point, cell: Size): void;
}

/** One cell of the slot grid. It reports taps and drags, and does not move itself. */
export function SlotCell({
  translation,
  onPress,
  onDragStart,
  onDragEnd,
  onDrop,
  ...tile
}: SlotCellProps): ReactNode {
  const { t } = useTranslation();
  const [cell, setCell] = useState<Rectangle>({ x: 0, y: 0, width: 1, height: 1 });
  const name = tile.holderName ?? t('moderator.emptySlot');

  const gesture = usePanGesture({
    enabled: tile.holderName !== undefined,
    activateAfterLongPress: DRAG_DELAY_MS,
    onActivate: () => {
      translation.set({ x: 0, y: 0 });
      scheduleOnRN(onDragStart, cell);
    },
    onUpdate: event => translation.set({ x: event.translationX, y: event.translationY }),
    onDeactivate: event => {
      scheduleOnRN(onDragEnd);
      if (!event.canceled) {
        scheduleOnRN(onDrop, translation.get(), cell);
      }
    },
  });

  return (
    <View style={styles.cell} onLayout={event => setCell(event.nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        <Touchable
          aria-label={t('moderator.slotLabel', { slot: tile.slot, name })}
          aria-selected={tile.isSelected}
          onPress={onPress}
          style={styles.target}
        >
          <SlotTile {...tile} />
        </Touchable>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '50%', flexGrow: 1 },
  target: { flexGrow: 1 },
});
