import { appState } from './appState';
import { emitAppState } from './testing/nativeEvents';

test('reports leaving and entering the foreground once each', () => {
  const listener = jest.fn();
  appState.subscribe(listener);

  ['inactive', 'background', 'inactive', 'active'].forEach(emitAppState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('reports nothing when a system prompt covers the app', () => {
  const listener = jest.fn();
  appState.subscribe(listener);

  ['inactive', 'active'].forEach(emitAppState);

  expect(listener).not.toHaveBeenCalled();
});
