import { applyAsPhone, type PhoneHandler, toEmptyResponse } from './call';

export const handleSetName: PhoneHandler<'set-name'> = async (caller, payload) =>
  toEmptyResponse(await applyAsPhone(caller, { type: 'set-name', ...payload }));
