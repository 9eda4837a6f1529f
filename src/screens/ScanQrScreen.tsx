import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScannerView } from '../components/connect/ScannerView';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { StatusView } from '../components/ui/StatusView';
import { TitleBar } from '../components/ui/TitleBar';
import { useServices } from '../contexts/ServicesContext';
import { useCameraPermission } from '../hooks/useCameraPermission';
import type { ScreenProps } from '../navigation/routes';

export function ScanQrScreen({ navigation }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices().device;
  const permission = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const cameraState = hasCameraFailed ? 'failed' : permission;

  return (
    <Screen
      titleBar={<TitleBar title={t('scan.title')} onBack={navigation.goBack} />}
      footer={
        <>
          <Button
            variant="secondary"
            icon="keypad"
            label={t('scan.manualEntry')}
            onPress={navigation.goBack}
          />
          {cameraState === 'denied' && (
            <Button
              label={t('common.openSettings')}
              onPress={() => permissions.openSystemSettings()}
            />
          )}
        </>
      }
    >
      {cameraState === 'pending' && <StatusView title={t('scan.starting')} />}
      {cameraState === 'granted' && <ScannerView onCameraError={() => setHasCameraFailed(true)} />}
      {(cameraState === 'denied' || cameraState === 'failed') && (
        <StatusView
          icon="camera"
          title={t(`scan.${cameraState}.title`)}
          message={t(`scan.${cameraState}.message`)}
        />
      )}
    </Screen>
  );
}
