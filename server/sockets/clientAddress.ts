import ipaddr from 'ipaddr.js';
import type { IncomingHttpHeaders } from 'node:http';

import { isPrivateAddress } from '../../common/protocol/addresses';
import type { Config } from '../config';

const FORWARDING_HEADER = /^(forwarded|via|x-real-ip|x-forwarded-.+)$/;

export interface ClientAddress {
  /** The IPv4 address, or the /64 network of an IPv6 address, all of which one host can use. */
  rateLimitKey: string;
  /** True only when the address is private and no untrusted proxy hides another client. */
  isPrivate: boolean;
}

function matchesProxy(address: string, proxy: string): boolean {
  if (!ipaddr.isValid(address)) {
    return false;
  }
  const parsedAddress = ipaddr.process(address);
  if (ipaddr.isValid(proxy)) {
    return parsedAddress.toString() === ipaddr.process(proxy).toString();
  }
  const [network, prefixLength] = ipaddr.parseCIDR(proxy);
  return parsedAddress.kind() === network.kind() && parsedAddress.match(network, prefixLength);
}

function getRateLimitKey(address: string): string {
  if (!ipaddr.isValid(address)) {
    return 'invalid';
  }
  const parsedAddress = ipaddr.process(address);
  return parsedAddress instanceof ipaddr.IPv6
    ? new ipaddr.IPv6([...parsedAddress.parts.slice(0, 4), 0, 0, 0, 0]).toString()
    : parsedAddress.toString();
}

/** Follows `X-Forwarded-For` from the peer backwards, for as long as each hop is a trusted proxy. */
export function resolveClientAddress(
  { address: peerAddress, headers }: { address: string; headers: IncomingHttpHeaders },
  trustProxy: Config['trustProxy'],
): ClientAddress {
  const isTrusted = (address: string, hopIndex: number): boolean =>
    typeof trustProxy === 'number'
      ? hopIndex < trustProxy
      : trustProxy.some(proxy => matchesProxy(address, proxy));

  const forwardedAddresses = String(headers['x-forwarded-for'] ?? '')
    .split(/[\s,]+/)
    .filter(Boolean)
    .reverse();
  let address = peerAddress;
  let hopCount = 0;
  for (const forwardedAddress of forwardedAddresses) {
    if (!isTrusted(address, hopCount)) {
      break;
    }
    address = forwardedAddress;
    hopCount += 1;
  }

  const isUntrustedProxy =
    hopCount === 0
      ? Object.keys(headers).some(name => FORWARDING_HEADER.test(name))
      : hopCount < forwardedAddresses.length;
  return {
    rateLimitKey: getRateLimitKey(address),
    isPrivate: !isUntrustedProxy && isPrivateAddress(address),
  };
}
