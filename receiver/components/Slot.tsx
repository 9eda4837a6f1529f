import type { CSSProperties, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoPauseCircleOutline, IoPhonePortraitOutline, IoSyncOutline } from 'react-icons/io5';

import { CAPTION_FONT_FRACTION, type SlotLayout } from '../stage/layout';
import { selectVisibleSlots } from '../store/stageSelectors';

import { useReceiver, useReceiverSelector } from './hooks';
import { getRectangleStyle } from './rectangleStyle';
import { MediaLayer } from './ui/MediaLayer';

const STATUS_ICONS = {
  connecting: <IoPhonePortraitOutline aria-hidden />,
  paused: <IoPauseCircleOutline aria-hidden />,
  reconnecting: <IoSyncOutline aria-hidden />,
};

function getCaptionStyle({ content, caption }: SlotLayout): CSSProperties {
  return {
    ...getRectangleStyle({ ...caption, x: caption.x - content.x, y: caption.y - content.y }),
    fontSize: caption.height * CAPTION_FONT_FRACTION,
  };
}

/** Is mounted, though hidden, from the reservation on, so that its video is ready to play. */
export function Slot({ deviceId }: { deviceId: string }): ReactNode {
  const { t } = useTranslation();
  const share = useReceiver().shares.getShare(deviceId);
  const slot = useReceiverSelector(selectVisibleSlots).find(other => other.deviceId === deviceId);
  if (!share) {
    return null;
  }
  const status = slot?.status;
  return (
    <figure
      hidden={!slot}
      aria-label={slot?.displayName}
      style={slot && getRectangleStyle(slot.content)}
    >
      <MediaLayer element={share.feed.video} />
      <MediaLayer element={share.feed.lastFrame.canvas} hidden={status !== 'reconnecting'} />
      <MediaLayer element={share.background.picture.canvas} hidden={status !== 'background'} />
      <MediaLayer element={share.background.strokeLayer.element} hidden={status !== 'background'} />
      <div aria-live="polite">
        {status && status !== 'live' && status !== 'background' && (
          <p className={`slot-status slot-${status}`}>
            {STATUS_ICONS[status]}
            {t(`slot.${status}`)}
          </p>
        )}
      </div>
      {slot && (
        <figcaption style={getCaptionStyle(slot)}>
          <bdi className="truncated">{slot.displayName}</bdi>
        </figcaption>
      )}
    </figure>
  );
}
