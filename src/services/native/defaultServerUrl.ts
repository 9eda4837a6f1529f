import { NativeModules } from 'react-native';

import appConfig from '../../../app.json';

const DEV_SERVER_PORT = 3000;

/** Returns Metro's host when Metro serves the bundle, and otherwise `serverUrl` of app.json. */
export function getDefaultServerUrl(): string | null {
  if (__DEV__) {
    const { scriptURL }: { scriptURL: string } = NativeModules.SourceCode.getConstants();
    if (scriptURL.startsWith('http')) {
      return `http://${new URL(scriptURL).hostname}:${DEV_SERVER_PORT}`;
    }
  }
  return appConfig.serverUrl || null;
}
