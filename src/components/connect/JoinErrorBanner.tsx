import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLockoutSeconds } from '../../hooks/useLockoutSeconds';
import type { JoinError } from '../../services/session/joinErrors';
import { Banner } from '../ui/Banner';

interface JoinErrorBannerProps {
  error: JoinError;
}

export function JoinErrorBanner({ error }: JoinErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  const seconds = useLockoutSeconds(error);
  const [initialSeconds] = useState(seconds);
  if (error.name === 'locked' && seconds === 0) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      message={t(`joinErrors.${error.name}`, { seconds })}
      announcement={t(`joinErrors.${error.name}`, { seconds: initialSeconds })}
    />
  );
}
