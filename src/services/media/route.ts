import ipaddr from 'ipaddr.js';

import { isPrivateAddress } from '../../../common/protocol/addresses';

import type { CandidateStats } from './statsReport';

export type Route = 'local' | 'internet' | 'relay';

const SUBNET_PREFIX_LENGTHS = { ipv4: 24, ipv6: 64 };

/** Browsers hide their local addresses, so an unreadable `remoteAddress` is a local one. */
function isOnLocalNetwork(localAddress: string, remoteAddress: string): boolean {
  if (!ipaddr.isValid(remoteAddress) || isPrivateAddress(remoteAddress)) {
    return true;
  }
  const remote = ipaddr.parse(remoteAddress);
  const local = ipaddr.isValid(localAddress) ? ipaddr.parse(localAddress) : null;
  return (
    local?.kind() === remote.kind() && remote.match(local, SUBNET_PREFIX_LENGTHS[remote.kind()])
  );
}

/** Classifies the selected candidate pair. */
export function classifyRoute(local: CandidateStats, remote: CandidateStats): Route {
  if (local.candidateType === 'relay' || local.relayProtocol || remote.candidateType === 'relay') {
    return 'relay';
  }
  const crossesNat = local.candidateType !== 'host' || remote.candidateType === 'srflx';
  return !crossesNat && isOnLocalNetwork(local.address ?? '', remote.address ?? '')
    ? 'local'
    : 'internet';
}
