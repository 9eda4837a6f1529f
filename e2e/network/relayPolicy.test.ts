import { expect, test } from '@playwright/test';

import { startDaemon } from './testing/daemon';
import { startTurnServer, TURN_SECRET } from './testing/servers';
import { ADDRESSES, closeTestNetwork, createTestNetwork } from './testing/topology';

/** An echo service in the TURN server's own namespace. */
const PRIVATE_PEER_ADDRESS = '192.168.30.2';

/** Asks coturn to relay one message to the private peer, and returns the client's output. */
async function relayToPrivatePeer(turnArguments: string[]): Promise<string> {
  const network = createTestNetwork();
  const { phone, publicServer } = network;
  publicServer.runScript(`ip address add ${PRIVATE_PEER_ADDRESS}/32 dev lo`);
  const daemons = await Promise.all([
    startTurnServer(network, turnArguments),
    startDaemon([...publicServer.commandPrefix, 'turnutils_peer', '-L', PRIVATE_PEER_ADDRESS], () =>
      publicServer.runScript('ss --listening --udp --numeric').includes(PRIVATE_PEER_ADDRESS),
    ),
  ]);
  try {
    const clientArguments = `-c -n 1 -u test -W ${TURN_SECRET} -e ${PRIVATE_PEER_ADDRESS}`;
    return phone.runScript(
      `timeout 30 turnutils_uclient ${clientArguments} ${ADDRESSES.turnServer} || true`,
    );
  } finally {
    await Promise.all(daemons.map(daemon => daemon.close()));
    closeTestNetwork(network);
  }
}

test('coturn refuses to relay to a private address', async () => {
  expect(await relayToPrivatePeer([])).toContain('error 403');
});

test('coturn relays to a private subnet that the operator lists', async () => {
  const output = await relayToPrivatePeer(['--allowed-peer-ip=192.168.30.0-192.168.30.255']);

  expect(output).toContain('tot_recv_msgs=1');
});
