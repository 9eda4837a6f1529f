import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Palette } from '../../../common/theme/palettes';
import { useThemedStyles } from '../../contexts/PaletteContext';
import { radius, space } from '../../styles/tokens';
import { Text } from '../ui/Text';

export interface SlotTileProps {
  slot: number;
  holderName: string | undefined;
  isSelected: boolean;
}

/** Shows a slot's number and its holder. */
export function SlotTile({ slot, holderName, isSelected }: SlotTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(buildStyles);
  const isOccupied = holderName !== undefined;
  return (
    <View style={[styles.tile, isOccupied && styles.occupied, isSelected && styles.selected]}>
      <Text variant="caption" color={isSelected ? 'onAccent' : 'textMuted'}>
        {t('broadcast.slotNumber', { slot })}
      </Text>
      <Text
        variant={isOccupied ? 'label' : 'body'}
        color={isSelected ? 'onAccent' : 'text'}
        numberOfLines={2}
      >
        {holderName ?? t('moderator.emptySlot')}
      </Text>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      minHeight: 78,
      margin: space[1],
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
