import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useStore';
import { selectQueuePosition } from '../../store/sessionSelectors';
import { Banner } from '../ui/Banner';

const ICONS = { pending: 'hourglass', queued: 'people', ready: 'checkmark-circle' } as const;

/** Says where the user's request to share stands. */
export function ShareRequestBanner(): ReactNode {
  const { t } = useTranslation();
  const phase = useAppSelector(state => state.broadcast.phase.name);
  const position = useAppSelector(selectQueuePosition);
  if (phase !== 'waiting' && phase !== 'ready' && phase !== 'picking') {
    return null;
  }

  const waitingStage = position > 0 ? 'queued' : 'pending';
  const stage = phase === 'waiting' ? waitingStage : 'ready';
  return (
    <Banner
      tone="accent"
      icon={ICONS[stage]}
      title={t(`share.${stage}.title`)}
      message={t(`share.${stage}.message`, { position })}
    />
  );
}
