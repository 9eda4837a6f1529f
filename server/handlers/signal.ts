import { randomUUID } from 'node:crypto';

import type { EmptyResult } from '../../common/protocol/calls';
import { type AppliedSignal, DISPLAY_ADDRESS } from '../../common/protocol/signals';
import { isModeratorAction } from '../session/signals';
import { confirmAction } from '../sockets/confirmAction';
import { getMembership } from '../sockets/membership';
import { sendSignal } from '../sockets/publish';

import { applyAsDisplay, type PhoneHandler, queueHandler, toEmptyResponse } from './call';

const handleAppliedSignal = queueHandler<AppliedSignal, EmptyResult>(async (caller, signal) => {
  const membership = getMembership(caller.socket);
  if (!membership) {
    return { error: 'not_joined' };
  }
  const { sessionId, address } = membership;
  const action = { type: 'signal', signal, requestId: randomUUID() } as const;
  if (address === DISPLAY_ADDRESS) {
    return toEmptyResponse(await applyAsDisplay(caller, action));
  }

  const { sessions, io } = caller.context;
  const command = { type: 'phone-action', socketId: caller.socket.id, action } as const;
  if (isModeratorAction(signal, address)) {
    const actionName = signal.type === 'end' ? signal.type : signal.payload.action;
    const refusal =
      (await sessions.findRefusal(sessionId, command)) ??
      (await confirmAction(io, sessionId, { action: actionName, deviceId: address }));
    if (refusal) {
      return refusal;
    }
  }
  return toEmptyResponse(await sessions.executeCommand(sessionId, command));
});

export const handleSignal: PhoneHandler<'signal'> = (caller, signal) => {
  const membership = getMembership(caller.socket);
  if (!membership) {
    return { error: 'not_joined' };
  }
  const { sessionId, address: from } = membership;
  if (from !== DISPLAY_ADDRESS && signal.to !== DISPLAY_ADDRESS) {
    return { error: 'forbidden' };
  }
  switch (signal.type) {
    case 'request':
    case 'decision':
    case 'slot':
    case 'end':
      return handleAppliedSignal(caller, signal);
    default:
      if (signal.to === from) {
        return { error: 'forbidden' };
      }
      // Relaying is synchronous, which keeps the order and works while the database is down.
      sendSignal(caller.context.io, sessionId, { ...signal, from });
      return {};
  }
};
