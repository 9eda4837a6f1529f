import * as v from 'valibot';

import { codeSchema, networkHintSchema, passwordSchema, tokenSchema } from './fields';

export const JOIN_PATH = '/join';
const APP_LINK_BASE = 'chalkbeam://join';

// Excludes credentials, so that the host shown to the user is the host that is contacted.
const HTTP_ORIGIN = /^https?:\/\/[^\s/\\?#@]+$/i;

const pairingSchema = v.object({
  serverUrl: v.pipe(v.string(), v.regex(HTTP_ORIGIN), v.url()),
  code: codeSchema,
  password: passwordSchema,
  networkHint: networkHintSchema,
  pairingToken: v.optional(tokenSchema),
});

/** Everything that a phone needs to join one display. */
export type Pairing = v.InferOutput<typeof pairingSchema>;

function formatParameters(pairing: Pairing): URLSearchParams {
  const { code, password, networkHint, pairingToken } = pairing;
  const parameters = new URLSearchParams({ code, password, network: networkHint });
  if (pairingToken) {
    parameters.set('token', pairingToken);
  }
  return parameters;
}

function parseParameters(serverUrl: string | null, parameters: URLSearchParams): Pairing | null {
  const result = v.safeParse(pairingSchema, {
    serverUrl,
    code: parameters.get('code'),
    password: parameters.get('password'),
    networkHint: parameters.get('network'),
    pairingToken: parameters.get('token') ?? undefined,
  });
  return result.success ? result.output : null;
}

/** Returns the QR payload. The secrets are in the fragment, which browsers send to no server. */
export function formatPairingUrl(pairing: Pairing): string {
  return `${pairing.serverUrl}${JOIN_PATH}#${formatParameters(pairing)}`;
}

/** Returns null when `text` is not a pairing URL. */
export function parsePairingUrl(text: string): Pairing | null {
  const [serverUrl = null, fragment] = text.trim().split(`${JOIN_PATH}#`);
  return parseParameters(serverUrl, new URLSearchParams(fragment));
}

/** Returns the link behind "Open in Chalkbeam" on the join page. */
export function formatAppLink(pairing: Pairing): string {
  const parameters = formatParameters(pairing);
  parameters.set('server', pairing.serverUrl);
  return `${APP_LINK_BASE}?${parameters}`;
}

/** Returns null when `link` is not a complete `chalkbeam://join` link. */
export function parseAppLink(link: string): Pairing | null {
  const [base, query] = link.split('?');
  if (base !== APP_LINK_BASE) {
    return null;
  }
  const parameters = new URLSearchParams(query);
  return parseParameters(parameters.get('server'), parameters);
}
