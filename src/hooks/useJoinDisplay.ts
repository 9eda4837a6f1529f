import { useRef, useState } from 'react';

import { isPermittedServerUrl } from '../../common/protocol/serverAddress';
import { describeJoinFailure, type JoinError } from '../services/session/joinErrors';
import { joinDisplay, type JoinTarget } from '../store/sessionThunks';

import { useServerUrl } from './useServerUrl';
import { useAppDispatch } from './useStore';

export type JoinProgress =
  | { step: 'idle' }
  | { step: 'confirming' | 'joining'; target: JoinTarget }
  | { step: 'failed'; target: JoinTarget; error: JoinError };

export interface JoinFlow {
  progress: JoinProgress;
  /** For a server that the user has chosen or confirmed. */
  joinTrustedTarget(target: JoinTarget): Promise<void>;
  /** For a server named by a QR code or a link. Any but the configured one needs confirming. */
  joinExternalTarget(target: JoinTarget): void;
  resetProgress(): void;
}

export function useJoinDisplay(): JoinFlow {
  const dispatch = useAppDispatch();
  const configuredServerUrl = useServerUrl();
  const [progress, setProgress] = useState<JoinProgress>({ step: 'idle' });
  // Two calls can arrive before a render has updated `progress`.
  const isJoining = useRef(false);

  async function joinTrustedTarget(target: JoinTarget): Promise<void> {
    if (isJoining.current) {
      return;
    }
    isJoining.current = true;
    setProgress({ step: 'joining', target });
    const failure = await dispatch(joinDisplay(target));
    if (failure) {
      isJoining.current = false;
      setProgress({ step: 'failed', target, error: describeJoinFailure(failure, Date.now()) });
    }
  }

  function joinExternalTarget(target: JoinTarget): void {
    if (target.serverUrl !== configuredServerUrl && !isPermittedServerUrl(target.serverUrl)) {
      setProgress({ step: 'failed', target, error: { name: 'insecure_server' } });
    } else if (configuredServerUrl && target.serverUrl !== configuredServerUrl) {
      setProgress({ step: 'confirming', target });
    } else {
      void joinTrustedTarget(target);
    }
  }

  return {
    progress,
    joinTrustedTarget,
    joinExternalTarget,
    resetProgress: () => setProgress({ step: 'idle' }),
  };
}
