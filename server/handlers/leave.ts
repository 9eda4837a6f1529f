import { applyAsPhone, type PhoneHandler, toEmptyResponse } from './call';

export const handleLeave: PhoneHandler<'leave'> = async caller =>
  toEmptyResponse(await applyAsPhone(caller, { type: 'leave' }));
