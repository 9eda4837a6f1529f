import { type KeyboardEvent, type ReactNode, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCreateOutline } from 'react-icons/io5';
import * as v from 'valibot';

import { nameSchema } from '../../common/protocol/fields';
import { MAX_NAME_CODE_POINTS } from '../../common/protocol/limits';

import { useReceiver, useReceiverSelector } from './hooks';

/** The display's name as an editable title. Enter or leaving the field saves, and Escape reverts. */
export function NameField(): ReactNode {
  const { t } = useTranslation();
  const { commands } = useReceiver();
  const errorId = useId();
  const name = useReceiverSelector(state => state.display.name);
  const [draft, setDraft] = useState(name);
  const result = v.safeParse(nameSchema, draft);

  function saveName(): void {
    if (result.success) {
      setDraft(result.output);
      if (result.output !== name) {
        void commands.renameDisplay(result.output);
      }
    }
  }

  function handleKeyDown(event: KeyboardEvent<HTMLInputElement>): void {
    if (event.key === 'Escape') {
      setDraft(name);
    } else if (event.key === 'Enter' && result.success && !event.nativeEvent.isComposing) {
      event.currentTarget.blur();
    }
  }

  return (
    <div className="name-field">
      <h1>
        <label>
          <input
            aria-label={t('name.label')}
            aria-invalid={!result.success}
            aria-describedby={result.success ? undefined : errorId}
            dir="auto"
            placeholder={name}
            enterKeyHint="done"
            spellCheck={false}
            value={draft}
            onChange={event => setDraft(event.target.value)}
            onKeyDown={handleKeyDown}
            onBlur={saveName}
          />
          <IoCreateOutline aria-hidden />
        </label>
      </h1>
      {!result.success && (
        <p id={errorId} role="alert" className="field-error">
          {result.issues[0].message === 'empty'
            ? t('name.empty')
            : t('name.too_long', { maxLength: MAX_NAME_CODE_POINTS })}
        </p>
      )}
    </div>
  );
}
