import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CredentialFields } from '../components/connect/CredentialFields';
import { JoinErrorBanner } from '../components/connect/JoinErrorBanner';
import { OtherServerDialog } from '../components/connect/OtherServerDialog';
import { RecentDisplayList } from '../components/connect/RecentDisplayList';
import { NoticeBanner } from '../components/NoticeBanner';
import { Banner } from '../components/ui/Banner';
import { Button, ButtonRow } from '../components/ui/Button';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { TitleBar } from '../components/ui/TitleBar';
import { useConnectForm } from '../hooks/useConnectForm';
import { useAppSelector } from '../hooks/useStore';
import type { ScreenProps } from '../navigation/routes';
import { selectIsOnline } from '../store/environmentSlice';

export function ConnectScreen({ navigation }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const isJoining = useAppSelector(state => state.session.status === 'connecting');
  const form = useConnectForm();
  const openSettings = (): void => navigation.navigate('Settings');

  return (
    <Screen
      titleBar={
        <TitleBar title={t('common.appName')} hasLogo>
          <IconButton icon="settings" label={t('settings.title')} onPress={openSettings} />
        </TitleBar>
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="qr-code"
            label={t('connect.scanQr')}
            isDisabled={!isOnline || isJoining}
            onPress={() => navigation.navigate('ScanQr')}
          />
          <Button
            label={t('connect.next')}
            isDisabled={!form.canSubmit}
            isBusy={isJoining}
            onPress={form.submitForm}
          />
        </ButtonRow>
      }
    >
      <NoticeBanner />
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={t('connection.offline.title')}
          message={t('connection.offline.message')}
        />
      )}
      <View>
        <Text variant="title" role="heading">
          {t('connect.title')}
        </Text>
        <Text color="textMuted">{t('connect.subtitle')}</Text>
      </View>
      <CredentialFields form={form} />
      {form.error && <JoinErrorBanner error={form.error} />}
      {form.isServerMissing && (
        <Banner
          tone="warning"
          title={t('connect.noServer.title')}
          message={t('connect.noServer.message')}
        >
          <Button
            variant="secondary"
            isCompact
            label={t('common.openSettings')}
            onPress={openSettings}
          />
        </Banner>
      )}
      <RecentDisplayList onSelect={form.fillRecentDisplay} />
      <OtherServerDialog joinFlow={form.joinFlow} />
    </Screen>
  );
}
