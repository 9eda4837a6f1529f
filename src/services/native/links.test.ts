import { Linking } from 'react-native';

import { links } from './links';
import { flushPromises } from './testing/nativeEvents';

const LINK = 'chalkbeam://join?code=123456789';

test('reports the link that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(LINK);
  const listener = jest.fn();

  links.subscribe(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[LINK]]);
});

test('reports a link opened while the app runs', async () => {
  const listener = jest.fn();
  links.subscribe(listener);
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;

  handleUrl({ url: LINK });
  await flushPromises();

  expect(listener.mock.calls).toEqual([[LINK]]);
});

test('does not report the launch link after unsubscribing', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(LINK);
  const listener = jest.fn();
  const unsubscribe = links.subscribe(listener);

  unsubscribe();
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});
