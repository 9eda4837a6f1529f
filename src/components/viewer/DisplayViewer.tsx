import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Surface } from '../../../common/annotation/strokeList';
import { MAX_VIEWER_CONNECTIONS } from '../../../common/protocol/limits';
import { darkPalette } from '../../../common/theme/palettes';
import { useServices } from '../../contexts/ServicesContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useAppSelector } from '../../hooks/useStore';
import type { ViewerStatus } from '../../services/media/ViewerConnection';
import { selectCanDrawOnDisplay, selectHasControlGrant } from '../../store/sessionSelectors';
import { AnnotationToolbar } from '../annotation/AnnotationToolbar';
import { StrokeCanvas } from '../annotation/StrokeCanvas';
import { useStrokeInput } from '../annotation/useStrokeInput';
import { CanvasLayout } from '../canvas/CanvasLayout';
import { ZoomableSurface } from '../canvas/ZoomableSurface';
import { ConnectionBanner } from '../session/ConnectionBanner';
import { Banner } from '../ui/Banner';
import { StatusView } from '../ui/StatusView';

import { useRemoteControl } from './useRemoteControl';
import { useViewerConnection } from './useViewerConnection';
import { ViewerControls, type ViewerMode } from './ViewerControls';

const DISPLAY_SURFACE: Surface = { target: 'display' };

interface DisplayViewerProps {
  onClose(): void;
}

/** Shows the display's picture, to watch, control or annotate. */
export function DisplayViewer({ onClose }: DisplayViewerProps): ReactNode {
  const { t } = useTranslation();
  const { VideoView } = useServices().device;
  const { status, video } = useViewerConnection();
  const hasControlGrant = useAppSelector(selectHasControlGrant);
  const canDraw = useAppSelector(selectCanDrawOnDisplay);
  const [mode, setMode] = useState<ViewerMode>('watch');
  if (mode === 'control' && !hasControlGrant) {
    setMode('watch');
  }

  const isAnnotating = mode === 'annotate';
  const hasPicture = video !== null;
  const controlHandlers = useRemoteControl(mode === 'control' && hasPicture);
  const strokeInput = useStrokeInput(
    isAnnotating && canDraw && hasPicture ? DISPLAY_SURFACE : null,
  );
  useBackButton(() => setMode('watch'), isAnnotating);

  return (
    <CanvasLayout
      banners={
        <>
          <ConnectionBanner mediaStatus={status} />
          {isAnnotating && !canDraw && (
            <Banner
              tone="warning"
              title={t('notices.drawingForbidden.title')}
              message={t('viewer.drawingOff')}
            />
          )}
        </>
      }
      controls={
        isAnnotating ? (
          <AnnotationToolbar surface={DISPLAY_SURFACE} onClose={() => setMode('watch')} />
        ) : (
          <ViewerControls
            isControlling={mode === 'control'}
            canControl={hasControlGrant}
            canAnnotate={hasPicture}
            onModeChange={setMode}
            onClose={onClose}
          />
        )
      }
    >
      {video ? (
        <ZoomableSurface
          label={t('viewer.picture')}
          aspectRatio={video.width / video.height}
          touchHandlers={controlHandlers ?? strokeInput.touchHandlers}
          letterboxColor={darkPalette.surface}
          renderCanvas={view =>
            isAnnotating && <StrokeCanvas view={view} liveStroke={strokeInput.liveStroke} />
          }
        >
          <VideoView track={video.track} style={StyleSheet.absoluteFill} />
        </ZoomableSurface>
      ) : (
        <MissingPicture status={status} />
      )}
    </CanvasLayout>
  );
}

function MissingPicture({ status }: { status: ViewerStatus }): ReactNode {
  const { t } = useTranslation();
  if (status !== 'viewer_limit' && status !== 'forbidden') {
    return <StatusView title={t('viewer.connecting')} />;
  }
  return (
    <StatusView
      icon="eye-off"
      title={t(`viewer.${status}.title`)}
      message={t(`viewer.${status}.message`, { limit: MAX_VIEWER_CONNECTIONS })}
    />
  );
}
