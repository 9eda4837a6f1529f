import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { Rectangle } from '../../../common/annotation/coordinates';
import type { Participant } from '../../../common/protocol/session';
import { space } from '../../styles/tokens';

import { DragPreview } from './DragPreview';
import { SlotCell } from './SlotCell';
import { findDropSlot } from './slotGeometry';
import { SlotTile } from './SlotTile';

interface SlotGridProps {
  slotCount: number;
  holders: Participant[];
  onAssign(deviceId: string, slot: number): void;
}

/** Moves a sender to another slot by dragging, or by tapping the sender and then the slot. */
export function SlotGrid({ slotCount, holders, onAssign }: SlotGridProps): ReactNode {
  const [selectedId, setSelectedId] = useState<string>();
  const [drag, setDrag] = useState<{ slot: number; cell: Rectangle } | null>(null);
  const translation = useSharedValue({ x: 0, y: 0 });
  const selectedHolder = holders.find(({ deviceId }) => deviceId === selectedId);

  function findHolder(slot: number): Participant | undefined {
    return holders.find(holder => holder.slot === slot);
  }

  function moveHolder(holder: Participant, targetSlot: number | null): void {
    setSelectedId(undefined);
    if (targetSlot !== null && targetSlot !== holder.slot) {
      onAssign(holder.deviceId, targetSlot);
    }
  }

  function renderCell(slot: number): ReactNode {
    const holder = findHolder(slot);
    return (
      <SlotCell
        key={slot}
        slot={slot}
        holderName={holder?.displayName}
        isSelected={slot === selectedHolder?.slot}
        translation={translation}
        onPress={() =>
          selectedHolder ? moveHolder(selectedHolder, slot) : setSelectedId(holder?.deviceId)
        }
        onDragStart={cell => setDrag({ slot, cell })}
        onDragEnd={() => setDrag(null)}
        onDrop={(dropTranslation, cell) =>
          holder && moveHolder(holder, findDropSlot(slot, dropTranslation, cell, slotCount))
        }
      />
    );
  }

  return (
    <View style={styles.grid}>
      {Array.from({ length: slotCount }, (_, index) => renderCell(index + 1))}
      {drag && (
        <DragPreview origin={drag.cell} translation={translation}>
          <SlotTile slot={drag.slot} holderName={findHolder(drag.slot)?.displayName} isSelected />
        </DragPreview>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space[1] },
});
