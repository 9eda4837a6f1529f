import { existsSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, type Daemon, startDaemon } from './daemon';
import type { TestNetwork } from './topology';

const MAX_QUEUE_DELAY_MS = 200;

/** Limits each direction of the phone's link. Null removes the limit. */
export function setPhoneBandwidth(network: TestNetwork, kilobitsPerSecond: number | null): void {
  const discipline =
    kilobitsPerSecond === null
      ? 'pfifo'
      : `tbf rate ${kilobitsPerSecond}kbit burst 8kb latency ${MAX_QUEUE_DELAY_MS}ms`;
  network.phone.runScript(`tc qdisc replace dev eth0 root ${discipline}`);
  network.switches.runScript(`tc qdisc replace dev phone root ${discipline}`);
}

/**
 * Adds `roundTripMs` to the link of a phone in the school, until the result is closed. The frames
 * pass through VDE's wirefilter, which also works on a kernel without netem.
 */
export async function addPhoneDelay(network: TestNetwork, roundTripMs: number): Promise<Daemon> {
  const { switches } = network;
  const socketDirectory = path.join(createTemporaryDirectory(), 'hub');
  switches.runScript(`
    ip link add name delayed up type bridge
    ip tuntap add name tap-phone mode tap
    ip tuntap add name tap-school mode tap
    ip link set dev tap-phone master delayed up
    ip link set dev tap-school master school up`);
  const isForwarding = (tapName: string): boolean =>
    switches.runScript(`bridge link show dev ${tapName}`).includes('state forwarding');

  const hubArguments = ['--hub', '--tap', 'tap-phone', '--sock', socketDirectory];
  const hub = await startDaemon(
    [...switches.commandPrefix, 'vde_switch', ...hubArguments],
    () => existsSync(path.join(socketDirectory, 'ctl')) && isForwarding('tap-phone'),
  );
  const filterArguments = ['-v', `${socketDirectory}:tap://tap-school`, '-d', `${roundTripMs / 2}`];
  const filter = await startDaemon(
    [...switches.commandPrefix, 'wirefilter', ...filterArguments],
    () => isForwarding('tap-school'),
  );
  switches.runScript('ip link set dev phone master delayed');

  return {
    async close() {
      await filter.close();
      await hub.close();
      switches.runScript(`
        ip link set dev phone master school
        ip link delete dev tap-phone
        ip link delete dev tap-school
        ip link delete dev delayed`);
    },
  };
}
