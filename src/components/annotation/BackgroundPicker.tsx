import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { MAX_CONTROL_FONT_SCALE, MIN_TARGET_SIZE, space } from '../../styles/tokens';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

import type { BackgroundSelection } from './useBackgrounds';

// The first stroke changes a label, which must not resize the canvas under the finger.
const SINGLE_LINE_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
};

interface BackgroundPickerProps {
  selection: BackgroundSelection;
  isShownOnDisplay: boolean;
  onChange(selection: BackgroundSelection): void;
}

export function BackgroundPicker({
  selection,
  isShownOnDisplay,
  onChange,
}: BackgroundPickerProps): ReactNode {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const { snapshotIds, snapshotId, isWhiteboard } = selection;
  const index = snapshotIds.findIndex(id => id === snapshotId);
  const snapshotTitle =
    index >= 0
      ? t('annotation.snapshot', { position: index + 1, total: snapshotIds.length })
      : t('broadcast.annotate');
  const title = isWhiteboard ? t('annotation.whiteboard') : snapshotTitle;
  const visibility = t(isShownOnDisplay ? 'annotation.shown' : 'annotation.private');
  useAnnouncement(`${title}. ${visibility}`);

  function selectSnapshot(newIndex: number): void {
    onChange({ ...selection, snapshotId: snapshotIds[newIndex] });
  }

  return (
    <View style={isLandscape ? styles.stacked : styles.inline}>
      <View style={styles.labels}>
        <Text variant="tag" {...SINGLE_LINE_PROPS}>
          {title}
        </Text>
        <Text
          variant="caption"
          color={isShownOnDisplay ? 'danger' : 'textMuted'}
          {...SINGLE_LINE_PROPS}
        >
          {visibility}
        </Text>
      </View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={t('annotation.previous')}
          isDisabled={isWhiteboard || index <= 0}
          onPress={() => selectSnapshot(index - 1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('annotation.next')}
          isDisabled={isWhiteboard || index === snapshotIds.length - 1}
          onPress={() => selectSnapshot(index + 1)}
        />
        <IconButton
          icon="easel"
          label={t('annotation.whiteboard')}
          isChecked={isWhiteboard}
          isDisabled={isWhiteboard && !snapshotId}
          onPress={() => onChange({ ...selection, isWhiteboard: !isWhiteboard })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stacked: { width: 4 * MIN_TARGET_SIZE },
  row: { flexDirection: 'row' },
  labels: { flexShrink: 1, paddingHorizontal: space[3] },
});
