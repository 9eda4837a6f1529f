import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Participant } from '../../../common/protocol/session';
import { space } from '../../styles/tokens';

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
  const selectedHolder = holders.find(({ deviceId }) => deviceId === selectedId);

  function moveHolder(holder: Participant, targetSlot: number | null): void {
    setSelectedId(undefined);
    if (targetSlot !== null && targetSlot !== holder.slot) {
      onAssign(holder.deviceId, targetSlot);
    }
  }

  function renderTile(slot: number): ReactNode {
    const holder = holders.find(participant => participant.slot === slot);
    return (
      <SlotTile
        key={slot}
        slot={slot}
        holderName={holder?.displayName}
        isSelected={slot === selectedHolder?.slot}
        onPress={() =>
          selectedHolder ? moveHolder(selectedHolder, slot) : setSelectedId(holder?.deviceId)
        }
        onDrop={(translation, cell) =>
          holder && moveHolder(holder, findDropSlot(slot, translation, cell, slotCount))
        }
      />
    );
  }

  return (
    <View style={styles.grid}>
      {Array.from({ length: slotCount }, (_, index) => renderTile(index + 1))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space[1] },
});
