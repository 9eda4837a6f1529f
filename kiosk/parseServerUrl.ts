import * as v from 'valibot';

import { serverAddressSchema } from '../common/protocol/serverAddress';

/** Returns the origin of `text`, or throws an error for the command line. */
export function parseServerUrl(text = ''): string {
  const result = v.safeParse(serverAddressSchema, text);
  if (result.success) {
    return result.output;
  }
  throw new Error(
    result.issues[0].message === 'insecure'
      ? `SERVER_URL needs https: for the public address ${text}, since its page can move this computer's pointer.`
      : `SERVER_URL must be an http: or https: address, but is "${text}".\nUsage: npm run kiosk -- SERVER_URL`,
  );
}
