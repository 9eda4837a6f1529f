//   display ---+
//   lanServer -+- school -- schoolRouter (NAT) -+
//   phone -----+                                +- internet -- publicServer
//   (or phone) -- mobile -- mobileRouter (NAT) -+
//
// `school`, `mobile` and `internet` are bridges in the namespace `switches`.
import { Namespace } from './Namespace';

export const ADDRESSES = {
  lanServer: '192.168.10.2',
  display: '192.168.10.3',
  schoolRouter: '203.0.113.1',
  mobileRouter: '203.0.113.2',
  publicServer: '203.0.113.10',
  turnServer: '203.0.113.20',
};

const GATEWAYS = { school: '192.168.10.1', mobile: '192.168.20.1' };

type Lan = keyof typeof GATEWAYS;

export interface PhoneLocation {
  lan: Lan;
  address: string;
}

export const PHONE_LOCATIONS = {
  school: { lan: 'school', address: '192.168.10.50' },
  schoolWithNewLease: { lan: 'school', address: '192.168.10.51' },
  mobile: { lan: 'mobile', address: '192.168.20.50' },
} satisfies Record<string, PhoneLocation>;

export interface TestNetwork {
  /** Holds the bridges, whose ports `phone` and `display` lead to those hosts. */
  switches: Namespace;
  phone: Namespace;
  display: Namespace;
  lanServer: Namespace;
  /** Has the addresses `publicServer` and `turnServer`. */
  publicServer: Namespace;
  schoolRouter: Namespace;
  mobileRouter: Namespace;
}

interface Link {
  host: Namespace;
  interfaceName?: string;
  address: string;
  bridge: Lan | 'internet';
  port: string;
}

function addLink({ switches }: TestNetwork, link: Link): void {
  const { host, interfaceName = 'eth0', address, bridge, port } = link;
  // An IPv6 link-local address would appear late, and Chromium aborts requests on such a change.
  switches.runScript(`
    ip link add name ${port} type veth peer name ${interfaceName} netns ${host.name}
    ip link set dev ${port} master ${bridge} up`);
  host.runScript(`
    ip link set dev ${interfaceName} addrgenmode none
    ip address add ${address}/24 dev ${interfaceName}
    ip link set dev ${interfaceName} up`);
}

/** A `symmetric` NAT takes a new port for each destination, which defeats hole punching. */
export function setNatType(router: Namespace, type: 'portPreserving' | 'symmetric'): void {
  router.setRuleset(`
    table ip router {
      chain postrouting {
        type nat hook postrouting priority srcnat
        oifname wan0 masquerade ${type === 'symmetric' ? 'fully-random' : ''}
      }
      chain prerouting {
        type filter hook prerouting priority filter
        iifname wan0 ct state new drop
      }
    }`);
}

function addRouter(network: TestNetwork, lan: Lan): void {
  const host = network[`${lan}Router`];
  addLink(network, { host, address: GATEWAYS[lan], bridge: lan, port: `${lan}-lan` });
  addLink(network, {
    host,
    interfaceName: 'wan0',
    address: ADDRESSES[`${lan}Router`],
    bridge: 'internet',
    port: `${lan}-wan`,
  });
  host.runScript('echo 1 > /proc/sys/net/ipv4/ip_forward');
  setNatType(host, 'portPreserving');
}

/** Gives the phone the address of `location`. The app is not told. */
export function movePhone(network: TestNetwork, { lan, address }: PhoneLocation): void {
  network.switches.runScript(`ip link set dev phone master ${lan}`);
  network.phone.runScript(`
    ip address flush dev eth0
    ip address add ${address}/24 dev eth0
    ip route add default via ${GATEWAYS[lan]}`);
}

/** Builds the network above, with the phone in the school. */
export function createTestNetwork(): TestNetwork {
  const network: TestNetwork = {
    switches: new Namespace('switches'),
    phone: new Namespace('phone'),
    display: new Namespace('display'),
    lanServer: new Namespace('lan-server'),
    publicServer: new Namespace('public-server'),
    schoolRouter: new Namespace('school-router'),
    mobileRouter: new Namespace('mobile-router'),
  };
  for (const bridge of ['school', 'mobile', 'internet']) {
    network.switches.runScript(`ip link add name ${bridge} up type bridge`);
  }
  addRouter(network, 'school');
  addRouter(network, 'mobile');

  const schoolAddresses = { ...ADDRESSES, phone: PHONE_LOCATIONS.school.address };
  for (const port of ['phone', 'display', 'lanServer'] as const) {
    const host = network[port];
    addLink(network, { host, address: schoolAddresses[port], bridge: 'school', port });
    host.runScript(`ip route add default via ${GATEWAYS.school}`);
  }

  const host = network.publicServer;
  addLink(network, { host, address: ADDRESSES.publicServer, bridge: 'internet', port: 'server' });
  host.runScript(`ip address add ${ADDRESSES.turnServer}/24 dev eth0`);
  return network;
}

export function closeTestNetwork(network: TestNetwork): void {
  Object.values(network).forEach(namespace => namespace.close());
}
