import fc from 'fast-check';

import { formatAppLink, formatPairingUrl, parseAppLink, parsePairingUrl } from './pairingUrl';

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 2000 };

const pairing = {
  serverUrl: 'http://192.168.1.20:3000',
  code: '123456789',
  password: '0042',
  networkHint: 'lan',
  pairingToken: 'abc-DEF_123',
};
const pairingUrl = formatPairingUrl(pairing);

test('puts the secrets in the fragment of the pairing URL', () => {
  expect(pairingUrl).toBe(
    'http://192.168.1.20:3000/join#code=123456789&password=0042&network=lan&token=abc-DEF_123',
  );
});

test('parses its own pairing URL', () => {
  expect(parsePairingUrl(pairingUrl)).toEqual(pairing);
});

test('parses its own app link', () => {
  expect(parseAppLink(formatAppLink(pairing))).toEqual(pairing);
});

test('ignores a parameter that a later server adds', () => {
  expect(parsePairingUrl(`${pairingUrl}&room=12`)).toEqual(pairing);
});

test.each([
  ['another site', 'https://example.org/menu'],
  ['a Wi-Fi code', 'WIFI:T:WPA;S:School;P:secret;;'],
  ['another scheme', pairingUrl.replace('http:', 'ftp:')],
  ['credentials that disguise the host', pairingUrl.replace('//', '//school.example@')],
  ['a short password', pairingUrl.replace('0042', '42')],
])('rejects %s', (_description, text) => {
  expect(parsePairingUrl(text)).toBeNull();
});

test('rejects arbitrary text without throwing', () => {
  const arbitraryText = fc.oneof(fc.string({ unit: 'binary' }), fc.webUrl({ withFragments: true }));
  fc.assert(
    fc.property(arbitraryText, text => {
      expect([parsePairingUrl(text), parseAppLink(text)]).toEqual([null, null]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns only a usable pairing for a damaged pairing URL', () => {
  const damagedUrl = fc
    .tuple(fc.nat(pairingUrl.length), fc.nat(4), fc.string({ unit: 'binary', maxLength: 3 }))
    .map(
      ([index, length, text]) =>
        pairingUrl.slice(0, index) + text + pairingUrl.slice(index + length),
    );
  fc.assert(
    fc.property(damagedUrl, text => {
      const { serverUrl, code, password } = parsePairingUrl(text) ?? pairing;
      expect(`${new URL(serverUrl).protocol} ${code} ${password}`).toMatch(
        /^https?: \d{6,9} \d{4}$/,
      );
    }),
    PROPERTY_OPTIONS,
  );
});
