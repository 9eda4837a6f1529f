import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Surface } from '../../../common/annotation/strokeList';
import { useServices } from '../../contexts/ServicesContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsDisplayReachable, selectIsModerator } from '../../store/sessionSelectors';
import { space } from '../../styles/tokens';
import { IconButton } from '../ui/IconButton';

import { ColorOptions, ToolOptions, WidthOptions } from './BrushOptions';
import { useSurfaceStrokes } from './useSurfaceStrokes';

interface AnnotationToolbarProps {
  surface: Surface;
  onClose(): void;
}

/** Four groups of controls: two per row in portrait, and one per row in landscape. */
export function AnnotationToolbar({ surface, onClose }: AnnotationToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { strokeAuthor } = useServices();
  const isReachable = useAppSelector(selectIsDisplayReachable);
  const clearsEveryone = useAppSelector(selectIsModerator) && surface.target === 'display';
  const hasStrokes = useSurfaceStrokes(surface).length > 0;
  const pairStyle = useIsLandscape() ? styles.stackedPair : styles.pair;
  return (
    <View role="toolbar" aria-label={t('annotation.toolbar')} style={styles.toolbar}>
      <View style={pairStyle}>
        <View style={styles.group}>
          <ColorOptions />
        </View>
        <View style={styles.group}>
          <WidthOptions />
        </View>
      </View>
      <View style={pairStyle}>
        <View style={styles.group}>
          <ToolOptions />
        </View>
        <View style={styles.group}>
          <IconButton
            icon="arrow-undo"
            label={t('annotation.undo')}
            isDisabled={!isReachable || !hasStrokes}
            onPress={() => strokeAuthor.undoStroke(surface)}
          />
          <IconButton
            icon="trash"
            label={t('annotation.clear')}
            isDisabled={!isReachable || !(hasStrokes || clearsEveryone)}
            onPress={() => strokeAuthor.clearSurface(surface)}
          />
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: space[1] },
  pair: { flexDirection: 'row', justifyContent: 'space-between' },
  stackedPair: { alignItems: 'center' },
  group: { flexDirection: 'row' },
});
