import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getServerHost } from '../../../common/protocol/serverAddress';
import type { JoinFlow } from '../../hooks/useJoinDisplay';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';

interface OtherServerDialogProps {
  joinFlow: JoinFlow;
}

export function OtherServerDialog({ joinFlow }: OtherServerDialogProps): ReactNode {
  const { t } = useTranslation();
  const { progress, joinTrustedTarget, resetProgress } = joinFlow;
  if (progress.step !== 'confirming') {
    return null;
  }
  return (
    <Dialog
      title={t('connect.otherServer.title')}
      confirmLabel={t('connect.otherServer.confirm')}
      onConfirm={() => joinTrustedTarget(progress.target)}
      onCancel={resetProgress}
    >
      <Text>
        {t('connect.otherServer.message', { host: getServerHost(progress.target.serverUrl) })}
      </Text>
    </Dialog>
  );
}
