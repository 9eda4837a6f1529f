import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BroadcastClock } from '../components/broadcast/BroadcastClock';
import { BroadcastHint } from '../components/broadcast/BroadcastHint';
import { NetworkIndicator } from '../components/broadcast/NetworkIndicator';
import { ModeratorButton } from '../components/moderator/ModeratorButton';
import { NoticeBanner } from '../components/NoticeBanner';
import { ConnectionBanner } from '../components/session/ConnectionBanner';
import { Button, ButtonRow } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { TitleBar } from '../components/ui/TitleBar';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import type { ScreenProps } from '../navigation/routes';
import { selectCanAnnotate, selectIsFullScreen } from '../store/broadcastSelectors';
import { setPausedByUser } from '../store/broadcastSlice';
import { stopBroadcast } from '../store/broadcastThunks';
import { selectChannelName, selectOwnParticipant } from '../store/sessionSelectors';

export function BroadcastingScreen({ navigation }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const channelName = useAppSelector(selectChannelName);
  const slot = useAppSelector(state => selectOwnParticipant(state)?.slot);
  const isFullScreen = useAppSelector(selectIsFullScreen);
  const isPaused = useAppSelector(state => state.broadcast.isPausedByUser);
  const canAnnotate = useAppSelector(selectCanAnnotate);
  const linkStatus = useAppSelector(state => state.broadcast.linkStatus);

  return (
    <Screen
      titleBar={
        <TitleBar title={t('broadcast.title')} onBack={navigation.goBack}>
          <ModeratorButton />
        </TitleBar>
      }
      banners={
        <>
          <NoticeBanner />
          <ConnectionBanner mediaStatus={linkStatus} />
        </>
      }
      footer={
        <>
          <ButtonRow>
            <Button
              variant={isPaused ? 'primary' : 'secondary'}
              icon={isPaused ? 'play-circle' : 'pause-circle'}
              label={t(isPaused ? 'broadcast.resume' : 'broadcast.pause')}
              onPress={() => dispatch(setPausedByUser(!isPaused))}
            />
            <Button
              variant="secondary"
              icon="create"
              label={t('broadcast.annotate')}
              isDisabled={!canAnnotate}
              onPress={() => navigation.navigate('Annotation')}
            />
          </ButtonRow>
          <Button
            variant={isPaused ? 'secondaryDanger' : 'danger'}
            icon="stop-circle"
            label={t('broadcast.stop')}
            onPress={() => dispatch(stopBroadcast())}
          />
        </>
      }
    >
      <BroadcastHint />
      <BroadcastClock />
      <Card>
        <Row
          icon="tv"
          title={channelName}
          subtitle={isFullScreen ? t('broadcast.fullScreen') : t('broadcast.slotNumber', { slot })}
        />
        <NetworkIndicator />
      </Card>
    </Screen>
  );
}
