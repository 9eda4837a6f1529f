import { isLocalHostname } from '../common/protocol/addresses';

/** Returns the origin of `text`. Without a scheme, a local host gets http: and any other https:. */
export function parseServerUrl(text = ''): string {
  const address = text.trim();
  const hasScheme = address.includes('://');
  const candidate = hasScheme ? address : `http://${address}`;
  if (!/^https?:/i.test(candidate) || !URL.canParse(candidate)) {
    throw new Error(
      `SERVER_URL must be an http: or https: address, but is "${address}".\n` +
        'Usage: npm run kiosk -- SERVER_URL',
    );
  }
  const { hostname, protocol, origin } = new URL(candidate);
  if (protocol === 'https:' || isLocalHostname(hostname)) {
    return origin;
  }
  if (hasScheme) {
    throw new Error(
      `SERVER_URL needs https: for the public host ${hostname}, since its page can move this computer's pointer.`,
    );
  }
  return new URL(`https://${address}`).origin;
}
