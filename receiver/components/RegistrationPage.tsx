import { type ReactNode, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReceiver } from './hooks';
import { Button } from './ui/Button';
import { MessagePage } from './ui/MessagePage';

export function RegistrationPage({ isRefused }: { isRefused: boolean }): ReactNode {
  const { t } = useTranslation();
  const { commands } = useReceiver();
  const errorId = useId();
  const [text, setText] = useState('');
  const registrationKey = text.trim();

  return (
    <MessagePage title={t('registration.title')} body={t('registration.body')}>
      <form
        className="registration-form"
        action={() => commands.submitRegistrationKey(registrationKey)}
      >
        <label>
          {t('registration.label')}
          <input
            type="password"
            autoComplete="off"
            autoFocus
            value={text}
            aria-invalid={isRefused}
            aria-describedby={isRefused ? errorId : undefined}
            onChange={event => setText(event.target.value)}
          />
        </label>
        {isRefused && (
          <p id={errorId} role="alert" className="field-error">
            {t('registration.refused')}
          </p>
        )}
        <Button
          type="submit"
          variant="primary"
          label={t('registration.submit')}
          disabled={!registrationKey}
        />
      </form>
    </MessagePage>
  );
}
