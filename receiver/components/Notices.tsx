import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { setFailure } from '../store/displaySlice';
import { selectController } from '../store/sessionSlice';

import { useReceiver, useReceiverSelector } from './hooks';
import { Button } from './ui/Button';

const FAILURE_DURATION_MS = 8000;

interface NoticeProps {
  tone: 'accent' | 'warning' | 'danger';
  text: string;
  children?: ReactNode;
}

function Notice({ tone, text, children }: NoticeProps): ReactNode {
  return (
    <div className={`notice tone-${tone}`}>
      <p>{text}</p>
      {children}
    </div>
  );
}

interface NoticesProps {
  /** Null while the requests are on screen already. */
  onReviewRequests: (() => void) | null;
}

export function Notices({ onReviewRequests }: NoticesProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { commands, annotations } = useReceiver();
  const { status, failure } = useReceiverSelector(state => state.display);
  const { typedJoinsLocked, requests } = useReceiverSelector(state => state.session);
  const screenStatus = useReceiverSelector(state => state.stage.screenShare.status);
  const controller = useReceiverSelector(selectController);
  const pendingCount = requests.filter(request => request.status === 'pending').length;

  useEffect(() => {
    if (failure) {
      const timer = setTimeout(() => dispatch(setFailure(null)), FAILURE_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [dispatch, failure]);

  return (
    <section className="notices" aria-label={t('notices.label')} aria-live="polite">
      {failure && <Notice tone="danger" text={t(`notices.${failure}`)} />}
      {status === 'reconnecting' && <Notice tone="warning" text={t('notices.reconnecting')} />}
      {typedJoinsLocked && <Notice tone="warning" text={t('notices.typedJoinsLocked')} />}
      {screenStatus === 'live' && <Notice tone="danger" text={t('screenShare.live')} />}
      {screenStatus === 'frozen' && (
        <Notice tone="accent" text={t('screenShare.frozen')}>
          <Button label={t('screenShare.resume')} onClick={() => annotations.clearDisplay()} />
        </Notice>
      )}
      {controller && (
        <Notice tone="accent" text={t('notices.controller', { name: controller.displayName })}>
          <Button label={t('notices.revokeControl')} onClick={() => commands.setController(null)} />
        </Notice>
      )}
      {pendingCount > 0 && onReviewRequests && (
        <Notice tone="accent" text={t('notices.requests', { count: pendingCount })}>
          <Button label={t('notices.review')} onClick={onReviewRequests} />
        </Notice>
      )}
    </section>
  );
}
