import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';

import type { Receiver } from '../createReceiver';
import type { ReceiverState } from '../store/store';

export const ReceiverContext = createContext<Receiver | null>(null);

export function useReceiver(): Receiver {
  const receiver = useContext(ReceiverContext);
  if (!receiver) {
    throw new Error('useReceiver was called outside ReceiverContext');
  }
  return receiver;
}

export const useReceiverSelector = useSelector.withTypes<ReceiverState>();
