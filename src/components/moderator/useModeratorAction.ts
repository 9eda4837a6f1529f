import { useState } from 'react';

import type { AppliedSignal } from '../../../common/protocol/signals';
import { useServices } from '../../contexts/ServicesContext';
import type { Unaddressed } from '../../services/session/SessionConnection';
import { type CallFailure, isCallFailure } from '../../services/session/SignalingClient';

type ModeratorAction = Unaddressed<AppliedSignal>;
type ActionError = 'unconfirmed' | 'outdated' | 'tooManySenders';

export interface ModeratorSectionProps {
  onAction(action: ModeratorAction): void;
}

interface ModeratorActionSender {
  /** Why the last action changed nothing. */
  error: ActionError | null;
  sendAction(action: ModeratorAction): Promise<void>;
  clearError(): void;
}

function describeFailure({ error }: CallFailure, { type, payload }: ModeratorAction): ActionError {
  if (error === 'forbidden' && type === 'slot' && payload.action === 'set-slot-count') {
    return 'tooManySenders';
  }
  return error === 'forbidden' || error === 'not_found' ? 'outdated' : 'unconfirmed';
}

/** Sends actions without changing local state: the panel shows only what the server pushes. */
export function useModeratorAction(): ModeratorActionSender {
  const { session } = useServices();
  const [error, setError] = useState<ActionError | null>(null);

  async function sendAction(action: ModeratorAction): Promise<void> {
    const response = await session.applySignal(action);
    setError(isCallFailure(response) ? describeFailure(response, action) : null);
  }

  return { error, sendAction, clearError: () => setError(null) };
}
