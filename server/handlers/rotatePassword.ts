import { isRefusal } from '../../common/protocol/errors';

import { applyAsDisplay, type DisplayHandler } from './call';
import { toPasswordResult } from './passwordResult';

export const handleRotatePassword: DisplayHandler<'rotate-password'> = async (caller, payload) => {
  const session = await applyAsDisplay(caller, { type: 'rotate-password', ...payload });
  return isRefusal(session) ? session : toPasswordResult(caller.context.config, session);
};
