import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloudOfflineOutline, IoShieldCheckmark } from 'react-icons/io5';

import { useReceiverSelector } from './hooks';

const MAX_CHIP_COUNT = 6;

/** Names the latest participants, so that each one sees their own join confirmed. */
export function ParticipantChips(): ReactNode {
  const { t } = useTranslation();
  const participants = useReceiverSelector(state => state.session.participants);
  const omittedCount = participants.length - MAX_CHIP_COUNT;

  if (participants.length === 0) {
    return <p className="participant-chips muted">{t('lobby.nobody')}</p>;
  }
  return (
    <div className="participant-chips">
      <strong aria-live="polite">{t('lobby.joined', { count: participants.length })}</strong>
      <ul aria-label={t('lobby.participants')}>
        {participants.slice(-MAX_CHIP_COUNT).map(({ deviceId, displayName, role, connected }) => (
          <li key={deviceId} className={connected ? undefined : 'muted'}>
            {role === 'moderator' && (
              <IoShieldCheckmark role="img" aria-label={t('roles.moderator')} />
            )}
            {!connected && <IoCloudOfflineOutline role="img" aria-label={t('offline')} />}
            <bdi className="truncated">{displayName}</bdi>
          </li>
        ))}
      </ul>
      {omittedCount > 0 && (
        <span className="muted">{t('lobby.more', { count: omittedCount })}</span>
      )}
    </div>
  );
}
