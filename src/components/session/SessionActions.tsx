import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { openPicker, requestBroadcast, stopBroadcast } from '../../store/broadcastThunks';
import { selectIsDisplayReachable, selectOwnParticipant } from '../../store/sessionSelectors';
import { Button, ButtonRow } from '../ui/Button';

interface SessionActionsProps {
  onLeave(): void;
}

export function SessionActions({ onLeave }: SessionActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useServices();
  const hasFailed = useAppSelector(state => state.session.status === 'failed');
  const isDisplayReachable = useAppSelector(selectIsDisplayReachable);
  const isViewer = useAppSelector(state => selectOwnParticipant(state)?.role === 'viewer');
  return (
    <>
      <ButtonRow>
        <Button
          variant="secondaryDanger"
          icon="exit"
          label={t('session.leave')}
          onPress={onLeave}
        />
        <Button
          variant={isViewer && !hasFailed ? 'primary' : 'secondary'}
          icon="tv"
          label={t('session.viewDisplay')}
          isDisabled={!isDisplayReachable}
          onPress={() => navigation.navigate('Viewer')}
        />
      </ButtonRow>
      {hasFailed && (
        <Button icon="refresh" label={t('session.rejoin')} onPress={() => session.reconnectNow()} />
      )}
      {!hasFailed && !isViewer && <ShareButtons />}
    </>
  );
}

function ShareButtons(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { reportsPickerCancel } = useServices().device.screenCapture;
  const phase = useAppSelector(state => state.broadcast.phase.name);
  const isDisplayReachable = useAppSelector(selectIsDisplayReachable);
  const cancelButton = (
    <Button
      variant="secondary"
      label={t('common.cancel')}
      onPress={() => dispatch(stopBroadcast())}
    />
  );

  switch (phase) {
    case 'idle':
    case 'requesting':
      return (
        <Button
          icon="radio"
          label={t('share.start')}
          isDisabled={!isDisplayReachable}
          isBusy={phase === 'requesting'}
          onPress={() => dispatch(requestBroadcast())}
        />
      );
    case 'waiting':
      return cancelButton;
    case 'ready':
    case 'picking':
      return (
        <ButtonRow>
          {cancelButton}
          <Button
            icon="radio"
            label={t('share.confirmStart')}
            isBusy={phase === 'picking' && reportsPickerCancel}
            onPress={() => dispatch(openPicker())}
          />
        </ButtonRow>
      );
    case 'starting':
    case 'live':
      return (
        <Button
          icon="radio"
          label={t('share.open')}
          onPress={() => navigation.navigate('Broadcasting')}
        />
      );
  }
}
