import { expect } from '@playwright/test';

import type { Phone } from '../../support/Phone';

import { ADDRESSES } from './topology';

interface Candidate {
  candidateType: string;
  address: string;
  relayProtocol?: string;
}

interface CandidatePair {
  local?: Candidate;
  remote?: Candidate;
}

/** Reads the phone's selected candidate pair from the browser, without the app's own code. */
export function readSelectedPair(phone: Phone): Promise<CandidatePair> {
  return phone.page.evaluate(async () => {
    const report = await window.phoneSimulator.getPeerConnections()[0]?.getStats();
    const transport = [...(report?.values() ?? [])].find(({ type }) => type === 'transport');
    const pair = report?.get(transport?.selectedCandidatePairId);
    return {
      local: report?.get(pair?.localCandidateId),
      remote: report?.get(pair?.remoteCandidateId),
    };
  });
}

/** Waits until the phone shows `route` in its network indicator. */
export async function expectRouteShown(
  phone: Phone,
  route: 'Local network' | 'Internet' | 'Relay',
): Promise<void> {
  await expect(phone.getText(new RegExp(` · ${route}$`))).toBeVisible();
}

/** Waits until one end of the selected pair is on the TURN server, and the phone says so. */
export async function expectRelayedPath(phone: Phone): Promise<void> {
  const readAddresses = async () =>
    Object.values(await readSelectedPair(phone)).map(candidate => candidate?.address);
  await expect.poll(readAddresses).toContain(ADDRESSES.turnServer);
  await expectRouteShown(phone, 'Relay');
}

/** Waits until the phone sends from `phoneAddress` through no NAT or relay, and says so. */
export async function expectLocalPath(phone: Phone, phoneAddress: string): Promise<void> {
  await expect
    .poll(() => readSelectedPair(phone))
    .toMatchObject({
      local: { candidateType: 'host', address: phoneAddress },
      remote: { candidateType: expect.stringMatching(/^(host|prflx)$/) },
    });
  await expectRouteShown(phone, 'Local network');
}

/** Waits until the selected pair joins the two routers' public addresses, and the phone says so. */
export async function expectInternetPath(phone: Phone): Promise<void> {
  await expect
    .poll(() => readSelectedPair(phone))
    .toMatchObject({
      local: { address: ADDRESSES.mobileRouter },
      remote: { address: ADDRESSES.schoolRouter },
    });
  await expectRouteShown(phone, 'Internet');
}

/** Returns how many frames the phone's current peer connection has sent. */
export function readSentFrameCount(phone: Phone): Promise<number> {
  return phone.page.evaluate(async () => {
    const report = await window.phoneSimulator.getPeerConnections()[0]?.getStats();
    const outbound = [...(report?.values() ?? [])].find(({ type }) => type === 'outbound-rtp');
    return outbound?.framesSent ?? 0;
  });
}
