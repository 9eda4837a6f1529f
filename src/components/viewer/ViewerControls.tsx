import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import { space } from '../../styles/tokens';
import { ModeratorButton } from '../moderator/ModeratorButton';
import { IconButton } from '../ui/IconButton';

export type ViewerMode = 'watch' | 'control' | 'annotate';

interface ViewerControlsProps {
  isControlling: boolean;
  canControl: boolean;
  canAnnotate: boolean;
  onModeChange(mode: ViewerMode): void;
  onClose(): void;
}

export function ViewerControls({
  isControlling,
  canControl,
  canAnnotate,
  onModeChange,
  onClose,
}: ViewerControlsProps): ReactNode {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  return (
    <View style={isLandscape ? styles.column : styles.row}>
      <IconButton
        icon="arrow-back"
        label={t('common.back')}
        caption={t('common.back')}
        onPress={onClose}
      />
      <ModeratorButton caption={t('moderator.caption')} />
      <IconButton
        icon="hand-right"
        label={t('viewer.remoteControl')}
        caption={t('viewer.controlCaption')}
        isChecked={isControlling}
        isDisabled={!canControl}
        onPress={() => onModeChange(isControlling ? 'watch' : 'control')}
      />
      <IconButton
        icon="create"
        label={t('broadcast.annotate')}
        caption={t('broadcast.annotate')}
        isDisabled={!canAnnotate}
        onPress={() => onModeChange('annotate')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
  column: { gap: space[2] },
});
