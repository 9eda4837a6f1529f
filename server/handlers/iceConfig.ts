import { createHmac } from 'node:crypto';

import type { IceServer } from '../../common/protocol/calls';
import type { Config } from '../config';
import { resolveClientAddress } from '../sockets/clientAddress';
import { getMembership } from '../sockets/membership';
import type { Membership } from '../sockets/socketServer';

import type { PhoneHandler } from './call';

const CREDENTIAL_LIFETIME_SECONDS = 12 * 60 * 60;

function createIceServers(
  { urls, secret }: NonNullable<Config['turn']>,
  { sessionId, address }: Membership,
): IceServer[] {
  // coturn answers STUN on each of its UDP listeners.
  const stunUrls = urls
    .filter(url => !url.startsWith('turns:') && !url.endsWith('transport=tcp'))
    .map(url => url.replace(/^turn:/, 'stun:').replace(/\?.*/, ''));
  const turnUrls = urls.filter(url => !url.startsWith('stun:'));

  // coturn applies `user-quota` to the part after the expiry time.
  const expiryTime = Math.floor(Date.now() / 1000) + CREDENTIAL_LIFETIME_SECONDS;
  const username = `${expiryTime}:${sessionId}.${address}`;
  const credential = createHmac('sha1', secret).update(username).digest('base64');

  const iceServers = [{ urls: [...new Set(stunUrls)] }, { urls: turnUrls, username, credential }];
  return iceServers.filter(server => server.urls.length > 0);
}

export const handleIceConfig: PhoneHandler<'ice-config'> = ({ socket, context: { config } }) => {
  const membership = getMembership(socket);
  if (!membership) {
    return { error: 'not_joined' };
  }
  const { isPrivate } = resolveClientAddress(socket.handshake, config.trustProxy);
  return {
    networkHint: isPrivate ? 'lan' : 'wan',
    iceServers: config.turn ? createIceServers(config.turn, membership) : [],
  };
};
