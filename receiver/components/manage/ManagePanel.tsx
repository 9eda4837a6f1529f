import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloseOutline } from 'react-icons/io5';

import { slotCountSchema } from '../../../common/protocol/fields';
import { NO_SLOT } from '../../../common/protocol/session';
import { useReceiver, useReceiverSelector } from '../hooks';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Switch } from '../ui/Switch';

import { ParticipantCard } from './ParticipantCard';
import { RequestRow } from './RequestRow';
import { ShareCard } from './ShareCard';

export function ManagePanel({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { commands, annotations } = useReceiver();
  const session = useReceiverSelector(state => state.session);
  const holders = session.participants.filter(({ slot }) => slot !== NO_SLOT);

  return (
    <aside className="manage-panel" aria-label={t('manage.title')}>
      <header className="row">
        <h2>{t('manage.title')}</h2>
        <Button autoFocus icon={IoCloseOutline} iconOnly label={t('close')} onClick={onClose} />
      </header>
      <div className="manage-content">
        {session.requests.length > 0 && (
          <>
            <h3>{t('manage.requests')}</h3>
            <ul className="card" aria-label={t('manage.requests')}>
              {session.requests.map(request => (
                <RequestRow key={request.id} request={request} />
              ))}
            </ul>
          </>
        )}

        <h3>{t('manage.sharing')}</h3>
        <div className="card">
          <Switch
            label={t('manage.approval')}
            checked={session.approvalRequired}
            onChange={approvalRequired =>
              commands.sendDecision({ action: 'set-approval', approvalRequired })
            }
          />
          <SegmentedControl
            label={t('manage.slotCount')}
            options={slotCountSchema.options.map(value => ({
              value,
              disabled: value < holders.length,
            }))}
            value={session.slotCount}
            onChange={slotCount => commands.changeSlots({ action: 'set-slot-count', slotCount })}
          />
        </div>
        <ul className="card-list" aria-label={t('manage.sharing')}>
          {holders.map(holder => (
            <ShareCard key={holder.deviceId} holder={holder} />
          ))}
        </ul>

        <h3>{t('manage.drawing')}</h3>
        <div className="card">
          <div className="row">
            <Switch
              label={t('manage.allowDrawing')}
              checked={session.drawingAllowed}
              onChange={commands.setDrawingAllowed}
            />
            <Button
              variant="danger"
              label={t('manage.clearAll')}
              onClick={() => annotations.clearAll()}
            />
          </div>
        </div>

        <h3>{t('manage.people')}</h3>
        {session.participants.length === 0 && <p className="card muted">{t('lobby.nobody')}</p>}
        <ul className="card-list" aria-label={t('manage.people')}>
          {session.participants.map(participant => (
            <ParticipantCard key={participant.deviceId} participant={participant} />
          ))}
        </ul>
      </div>
    </aside>
  );
}
