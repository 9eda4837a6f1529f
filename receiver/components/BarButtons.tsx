import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDesktop, IoDesktopOutline } from 'react-icons/io5';

import { useReceiver, useReceiverSelector } from './hooks';
import { Button } from './ui/Button';
import { DestructiveButton } from './ui/DestructiveButton';

export function ScreenShareButton({ iconOnly }: { iconOnly: boolean }): ReactNode {
  const { t } = useTranslation();
  const { screenShare } = useReceiver();
  const isShared = useReceiverSelector(state => state.stage.screenShare.status !== 'off');
  if (!screenShare.isSupported) {
    return null;
  }
  return (
    <Button
      variant={isShared ? 'danger' : 'secondary'}
      icon={isShared ? IoDesktop : IoDesktopOutline}
      iconOnly={iconOnly}
      label={t(isShared ? 'screenShare.stop' : 'screenShare.start')}
      onClick={() => (isShared ? screenShare.stopCapture() : screenShare.startCapture())}
    />
  );
}

export function EndSessionButton(): ReactNode {
  const { t } = useTranslation();
  const { commands } = useReceiver();
  const count = useReceiverSelector(state => state.session.participants.length);
  const confirmation = { title: t('endSession.title'), body: t('endSession.body', { count }) };
  return (
    <DestructiveButton
      label={t('endSession.action')}
      confirmation={count > 0 ? confirmation : null}
      onConfirm={commands.endSession}
    />
  );
}
