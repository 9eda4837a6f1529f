import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAppLink, parsePairingUrl } from '../../common/protocol/pairingUrl';
import { CodeAndPassword } from '../components/CodeAndPassword';
import { LabelledValue } from '../components/ui/LabelledValue';
import { MessagePage } from '../components/ui/MessagePage';

// A second scan can reuse the tab, and changes only the fragment.
function subscribeToFragment(listener: () => void): () => void {
  window.addEventListener('hashchange', listener);
  return () => window.removeEventListener('hashchange', listener);
}

/** What a phone's browser shows after the system camera has scanned the QR code. */
export function JoinPage(): ReactNode {
  const { t } = useTranslation();
  const pairing = parsePairingUrl(useSyncExternalStore(subscribeToFragment, () => location.href));
  if (!pairing) {
    return (
      <MessagePage title={t('joinPage.incompleteTitle')} body={t('joinPage.incompleteBody')} />
    );
  }
  return (
    <MessagePage title={t('joinPage.title')}>
      <a className="button button-primary join-link" href={formatAppLink(pairing)}>
        {t('joinPage.open')}
      </a>
      <p className="muted">{t('joinPage.manualEntry')}</p>
      <div className="card join-details">
        <CodeAndPassword {...pairing} />
        <LabelledValue label={t('credentials.server')} value={pairing.serverUrl} />
      </div>
    </MessagePage>
  );
}
