import { useServices } from '../contexts/ServicesContext';

import { useAppSelector } from './useStore';

/** Returns the server for typed codes, or null when neither the user nor the build has set one. */
export function useServerUrl(): string | null {
  const { defaultServerUrl } = useServices().device;
  return useAppSelector(state => state.settings.serverUrl) ?? defaultServerUrl;
}
