import type { CSSProperties, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { POINTER_OUTLINE_WIDTH, POINTER_PATH, POINTER_SIZE } from '../control/pointerShape';
import { selectController } from '../store/sessionSlice';

import { useReceiverSelector } from './hooks';

/** The remote pointer. The top left corner of its image is the position that it points at. */
export function Pointer(): ReactNode {
  const { t } = useTranslation();
  const pointer = useReceiverSelector(state => state.stage.pointer);
  const controller = useReceiverSelector(selectController);
  const mapsToScreen = useReceiverSelector(state => state.stage.screenShare.status === 'live');
  if (!pointer || !controller) {
    return null;
  }
  const position = { '--x': pointer.x, '--y': pointer.y } as CSSProperties;
  return (
    <div className={mapsToScreen ? 'screen-area' : undefined} style={position}>
      <svg
        role="img"
        aria-label={t('stage.pointer', { name: controller.displayName })}
        className={pointer.pressed ? 'pointer pointer-pressed' : 'pointer'}
        viewBox={`0 0 ${POINTER_SIZE} ${POINTER_SIZE}`}
      >
        <path d={POINTER_PATH} strokeWidth={POINTER_OUTLINE_WIDTH} />
      </svg>
      <bdi className="name-label">{controller.displayName}</bdi>
    </div>
  );
}
