import * as v from 'valibot';

import { serverAddressSchema } from './serverAddress';

test.each([
  ['share.example.org', 'https://share.example.org'],
  [' HTTPS://Share.Example.org/ ', 'https://share.example.org'],
  ['https://share.example.org/join#code=123456789', 'https://share.example.org'],
  ['share.example.org:8443', 'https://share.example.org:8443'],
  ['share。example。org', 'https://share.example.org'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['１９２.１６８.１.２０：３０００', 'http://192.168.1.20:3000'],
  ['https://10.0.0.5', 'https://10.0.0.5'],
  ['display.local:3000', 'http://display.local:3000'],
  ['localhost:3000', 'http://localhost:3000'],
  ['[fd00::5]:3000', 'http://[fd00::5]:3000'],
])('reads "%s" as %s', (text, expectedUrl) => {
  expect(v.parse(serverAddressSchema, text)).toBe(expectedUrl);
});

test.each(['', 'room 12', 'ftp://example.org', 'example.org:99999', 'teacher@example.org'])(
  'reports "%s" as invalid',
  text => {
    expect(v.safeParse(serverAddressSchema, text).issues[0].message).toBe('invalid');
  },
);

test.each(['http://share.example.org', 'http://203.0.113.7:3000', 'http://10.0.0.5.example.org'])(
  'reports %s as insecure',
  text => {
    expect(v.safeParse(serverAddressSchema, text).issues[0].message).toBe('insecure');
  },
);
