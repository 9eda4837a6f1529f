import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { roleSchema } from '../../../common/protocol/fields';
import type { Participant } from '../../../common/protocol/session';
import { useReceiver, useReceiverSelector } from '../hooks';
import { DestructiveButton } from '../ui/DestructiveButton';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Switch } from '../ui/Switch';

export function ParticipantCard({ participant }: { participant: Participant }): ReactNode {
  const { t } = useTranslation();
  const { commands } = useReceiver();
  const { deviceId, displayName, connected } = participant;
  const hasControl = useReceiverSelector(state => state.session.controllerId === deviceId);
  return (
    <li className="card" aria-label={displayName}>
      <div className="row">
        <bdi className="person-name truncated">{displayName}</bdi>
        {!connected && <span className="badge tone-warning">{t('offline')}</span>}
        <DestructiveButton
          label={t('manage.remove')}
          confirmation={{
            title: t('manage.removeTitle', { name: displayName }),
            body: t('manage.removeBody'),
          }}
          onConfirm={() => commands.removeParticipant(deviceId)}
        />
      </div>
      <SegmentedControl
        label={t('manage.role')}
        options={roleSchema.options.map(role => ({ value: role, label: t(`roles.${role}`) }))}
        value={participant.role}
        onChange={role => commands.setRole(deviceId, role)}
      />
      <Switch
        label={t('manage.control')}
        checked={hasControl}
        disabled={!connected}
        onChange={isGranted => commands.setController(isGranted ? deviceId : null)}
      />
    </li>
  );
}
