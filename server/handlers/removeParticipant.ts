import { isRefusal } from '../../common/protocol/errors';

import { applyAsDisplay, type DisplayHandler } from './call';
import { toPasswordResult } from './passwordResult';

export const handleRemoveParticipant: DisplayHandler<'remove-participant'> = async (
  caller,
  payload,
) => {
  const session = await applyAsDisplay(caller, { type: 'remove-participant', ...payload });
  return isRefusal(session) ? session : toPasswordResult(caller.context.config, session);
};
