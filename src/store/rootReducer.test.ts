import { createMemoryStorage, launchTestStore } from './testing/launchTestStore';
import fixture from './testing/storageVersion1.json';

const RECENT_DISPLAY = {
  id: '0b8f3c1e-6a52-4d07-9c3b-5e1f7a2d4c60',
  displayCode: '123456789',
  displayName: 'Room 12',
  lastUsedAt: '2027-01-07T09:30:00.000Z',
  networkHint: 'wan',
  serverUrl: 'https://share.example.org',
};

function launchFromFixture({ storage = {}, secureStorage = {} } = {}) {
  return launchTestStore({
    storage: createMemoryStorage({ ...fixture.storage, ...storage }),
    secureStorage: createMemoryStorage({ ...fixture.secureStorage, ...secureStorage }),
  });
}

function replaceStoredField(key, fieldName, value) {
  const fields = { ...JSON.parse(fixture.storage[key]), [fieldName]: JSON.stringify(value) };
  return { [key]: JSON.stringify(fields) };
}

describe('storage version 1', () => {
  test('restores the device', async () => {
    const { store } = await launchFromFixture();
    expect(store.getState().device).toMatchObject({
      id: fixture.secureStorage.deviceId,
      displayName: 'Teacher',
      createdAt: '2027-01-04T08:00:00.000Z',
    });
  });

  test('restores the recent displays', async () => {
    const { store } = await launchFromFixture();
    expect(store.getState().recentDisplays.displays).toEqual([RECENT_DISPLAY]);
  });

  test('restores the settings', async () => {
    const { store } = await launchFromFixture();
    expect(store.getState().settings).toMatchObject({
      keepRecent: true,
      quality: 'medium',
      themeMode: 'dark',
      serverUrl: 'https://share.example.org',
      brush: { tool: 'highlighter', color: '#ffc400', width: 8 },
      isBroadcastHintDismissed: true,
    });
  });

  test('resumes the session', async () => {
    const { session } = await launchFromFixture();
    expect(session.restoreSession).toHaveBeenCalledWith({
      serverUrl: 'https://share.example.org',
      deviceId: fixture.secureStorage.deviceId,
      sessionId: 'c4e1b7a9-52d8-4f36-8b0a-9d7c6e3f2a15',
      resumeToken: 'resume-token-of-this-fixture',
    });
  });
});

describe('corrupt storage', () => {
  test('resets only the invalid setting', async () => {
    const storage = replaceStoredField('persist:settings', 'quality', 'ultra');
    const { store } = await launchFromFixture({ storage });
    expect(store.getState().settings).toMatchObject({ quality: 'high', themeMode: 'dark' });
  });

  test('drops only the invalid recent displays', async () => {
    const displays = [null, { ...RECENT_DISPLAY, lastUsedAt: 'yesterday' }, RECENT_DISPLAY];
    const storage = replaceStoredField('persist:recentDisplays', 'displays', displays);
    const { store } = await launchFromFixture({ storage });
    expect(store.getState().recentDisplays.displays).toEqual([RECENT_DISPLAY]);
  });

  test('replaces an invalid name with a guest name', async () => {
    const storage = replaceStoredField('persist:device', 'displayName', 42);
    const { store } = await launchFromFixture({ storage });
    expect(store.getState().device.displayName).toMatch(/^Guest \d{4}$/);
  });

  test('keeps the other slices when one is truncated', async () => {
    const { store } = await launchFromFixture({ storage: { 'persist:settings': '{"quality":' } });
    expect(store.getState()).toMatchObject({
      settings: { quality: 'high' },
      recentDisplays: { displays: [RECENT_DISPLAY] },
    });
  });

  test('ignores a truncated session', async () => {
    const { store } = await launchFromFixture({ secureStorage: { session: '{"sessionId":' } });
    expect(store.getState().session.membership).toBeNull();
  });

  test('starts with a new device ID when the keystore fails', async () => {
    const failCall = () => Promise.reject(new Error('The keystore is unavailable'));
    const { store } = await launchTestStore({
      secureStorage: { getItem: failCall, setItem: failCall },
    });
    expect(store.getState().device.id).toMatch(/^[\da-f-]{36}$/);
  });
});
