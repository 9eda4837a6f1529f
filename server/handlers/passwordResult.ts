import type { PasswordResult } from '../../common/protocol/calls';
import { formatPairingUrl } from '../../common/protocol/pairingUrl';
import { getNetworkHint } from '../../common/protocol/serverAddress';
import type { Config } from '../config';
import { derivePairingToken, derivePassword } from '../session/credentials';
import type { Session } from '../session/state';

export function toPasswordResult(
  { serverSecret, publicUrl }: Config,
  { id, code, passwordCounter }: Session,
): PasswordResult {
  const password = derivePassword(serverSecret, id, passwordCounter);
  const pairingUrl = formatPairingUrl({
    serverUrl: publicUrl,
    code,
    password,
    networkHint: getNetworkHint(publicUrl),
    pairingToken: derivePairingToken(serverSecret, id, passwordCounter),
  });
  return { password, pairingUrl };
}
