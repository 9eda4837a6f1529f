import * as v from 'valibot';

import { isLocalHostname } from './addresses';
import type { NetworkHint } from './fields';

const URL_SCHEME = /^[a-z]+:\/\//i;
const HOSTNAME = /^([\w.-]+|\[[\da-f:]+\])$/;

/** Returns null unless `text` is an HTTP address. Without a scheme, only a local host gets `http:`. */
function parseHttpUrl(text: string): URL | null {
  try {
    const hasScheme = URL_SCHEME.test(text);
    const url = new URL(hasScheme ? text : `https://${text}`);
    if (!/^https?:$/.test(url.protocol) || !HOSTNAME.test(url.hostname) || url.username) {
      return null;
    }
    return !hasScheme && isLocalHostname(url.hostname) ? new URL(`http://${text}`) : url;
  } catch {
    return null;
  }
}

/** Passwords and tokens travel unencrypted over `http:`, so it is limited to the local network. */
export function isPermittedServerUrl(serverUrl: string): boolean {
  const { protocol, hostname } = new URL(serverUrl);
  return protocol === 'https:' || isLocalHostname(hostname);
}

/** Turns a typed or pasted address into an origin. Its issue messages are `invalid` and `insecure`. */
export const serverAddressSchema = v.pipe(
  v.string(),
  v.transform(text => parseHttpUrl(text.normalize('NFKC').replaceAll('。', '.').trim())?.origin),
  v.string('invalid'),
  v.check(isPermittedServerUrl, 'insecure'),
);

export function getServerHost(serverUrl: string): string {
  return new URL(serverUrl).host;
}

export function getNetworkHint(serverUrl: string): NetworkHint {
  return isLocalHostname(new URL(serverUrl).hostname) ? 'lan' : 'wan';
}
