import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { serverAddressSchema } from '../../../common/protocol/serverAddress';
import { useServices } from '../../contexts/ServicesContext';
import { useServerUrl } from '../../hooks/useServerUrl';
import { useAppDispatch } from '../../hooks/useStore';
import { checkServerHealth, type ServerHealth } from '../../services/session/serverHealth';
import { updateSettings } from '../../store/settingsSlice';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';

type AddressError = 'invalid' | 'insecure';

interface ServerDialogProps {
  onClose(): void;
}

export function ServerDialog({ onClose }: ServerDialogProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { defaultServerUrl } = useServices().device;
  const [text, setText] = useState(useServerUrl() ?? '');
  const [error, setError] = useState<AddressError>();
  const [lastTest, setLastTest] = useState<{ text: string; health: ServerHealth | 'pending' }>();
  const health = lastTest?.text === text ? lastTest.health : undefined;

  function handleChange(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  /** Shows the error and returns undefined when the address is not valid. */
  function validateAddress(): string | undefined {
    const result = v.safeParse(serverAddressSchema, text.trim() || (defaultServerUrl ?? ''));
    setError(result.issues?.[0].message as AddressError | undefined);
    return result.success ? result.output : undefined;
  }

  async function testConnection(): Promise<void> {
    const serverUrl = validateAddress();
    if (serverUrl) {
      setLastTest({ text, health: 'pending' });
      const result = { text, health: await checkServerHealth(serverUrl) };
      // A slow answer must not replace the test of an address that was typed since.
      setLastTest(current => (current?.text === text ? result : current));
    }
  }

  function saveAddress(): void {
    const serverUrl = text.trim() === '' ? null : validateAddress();
    if (serverUrl !== undefined) {
      dispatch(updateSettings({ serverUrl: serverUrl === defaultServerUrl ? null : serverUrl }));
      onClose();
    }
  }

  return (
    <Dialog
      title={t('settings.server')}
      confirmLabel={t('common.save')}
      onConfirm={saveAddress}
      onCancel={onClose}
    >
      <TextField
        label={t('settings.serverAddress')}
        hint={t('settings.serverHint')}
        error={error && t(`settings.serverErrors.${error}`)}
        value={text}
        inputMode="url"
        autoCapitalize="none"
        enterKeyHint="done"
        onChangeText={handleChange}
        onSubmitEditing={saveAddress}
      />
      <Button
        variant="secondary"
        icon="pulse"
        label={t('settings.testConnection')}
        isBusy={health === 'pending'}
        onPress={testConnection}
      />
      {health && health !== 'pending' && (
        <Banner
          tone={health === 'ok' ? 'accent' : 'danger'}
          icon={health === 'ok' ? 'checkmark-circle' : undefined}
          message={t(`settings.health.${health}`)}
        />
      )}
    </Dialog>
  );
}
