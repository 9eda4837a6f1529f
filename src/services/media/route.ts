import ipaddr from 'ipaddr.js';

import { isPrivateAddress } from '../../../common/protocol/addresses';

import type { CandidateStats } from './statsReport';

export type Route = 'local' | 'internet' | 'relay';

const SUBNET_PREFIX_LENGTHS = { ipv4: 24, ipv6: 64 };

/** Returns null for a private address, and for one that the stats hide. */
function parsePublicAddress({ address = '' }: CandidateStats): ipaddr.IPv4 | ipaddr.IPv6 | null {
  return ipaddr.isValid(address) && !isPrivateAddress(address) ? ipaddr.parse(address) : null;
}

function isLocalPair(local: CandidateStats, remote: CandidateStats): boolean {
  const localAddress = parsePublicAddress(local);
  const remoteAddress = parsePublicAddress(remote);
  if (localAddress && local.candidateType !== 'host') {
    // A NAT has put a public address on the packets.
    return false;
  }
  // An IPv6 LAN has public addresses.
  return (
    !remoteAddress ||
    (localAddress?.kind() === remoteAddress.kind() &&
      remoteAddress.match(localAddress, SUBNET_PREFIX_LENGTHS[remoteAddress.kind()]))
  );
}

/** Classifies the selected candidate pair. */
export function classifyRoute(local: CandidateStats, remote: CandidateStats): Route {
  if (local.candidateType === 'relay' || local.relayProtocol || remote.candidateType === 'relay') {
    return 'relay';
  }
  return isLocalPair(local, remote) ? 'local' : 'internet';
}
