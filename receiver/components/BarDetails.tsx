import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoQrCodeOutline } from 'react-icons/io5';

import iconUrl from '../icon.svg';
import type { Credentials } from '../store/displaySlice';

import { CodeAndPassword } from './CodeAndPassword';
import { useReceiverSelector } from './hooks';
import { PasswordRotation } from './PasswordRotation';
import { QrCode } from './QrCode';
import { Button } from './ui/Button';
import { Dialog } from './ui/Dialog';

/** The start of the bar while the lobby shows the join details. */
export function Brand(): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="brand">
      <img src={iconUrl} alt="" />
      <strong>{t('appName')}</strong>
      {!window.isSecureContext && <p className="muted">{t('screenShare.needsHttps')}</p>}
    </div>
  );
}

/** The start of the bar while someone shares. */
export function BarJoinDetails({ credentials }: { credentials: Credentials }): ReactNode {
  const { t } = useTranslation();
  const name = useReceiverSelector(state => state.display.name);
  const [showsQrCode, setShowsQrCode] = useState(false);
  return (
    <>
      <div className="bar-details">
        <h1 className="truncated">
          <bdi>{name}</bdi>
        </h1>
        <CodeAndPassword {...credentials} />
        <PasswordRotation rotatesAt={credentials.rotatesAt} iconOnly />
      </div>
      <Button
        icon={IoQrCodeOutline}
        iconOnly
        label={t('credentials.showQrCode')}
        onClick={() => setShowsQrCode(true)}
      />
      {showsQrCode && (
        <Dialog
          title={t('credentials.scan')}
          closeLabel={t('close')}
          onClose={() => setShowsQrCode(false)}
        >
          <QrCode pairingUrl={credentials.pairingUrl} />
        </Dialog>
      )}
    </>
  );
}
