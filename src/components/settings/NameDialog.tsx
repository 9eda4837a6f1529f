import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { nameSchema } from '../../../common/protocol/fields';
import { MAX_NAME_CODE_POINTS } from '../../../common/protocol/limits';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { renameDevice } from '../../store/sessionThunks';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';

type NameError = 'empty' | 'too_long' | 'not_saved';

interface NameDialogProps {
  onClose(): void;
}

export function NameDialog({ onClose }: NameDialogProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [text, setText] = useState(useAppSelector(state => state.device.displayName));
  const [error, setError] = useState<NameError>();
  const [isSaving, setIsSaving] = useState(false);

  function handleChange(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  async function saveName(): Promise<void> {
    const result = v.safeParse(nameSchema, text);
    if (!result.success) {
      setError(result.issues[0].message as NameError);
      return;
    }
    setIsSaving(true);
    const failure = await dispatch(renameDevice(result.output));
    setIsSaving(false);
    if (failure) {
      setError('not_saved');
    } else {
      onClose();
    }
  }

  return (
    <Dialog
      title={t('session.editName')}
      confirmLabel={t('common.save')}
      isBusy={isSaving}
      onConfirm={saveName}
      onCancel={onClose}
    >
      <TextField
        label={t('settings.displayName')}
        hint={t('settings.displayNameHint')}
        error={error && t(`settings.nameErrors.${error}`, { maxLength: MAX_NAME_CODE_POINTS })}
        value={text}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onChangeText={handleChange}
        onSubmitEditing={saveName}
      />
    </Dialog>
  );
}
