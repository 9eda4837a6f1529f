import { PointerInjector } from './PointerInjector';

function createInjector(platform = 'linux') {
  const mouse = {
    getScreenSize: () => ({ width: 1600, height: 1200 }),
    moveMouse: jest.fn(),
    dragMouse: jest.fn(),
    mouseToggle: jest.fn(),
    scrollMouse: jest.fn(),
  };
  const injector = new PointerInjector(mouse, platform);
  const injectEvent = event => injector.injectEvent({ x: 0, y: 0, t: 0, ...event });
  const sumVerticalScroll = () => mouse.scrollMouse.mock.calls.reduce((sum, [, y]) => sum + y, 0);
  return { mouse, injector, injectEvent, sumVerticalScroll };
}

test('maps the coordinate 1 to the last pixel', () => {
  const { mouse, injectEvent } = createInjector();
  injectEvent({ type: 'move', x: 1, y: 1 });
  expect(mouse.moveMouse).toHaveBeenCalledWith(1599, 1199);
});

test('drags while the button is down', () => {
  const { mouse, injectEvent } = createInjector();
  injectEvent({ type: 'down' });
  injectEvent({ type: 'move', x: 0.25, y: 0.25 });
  expect(mouse.dragMouse).toHaveBeenCalledWith(400, 300);
});

test('releases a pressed button once', () => {
  const { mouse, injector, injectEvent } = createInjector();
  injectEvent({ type: 'down' });
  injector.releaseButton();
  injectEvent({ type: 'up' });
  expect(mouse.mouseToggle.mock.calls).toEqual([['down'], ['up']]);
});

test('adds small scrolls up to a wheel click on X11', () => {
  const { injectEvent, sumVerticalScroll } = createInjector('linux');
  injectEvent({ type: 'scroll', deltaX: 0, deltaY: 0.06 });
  injectEvent({ type: 'scroll', deltaX: 0, deltaY: 0.06 });
  expect(sumVerticalScroll()).toBe(-1);
});

test('scrolls at most one screen for one event', () => {
  const { injectEvent, sumVerticalScroll } = createInjector('darwin');
  injectEvent({ type: 'scroll', deltaX: 0, deltaY: -1e9 });
  expect(sumVerticalScroll()).toBe(1200);
});
