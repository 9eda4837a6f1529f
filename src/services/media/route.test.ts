import { classifyRoute } from './route';

/** `text` is a candidate type, then its address unless the stats hide it. */
function parseCandidate(text) {
  const [candidateType, address] = text.split(' ');
  return { candidateType, address };
}

test.each([
  ['one subnet', 'local', 'host 192.168.1.5', 'host 192.168.1.9'],
  ['two routed subnets', 'local', 'host 10.1.0.5', 'host 10.2.0.9'],
  ['a display that hides its address', 'local', 'host 192.168.1.5', 'prflx'],
  ['a phone that hides its address', 'local', 'prflx', 'host 127.0.0.1'],
  ['an access point with its own NAT', 'local', 'prflx 10.1.0.5', 'host 10.2.0.9'],
  ['one IPv6 subnet', 'local', 'host 2001:db8:0:1::5', 'srflx 2001:db8:0:1::9'],
  ['two IPv6 networks', 'internet', 'host 2001:db8:0:1::5', 'host 2001:db8:0:2::9'],
  ['two NATs of one provider', 'internet', 'srflx 203.0.113.1', 'srflx 203.0.113.2'],
  ['a NAT and a hidden address', 'internet', 'srflx 203.0.113.1', 'prflx'],
  ['a phone with a public address', 'internet', 'host 198.51.100.5', 'srflx 203.0.113.2'],
  ["the phone's relay", 'relay', 'relay 10.0.0.2', 'host 10.2.0.9'],
  ["the display's relay", 'relay', 'host 10.1.0.5', 'relay 10.0.0.2'],
])('classifies %s as %s', (_description, expectedRoute, local, remote) => {
  expect(classifyRoute(parseCandidate(local), parseCandidate(remote))).toBe(expectedRoute);
});

test('recognizes a relay behind a NAT, whose candidate is peer-reflexive', () => {
  const local = { ...parseCandidate('prflx 203.0.113.20'), relayProtocol: 'udp' };
  expect(classifyRoute(local, parseCandidate('srflx 203.0.113.1'))).toBe('relay');
});
