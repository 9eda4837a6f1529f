import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useStore';
import type { ViewerStatus } from '../../services/media/ViewerConnection';
import type { RootState } from '../../store/types';
import { Banner } from '../ui/Banner';

type SignalingProblem = 'reconnecting' | 'failed' | 'displayOffline';

function selectSignalingProblem({ session }: RootState): SignalingProblem | null {
  if (session.status === 'disconnected' || session.status === 'reconnecting') {
    return 'reconnecting';
  }
  if (session.status === 'failed') {
    return 'failed';
  }
  return session.sessionState?.displayConnected === false ? 'displayOffline' : null;
}

interface ConnectionBannerProps {
  /** The status of the screen's media connection, if it has one. */
  mediaStatus?: ViewerStatus;
}

/** Explains why the display cannot be reached. A signaling problem hides a media problem. */
export function ConnectionBanner({ mediaStatus }: ConnectionBannerProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const problem = useAppSelector(selectSignalingProblem);
  if (!isFocused) {
    return null;
  }
  if (problem) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        title={t(`connection.${problem}.title`)}
        message={t(`connection.${problem}.message`)}
      />
    );
  }
  if (mediaStatus === 'blocked_with_relay' || mediaStatus === 'blocked_without_relay') {
    return (
      <Banner tone="warning" title={t('mediaPath.title')} message={t(`mediaPath.${mediaStatus}`)} />
    );
  }
  return null;
}
