import { parseServerUrl } from './parseServerUrl';

test.each([
  [' HTTPS://Beam.Example/join ', 'https://beam.example'],
  ['http://192.168.1.20:3000/', 'http://192.168.1.20:3000'],
  ['localhost:3000', 'http://localhost:3000'],
  ['beam.example', 'https://beam.example'],
])('reads "%s" as %s', (text, expectedOrigin) => {
  expect(parseServerUrl(text)).toBe(expectedOrigin);
});

test.each([undefined, 'two words', 'file:///tmp/page.html'])('answers %s with the usage', text => {
  expect(() => parseServerUrl(text)).toThrow('Usage: npm run kiosk -- SERVER_URL');
});

test('refuses http: for a public host', () => {
  expect(() => parseServerUrl('http://beam.example')).toThrow('needs https:');
});
