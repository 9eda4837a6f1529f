import { ADDRESSES, type TestNetwork } from './topology';

/** The nftables matches of the frames that each fault drops. */
const FAULT_MATCHES = {
  /** The school has no uplink. */
  noInternet: ['iifname school-wan', 'oifname school-wan'],
  /** Wi-Fi client isolation: the phone and the display reach everything but each other. */
  noDirectPath: ['iifname phone oifname display', 'iifname display oifname phone'],
  noRelay: [`ip daddr ${ADDRESSES.turnServer}`],
  noUdp: ['iifname { phone, display } ip protocol udp'],
  onlyPort443: [
    'iifname { phone, display } ip protocol != tcp',
    'iifname { phone, display } tcp dport != 443',
  ],
  /** The phone keeps its link and its address, so its system notices nothing. */
  phoneOutage: ['iifname phone', 'oifname phone'],
  onePercentLoss: [
    'iifname phone numgen random mod 100 0',
    'oifname phone numgen random mod 100 0',
  ],
};

export type Fault = keyof typeof FAULT_MATCHES;

/** Replaces the faults in force, also for established connections. An empty list ends them. */
export function setFaults(network: TestNetwork, faults: Fault[]): void {
  const rules = faults.flatMap(fault => FAULT_MATCHES[fault]).map(match => `${match} drop`);
  network.switches.setRuleset(`
    table bridge faults {
      chain forward {
        type filter hook forward priority filter
        ${rules.join('\n')}
      }
    }`);
}
