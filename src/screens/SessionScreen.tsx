import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ModeratorButton } from '../components/moderator/ModeratorButton';
import { NoticeBanner } from '../components/NoticeBanner';
import { ConnectionBanner } from '../components/session/ConnectionBanner';
import { ParticipantList } from '../components/session/ParticipantList';
import { SessionActions } from '../components/session/SessionActions';
import { SessionSummary } from '../components/session/SessionSummary';
import { ShareRequestBanner } from '../components/session/ShareRequestBanner';
import { Dialog } from '../components/ui/Dialog';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { TitleBar } from '../components/ui/TitleBar';
import { useServices } from '../contexts/ServicesContext';
import { useBackButton } from '../hooks/useBackButton';
import { useAppSelector } from '../hooks/useStore';
import type { ScreenProps } from '../navigation/routes';
import { selectIsCapturing } from '../store/broadcastSelectors';
import { selectIsModerator } from '../store/sessionSelectors';

export function SessionScreen({ navigation }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const isCapturing = useAppSelector(selectIsCapturing);
  const isSlotReady = useAppSelector(state => state.broadcast.phase.name === 'ready');
  const needsLeaveConfirmation = useAppSelector(
    state => state.broadcast.phase.name !== 'idle' || selectIsModerator(state),
  );
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
  const confirmLeave = (): void => setIsConfirmingLeave(true);
  const leaveSession = (): void => session.leave();
  useBackButton(confirmLeave, useIsFocused());

  // The user may be in Viewer or Settings when their turn comes or the capture starts.
  useEffect(() => {
    if (isSlotReady || isCapturing) {
      navigation.popTo('Session');
    }
    if (isCapturing) {
      navigation.navigate('Broadcasting');
    }
  }, [isSlotReady, isCapturing, navigation]);

  return (
    <Screen
      titleBar={
        <TitleBar title={t('session.title')}>
          <ModeratorButton />
          <IconButton
            icon="settings"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </TitleBar>
      }
      banners={
        <>
          <NoticeBanner />
          <ConnectionBanner />
          <ShareRequestBanner />
        </>
      }
      footer={<SessionActions onLeave={needsLeaveConfirmation ? confirmLeave : leaveSession} />}
    >
      <SessionSummary />
      <ParticipantList />
      {isConfirmingLeave && (
        <Dialog
          title={t('session.leaveDialog.title')}
          confirmLabel={t('session.leave')}
          isDestructive
          onConfirm={leaveSession}
          onCancel={() => setIsConfirmingLeave(false)}
        >
          <Text>{t(`session.leaveDialog.${isCapturing ? 'broadcastMessage' : 'message'}`)}</Text>
        </Dialog>
      )}
    </Screen>
  );
}
