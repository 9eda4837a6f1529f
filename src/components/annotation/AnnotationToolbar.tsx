import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Surface } from '../../../common/annotation/strokeList';
import { useServices } from '../../contexts/ServicesContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsDisplayReachable } from '../../store/sessionSelectors';
import { MIN_TARGET_SIZE, space } from '../../styles/tokens';
import { IconButton } from '../ui/IconButton';

import { ColorOptions, ToolOptions, WidthOptions } from './BrushOptions';
import { ClearButton } from './ClearButton';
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
  const hasStrokes = useSurfaceStrokes(surface).length > 0;
  const pairStyle = !useIsLandscape() && styles.pair;
  return (
    <View role="toolbar" aria-label={t('annotation.toolbar')} style={styles.toolbar}>
      <View style={pairStyle}>
        <View role="radiogroup" aria-label={t('annotation.groups.color')} style={styles.group}>
          <ColorOptions />
        </View>
        <View role="radiogroup" aria-label={t('annotation.groups.width')} style={styles.group}>
          <WidthOptions />
        </View>
      </View>
      <View style={pairStyle}>
        <View role="radiogroup" aria-label={t('annotation.groups.tool')} style={styles.group}>
          <ToolOptions />
        </View>
        <View style={styles.actions}>
          <IconButton
            icon="arrow-undo"
            label={t('annotation.undo')}
            isDisabled={!isReachable || !hasStrokes}
            onPress={() => strokeAuthor.undoStroke(surface)}
          />
          <ClearButton surface={surface} />
          <View style={styles.close}>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: space[1] },
  pair: { flexDirection: 'row', justifyContent: 'space-between' },
  group: { flexDirection: 'row' },
  // The spare target's width keeps a thumb that aims for Close away from Clear.
  actions: { flexDirection: 'row', width: 4 * MIN_TARGET_SIZE },
  close: { marginStart: 'auto' },
});
