import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DisplayPage } from './DisplayPage';
import { useReceiverSelector } from './hooks';
import { RegistrationPage } from './RegistrationPage';
import { Button } from './ui/Button';
import { MessagePage } from './ui/MessagePage';

export function App(): ReactNode {
  const { t } = useTranslation();
  const { status, credentials } = useReceiverSelector(state => state.display);

  if (status === 'replaced') {
    return (
      <MessagePage title={t('connection.replacedTitle')} body={t('connection.replacedBody')}>
        <Button
          variant="primary"
          label={t('connection.takeOver')}
          onClick={() => location.reload()}
        />
      </MessagePage>
    );
  }
  if (status === 'key_required' || status === 'key_refused') {
    return <RegistrationPage isRefused={status === 'key_refused'} />;
  }
  if (credentials) {
    return <DisplayPage credentials={credentials} />;
  }
  if (status === 'reconnecting') {
    return (
      <MessagePage
        title={t('connection.unreachableTitle')}
        body={t('connection.unreachableBody')}
      />
    );
  }
  return <MessagePage title={t('connection.connecting')} />;
}
