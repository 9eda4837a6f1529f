import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShareRequest } from '../../../common/protocol/session';
import { selectParticipant } from '../../store/sessionSlice';
import { useReceiver, useReceiverSelector } from '../hooks';
import { Button } from '../ui/Button';

export function RequestRow({ request }: { request: ShareRequest }): ReactNode {
  const { t } = useTranslation();
  const { commands } = useReceiver();
  const { id: requestId, deviceId, status } = request;
  const name = useReceiverSelector(state => selectParticipant(state, deviceId)?.displayName);
  return (
    <li className="row" aria-label={name}>
      <bdi className="person-name truncated">{name}</bdi>
      {status !== 'pending' && <span className="badge tone-warning">{t('manage.queued')}</span>}
      <Button
        label={t('manage.deny')}
        onClick={() => commands.sendDecision({ action: 'deny', requestId })}
      />
      {status === 'pending' && (
        <Button
          variant="primary"
          label={t('manage.approve')}
          onClick={() => commands.sendDecision({ action: 'approve', requestId })}
        />
      )}
    </li>
  );
}
