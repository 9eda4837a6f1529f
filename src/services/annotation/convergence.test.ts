import fc from 'fast-check';

import {
  createPoint,
  DISPLAY,
  PEN,
  SNAPSHOT,
  WHITEBOARD,
} from '../../../common/annotation/testing/strokes';

import { StrokeSimulation } from './testing/StrokeSimulation';

const PARAMETERS = { seed: 20_270_107, numRuns: 1000 };

const USER_ACTIONS = {
  begin: ({ author }, { surface }, index) => author.beginStroke(PEN, surface, createPoint(index)),
  extend: ({ author }, _, index) => author.extendStroke(createPoint(index)),
  finish: ({ author }) => author.finishStroke(),
  cancel: ({ author }) => author.cancelStroke(),
  undo: ({ author }, { surface }) => author.undoStroke(surface),
  clear: ({ author }, { surface }) => author.clearSurface(surface),
};

const DELAY_ACTIONS = {
  wait: (_, { delayMs }) => jest.advanceTimersByTime(delayMs),
  deliverToReceiver: simulation => simulation.deliverMessage('toReceiver'),
  deliverToPhone: simulation => simulation.deliverMessage('toPhone'),
};

const FAULT_ACTIONS = {
  duplicate: (simulation, { direction }) => simulation.duplicateMessage(direction),
  disconnect: simulation => simulation.disconnect(),
  reconnect: simulation => simulation.reconnect(),
  clearAsModerator: simulation => simulation.clearAsModerator(),
  toggleDrawing: simulation => (simulation.isDrawingAllowed = !simulation.isDrawingAllowed),
};

const ACTIONS = { ...USER_ACTIONS, ...DELAY_ACTIONS, ...FAULT_ACTIONS };

function generateSteps(faultNames) {
  const step = fc.record({
    name: fc.constantFrom(...Object.keys({ ...USER_ACTIONS, ...DELAY_ACTIONS }), ...faultNames),
    surface: fc.constantFrom(DISPLAY, WHITEBOARD, SNAPSHOT),
    direction: fc.constantFrom('toReceiver', 'toPhone'),
    delayMs: fc.constantFrom(20, 50, 1000),
  });
  return fc.array(step, { maxLength: 60, size: 'max' });
}

function runSteps(steps) {
  jest.clearAllTimers();
  const simulation = new StrokeSimulation();
  steps.forEach((step, index) => ACTIONS[step.name](simulation, step, index));
  simulation.runUntilIdle();
  return simulation;
}

beforeEach(() => jest.useFakeTimers());

// Each reconnection ends in a sync, which would hide a divergence that another fault has caused.
test.each([
  ['delayed messages', []],
  ['duplicated messages', ['duplicate']],
  ['lost messages', ['disconnect', 'reconnect']],
  ["a moderator's clear", ['clearAsModerator']],
  ['refused strokes', ['toggleDrawing']],
  ['all faults together', Object.keys(FAULT_ACTIONS)],
])('any sequence of stroke actions leaves both ends equal, with %s', (_, faultNames) => {
  const property = fc.property(generateSteps(faultNames), steps => {
    const simulation = runSteps(steps);
    expect(simulation.getReceiverStrokes()).toEqual(simulation.author.getStrokes());
  });
  fc.assert(property, PARAMETERS);
});
