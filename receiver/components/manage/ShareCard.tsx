import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Participant } from '../../../common/protocol/session';
import { useReceiver, useReceiverSelector } from '../hooks';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/SegmentedControl';

export function ShareCard({ holder }: { holder: Participant }): ReactNode {
  const { t } = useTranslation();
  const { commands } = useReceiver();
  const slotCount = useReceiverSelector(state => state.session.slotCount);
  const { deviceId, displayName, sharing } = holder;
  return (
    <li className="card" aria-label={displayName}>
      <div className="row">
        <bdi className="person-name truncated">{displayName}</bdi>
        {!sharing && <span className="badge tone-accent">{t('manage.starting')}</span>}
        <Button
          variant="danger"
          label={t('manage.stopShare')}
          onClick={() => commands.stopShare(deviceId)}
        />
      </div>
      {slotCount > 1 && (
        <SegmentedControl
          label={t('manage.slot')}
          options={Array.from({ length: slotCount }, (_, index) => ({ value: index + 1 }))}
          value={holder.slot}
          onChange={slot => commands.changeSlots({ action: 'assign', deviceId, slot })}
        />
      )}
    </li>
  );
}
