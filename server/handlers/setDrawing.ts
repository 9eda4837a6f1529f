import { applyAsDisplay, type DisplayHandler, toEmptyResponse } from './call';

export const handleSetDrawing: DisplayHandler<'set-drawing'> = async (caller, payload) =>
  toEmptyResponse(await applyAsDisplay(caller, { type: 'set-drawing', ...payload }));
