import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getServerHost } from '../../../common/protocol/serverAddress';
import type { ConnectForm } from '../../hooks/useConnectForm';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { space } from '../../styles/tokens';

import { DigitsField } from './DigitsField';

interface CredentialFieldsProps {
  form: ConnectForm;
}

/** Side by side in landscape, which keeps a refusal below them on screen. */
export function CredentialFields({ form }: CredentialFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const { control, otherServerUrl, focusPassword, submitForm } = form;
  const note = otherServerUrl
    ? t('connect.server', { host: getServerHost(otherServerUrl) })
    : undefined;
  return (
    <View style={[styles.fields, isLandscape && styles.row]}>
      <View style={isLandscape && styles.column}>
        <DigitsField control={control} name="code" note={note} onSubmit={focusPassword} />
      </View>
      <View style={isLandscape && styles.column}>
        <DigitsField control={control} name="password" onSubmit={submitForm} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space[4] },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
