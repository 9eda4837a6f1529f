import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import iconUrl from '../../icon.svg';

interface MessagePageProps {
  title: string;
  body?: string;
  children?: ReactNode;
}

export function MessagePage({ title, body, children }: MessagePageProps): ReactNode {
  const { t } = useTranslation();
  return (
    <main className="message-page">
      <img src={iconUrl} alt={t('appName')} />
      <h1 aria-live="polite">{title}</h1>
      {body && <p className="muted">{body}</p>}
      {children}
    </main>
  );
}
