import { isRefusal } from '../../common/protocol/errors';

import { applyAsDisplay, type DisplayHandler } from './call';
import { openSession } from './openSession';

export const handleEnd: DisplayHandler<'end'> = async caller => {
  const { displayToken } = caller.socket.data;
  if (!displayToken) {
    return { error: 'not_joined' };
  }
  const endedSession = await applyAsDisplay(caller, { type: 'end' });
  if (isRefusal(endedSession)) {
    return endedSession;
  }
  const { code, channelName, receiverId } = endedSession;
  return openSession(caller, { code, displayToken }, channelName, receiverId);
};
