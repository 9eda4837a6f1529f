import { applyAsDisplay, type DisplayHandler, toEmptyResponse } from './call';

export const handleSetRole: DisplayHandler<'set-role'> = async (caller, payload) =>
  toEmptyResponse(await applyAsDisplay(caller, { type: 'set-role', ...payload }));
