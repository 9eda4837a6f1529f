import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Surface } from '../../../common/annotation/strokeList';
import { usePalette } from '../../contexts/PaletteContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../hooks/useStore';
import { CanvasLayout } from '../canvas/CanvasLayout';
import { ZoomableSurface } from '../canvas/ZoomableSurface';
import { ConnectionBanner } from '../session/ConnectionBanner';
import { StatusView } from '../ui/StatusView';

import { AnnotationToolbar } from './AnnotationToolbar';
import { BackgroundPicker } from './BackgroundPicker';
import { BackgroundPicture } from './BackgroundPicture';
import { StrokeCanvas } from './StrokeCanvas';
import { useBackground, useBackgroundSelection } from './useBackgrounds';
import { useStrokeInput } from './useStrokeInput';
import { useSurfaceStrokes } from './useSurfaceStrokes';

interface SnapshotAnnotatorProps {
  onClose(): void;
}

/** Draws on a snapshot of the shared screen or on the whiteboard, in this phone's slot. */
export function SnapshotAnnotator({ onClose }: SnapshotAnnotatorProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { snapshots } = useServices();
  const linkStatus = useAppSelector(state => state.broadcast.linkStatus);
  const [selection, setSelection] = useBackgroundSelection();
  const [shownBackgroundId, setShownBackgroundId] = useState<string | null>(null);
  const background = useBackground(selection);
  const surface: Surface = { target: 'sender', backgroundId: background.id };
  const strokes = useSurfaceStrokes(surface);
  const isShown = background.id === shownBackgroundId;
  const { liveStroke, touchHandlers } = useStrokeInput(
    surface,
    isShown ? undefined : showBackground,
  );

  useEffect(() => () => snapshots.showBackground(null), [snapshots]);

  function showBackground(): void {
    if (background.id) {
      snapshots.showBackground(background.id);
      setShownBackgroundId(background.id);
    }
  }

  return (
    <CanvasLayout
      banners={<ConnectionBanner mediaStatus={linkStatus} />}
      controls={
        <>
          <BackgroundPicker
            selection={selection}
            isShownOnDisplay={isShown}
            onChange={setSelection}
          />
          <AnnotationToolbar surface={surface} onClose={onClose} />
        </>
      }
    >
      {background.status === 'loading' && <StatusView title={t('annotation.loading')} />}
      {background.status === 'missing' && (
        <StatusView
          icon="image"
          title={t('annotation.missing.title')}
          message={t('annotation.missing.message')}
        />
      )}
      {background.status === 'ready' && (
        <ZoomableSurface
          key={background.id}
          label={t('annotation.canvas')}
          aspectRatio={background.aspectRatio}
          touchHandlers={touchHandlers}
          renderCanvas={view => (
            <StrokeCanvas view={view} strokes={strokes} liveStroke={liveStroke}>
              <BackgroundPicture
                image={background.image}
                size={view.bounds.content}
                borderColor={palette.border}
              />
            </StrokeCanvas>
          )}
        />
      )}
    </CanvasLayout>
  );
}
