import { NativeModules } from 'react-native';

import appConfig from '../../../app.json';

import { getDefaultServerUrl } from './defaultServerUrl';

function configureBuild({ isDebug, serverUrl = '', scriptURL = 'file:///main.jsbundle' }) {
  jest.replaceProperty(globalThis, '__DEV__', isDebug);
  jest.replaceProperty(appConfig, 'serverUrl', serverUrl);
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });
}

test("uses Metro's host on port 3000 in a debug build", () => {
  configureBuild({ isDebug: true, scriptURL: 'http://192.168.1.20:8081/index.bundle?dev=true' });

  expect(getDefaultServerUrl()).toBe('http://192.168.1.20:3000');
});

test('uses app.json in a debug build that runs without Metro', () => {
  configureBuild({ isDebug: true, serverUrl: 'https://cast.example' });

  expect(getDefaultServerUrl()).toBe('https://cast.example');
});

test('uses app.json in a release build', () => {
  configureBuild({
    isDebug: false,
    serverUrl: 'https://cast.example',
    scriptURL: 'http://192.168.1.20:8081/index.bundle',
  });

  expect(getDefaultServerUrl()).toBe('https://cast.example');
});

test('returns null in a release build with an empty serverUrl', () => {
  configureBuild({ isDebug: false });

  expect(getDefaultServerUrl()).toBeNull();
});
