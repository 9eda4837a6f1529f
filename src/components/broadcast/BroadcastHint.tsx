import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { updateSettings } from '../../store/settingsSlice';
import { Banner } from '../ui/Banner';

export function BroadcastHint(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { canPreventAutoLock } = useServices().device.screenCapture;
  const isDismissed = useAppSelector(state => state.settings.isBroadcastHintDismissed);
  if (isDismissed) {
    return null;
  }
  return (
    <Banner
      tone="accent"
      icon="notifications-off"
      title={t('broadcast.hint.title')}
      message={t(
        canPreventAutoLock ? 'broadcast.hint.message' : 'broadcast.hint.messageWithAutoLock',
      )}
      onDismiss={() => dispatch(updateSettings({ isBroadcastHintDismissed: true }))}
    />
  );
}
