import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { dismissNotice } from '../store/noticeSlice';

import { Banner } from './ui/Banner';

/** Shows the current notice on the focused screen until the user dismisses it. */
export function NoticeBanner(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const notice = useAppSelector(state => state.notice.current);
  if (!notice || !isFocused) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={t(`notices.${notice}.title`)}
      message={t(`notices.${notice}.message`)}
      onDismiss={() => dispatch(dismissNotice())}
    />
  );
}
