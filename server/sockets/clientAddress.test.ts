import { resolveClientAddress } from './clientAddress';

const resolveAddress = (address, forwardedFor, trustProxy) =>
  resolveClientAddress(
    { address, headers: forwardedFor ? { 'x-forwarded-for': forwardedFor } : {} },
    trustProxy,
  );

test.each([
  ['a direct private peer', '::ffff:10.1.2.3', '', 0, '10.1.2.3', true],
  ['a direct public peer', '203.0.113.5', '', 0, '203.0.113.5', false],
  ['an untrusted proxy', '127.0.0.1', '10.1.2.3', 0, '127.0.0.1', false],
  ['a trusted hop', '127.0.0.1', '10.1.2.3', 1, '10.1.2.3', true],
  ['a forged first entry', '127.0.0.1', '10.1.2.3, 203.0.113.5', 1, '203.0.113.5', false],
  ['an untrusted second proxy', '127.0.0.1', '203.0.113.5, 10.0.0.2', 1, '10.0.0.2', false],
  ['listed proxies', '::1', '192.168.0.9, 10.0.0.2', ['::1', '10.0.0.0/24'], '192.168.0.9', true],
  ['a peer outside the list', '203.0.113.5', '10.1.2.3', ['10.0.0.0/24'], '203.0.113.5', false],
  ['an entry that is no address', '127.0.0.1', 'unknown', 1, 'invalid', false],
  ['an IPv6 host', '2001:db8:1:2:3:4:5:6', '', 0, '2001:db8:1:2::', false],
])('resolves %s', (_name, address, forwardedFor, trustProxy, rateLimitKey, isPrivate) => {
  expect(resolveAddress(address, forwardedFor, trustProxy)).toEqual({ rateLimitKey, isPrivate });
});
