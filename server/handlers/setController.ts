import { applyAsDisplay, type DisplayHandler, toEmptyResponse } from './call';

export const handleSetController: DisplayHandler<'set-controller'> = async (caller, payload) =>
  toEmptyResponse(await applyAsDisplay(caller, { type: 'set-controller', ...payload }));
