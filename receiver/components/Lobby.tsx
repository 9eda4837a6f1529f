import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Credentials } from '../store/displaySlice';

import { CodeAndPassword } from './CodeAndPassword';
import { NameField } from './NameField';
import { ParticipantChips } from './ParticipantChips';
import { PasswordRotation } from './PasswordRotation';
import { QrCode } from './QrCode';

export function Lobby({ credentials }: { credentials: Credentials }): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="lobby">
      <div className="lobby-details">
        <NameField />
        <p className="lobby-instructions muted">{t('lobby.instructions')}</p>
        <CodeAndPassword {...credentials} />
        <PasswordRotation rotatesAt={credentials.rotatesAt} />
      </div>
      <QrCode pairingUrl={credentials.pairingUrl} />
      <ParticipantChips />
    </div>
  );
}
