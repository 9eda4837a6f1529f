import { parseConfig } from './config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/chalkbeam',
  SERVER_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://cast.example.org',
};

test('listens on port 3000 and trusts no proxy by default', () => {
  expect(parseConfig(REQUIRED_SETTINGS)).toMatchObject({ port: 3000, trustProxy: 0 });
});

test('names every missing setting', () => {
  expect(() => parseConfig({})).toThrow(
    'DATABASE_URL is required. SERVER_SECRET is required. PUBLIC_URL is required.',
  );
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/chalkbeam'],
  ['SERVER_SECRET', 's'.repeat(31)],
  ['PUBLIC_URL', 'cast.example.org'],
  ['PUBLIC_URL', 'https://example.org/cast'],
  ['PORT', '65536'],
  ['TURN_URLS', 'turn.example.org'],
  ['REGISTRATION_KEY', 'k'.repeat(257)],
  ['REDIS_URL', 'localhost:6379'],
  ['TRUST_PROXY', 'yes'],
  ['LOG_LEVEL', 'verbose'],
])('names an invalid %s without its value (case %#)', (name, value) => {
  const parseSettings = () => parseConfig({ ...REQUIRED_SETTINGS, [name]: value });
  expect(parseSettings).toThrow(`${name} must`);
  expect(parseSettings).not.toThrow(value);
});

test('requires TURN_SECRET with TURN_URLS', () => {
  expect(() => parseConfig({ ...REQUIRED_SETTINGS, TURN_URLS: 'turn:example.org' })).toThrow(
    'TURN_SECRET is required',
  );
});

test.each([
  [{ PUBLIC_URL: ' HTTPS://Cast.Example.org/ ' }, { publicUrl: 'https://cast.example.org' }],
  [{ REGISTRATION_KEY: '' }, { registrationKey: undefined }],
  [{ TRUST_PROXY: 'true' }, { trustProxy: 1 }],
  [{ TRUST_PROXY: '10.0.0.0/8, ::1' }, { trustProxy: ['10.0.0.0/8', '::1'] }],
  [
    { TURN_URLS: 'turn:a, turns:a:443,', TURN_SECRET: 's' },
    { turn: { urls: ['turn:a', 'turns:a:443'] } },
  ],
])('normalizes %j', (settings, expectedConfig) => {
  expect(parseConfig({ ...REQUIRED_SETTINGS, ...settings })).toMatchObject(expectedConfig);
});
