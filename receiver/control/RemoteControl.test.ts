import { setStatus } from '../store/displaySlice';
import { updateSession } from '../store/sessionSlice';
import { setScreenShare } from '../store/stageSlice';
import { createStore } from '../store/store';

import { RemoteControl } from './RemoteControl';

const DOWN = { type: 'down', x: 0.25, y: 0.5, t: 1 };

function createControl(screenStatus = 'live') {
  const store = createStore();
  const injected = [];
  const control = new RemoteControl(store, event => injected.push(event));
  store.dispatch(updateSession({ controllerId: 'teacher' }));
  store.dispatch(setScreenShare({ status: screenStatus, size: { width: 16, height: 9 } }));
  return { store, injected, control };
}

test('ignores a participant without the grant', () => {
  const { store, injected, control } = createControl();
  control.handleEvent('pupil', DOWN);
  expect(injected).toEqual([]);
  expect(store.getState().stage.pointer).toBeNull();
});

test.each(['off', 'frozen'])('only moves the pointer while the screen share is %s', status => {
  const { store, injected, control } = createControl(status);
  control.handleEvent('teacher', DOWN);
  expect(injected).toEqual([]);
  expect(store.getState().stage.pointer).toEqual({ x: 0.25, y: 0.5, pressed: true });
});

test.each([
  ['the grant', ({ store }) => store.dispatch(updateSession({ controllerId: null }))],
  ['the server', ({ store }) => store.dispatch(setStatus('reconnecting'))],
  ['the screen share', ({ store }) => store.dispatch(setScreenShare({ status: 'off' }))],
  ['the viewer connection', ({ control }) => control.handleViewerLoss('teacher')],
])('releases the button on losing %s', (_, causeLoss) => {
  const { store, injected, control } = createControl();
  control.handleEvent('teacher', DOWN);
  causeLoss({ store, control });
  expect(injected).toEqual([DOWN, { ...DOWN, type: 'up' }]);
});

test('keeps the button down when another viewer leaves', () => {
  const { injected, control } = createControl();
  control.handleEvent('teacher', DOWN);
  control.handleViewerLoss('pupil');
  expect(injected).toEqual([DOWN]);
});
