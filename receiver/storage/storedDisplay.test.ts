import { createStorage } from '../testing/factories';

import { loadDisplay } from './storedDisplay';

function loadText(text) {
  return loadDisplay(createStorage({ 'chalkbeam.display': text }));
}

test('loads what version 1 stored', () => {
  const text =
    '{"version":1,"name":"Room 12","displayToken":"token","rotation":{"sessionId":"session","rotatesAt":5}}';
  expect(loadText(text)).toEqual({
    name: 'Room 12',
    displayToken: 'token',
    rotation: { sessionId: 'session', rotatesAt: 5 },
  });
});

test('keeps the token when other fields are corrupt', () => {
  const text = '{"version":1,"name":7,"displayToken":"token","rotation":null}';
  expect(loadText(text)).toEqual({ displayToken: 'token' });
});

test('starts as a new display when the stored text is not JSON', () => {
  expect(loadText('{"name":')).toEqual({});
});
