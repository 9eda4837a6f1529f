import { createI18n } from '../../localization/i18n';
import { createAppServices } from '../../services/createAppServices';
import { createAppStore } from '../createAppStore';

export function createMemoryStorage(initialEntries = {}) {
  const entries = { ...initialEntries };
  return {
    entries,
    getItem: async key => entries[key] ?? null,
    setItem: async (key, value) => {
      entries[key] = value;
    },
    removeItem: async key => {
      delete entries[key];
    },
  };
}

/** Starts the real store. Nothing reaches a server or a capture: those calls are Jest mocks. */
export async function launchTestStore(deviceOverrides = {}) {
  const monitor = { subscribe: jest.fn() };
  const services = createAppServices({
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    screenCapture: { reportsPickerCancel: true },
    network: monitor,
    appState: monitor,
    links: monitor,
    notification: { ...monitor, show: jest.fn(), hide: jest.fn() },
    wakeLock: { setEnabled: jest.fn() },
    ...deviceOverrides,
  });
  jest.spyOn(services.session, 'restoreSession').mockImplementation();
  jest.spyOn(services.session, 'applySignal').mockResolvedValue({});
  jest.spyOn(services.broadcaster, 'start').mockResolvedValue();

  const store = createAppStore(services, createI18n().t);
  await new Promise(resolve => store.subscribe(() => store.getState().device.id && resolve()));
  return { store, ...services };
}
