import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { IoRefreshOutline } from 'react-icons/io5';

import { useReceiver } from './hooks';
import { Button } from './ui/Button';

const CLOCK_POLL_INTERVAL_MS = 250;

interface PasswordRotationProps {
  rotatesAt: number;
  iconOnly?: boolean;
}

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function formatRemainingTime(deadline: number): string {
  const seconds = Math.max(Math.ceil((deadline - Date.now()) / 1000), 0);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function PasswordRotation({ rotatesAt, iconOnly }: PasswordRotationProps): ReactNode {
  const { t } = useTranslation();
  const { commands } = useReceiver();
  const time = useSyncExternalStore(subscribeToClock, () => formatRemainingTime(rotatesAt));
  return (
    <div className="password-rotation">
      <span role="timer" className="muted">
        {t('credentials.countdown', { time })}
      </span>
      <Button
        icon={IoRefreshOutline}
        iconOnly={iconOnly}
        label={t('credentials.rotate')}
        onClick={commands.rotatePassword}
      />
    </div>
  );
}
