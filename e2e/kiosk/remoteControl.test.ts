import { KIOSK_BINDING_NAME } from '../../common/protocol/kiosk';
import { tapPicture } from '../group/controlFixtures';
import { expect, getSwitch, getViewerPicture } from '../group/fixtures';
import { INSECURE_HOST_NAME } from '../support/chromium';
import { dragTwoFingers, getPagePoint, holdPoint } from '../support/touch';

import { shareEntireScreen, test } from './fixtures';
import { readPointerPosition, X11_BUTTONS } from './x11';

/** Longer than the time in which the app waits for a second finger. */
const HOLD_DURATION_MS = 200;

/** Matches a position within 5 pixels, which is 1.5 points on the phone. */
function matchPosition(x, y) {
  return { x: expect.closeTo(x, -1), y: expect.closeTo(y, -1) };
}

test("a tap in Viewer clicks the same position in another program's window", async ({
  controller,
  otherWindow,
}) => {
  await tapPicture(controller, { x: 0.75, y: 0.25 });

  await expect.poll(otherWindow.getButtonEvents).toEqual([
    { type: 'ButtonPress', button: X11_BUTTONS.left, ...matchPosition(960, 180) },
    { type: 'ButtonRelease', button: X11_BUTTONS.left, ...matchPosition(960, 180) },
  ]);
});

test("two fingers that move up scroll another program's window down", async ({
  controller,
  otherWindow,
}) => {
  const picture = getViewerPicture(controller);

  await dragTwoFingers(
    controller.page,
    await getPagePoint(picture, { x: 0.5, y: 0.45 }),
    await getPagePoint(picture, { x: 0.5, y: 0.05 }),
  );

  await expect
    .poll(() => new Set(otherWindow.getButtonEvents().map(({ button }) => button)))
    .toEqual(new Set([X11_BUTTONS.wheelDown]));
});

test('revoking the grant during a drag releases the button, and nothing moves after it', async ({
  controller,
  display,
  otherWindow,
}) => {
  const getPoint = x => getPagePoint(getViewerPicture(controller), { x, y: 0.25 });
  const touch = await holdPoint(controller.page, await getPoint(0.25), HOLD_DURATION_MS);
  await touch.moveFingers([await getPoint(0.5)]);
  await expect.poll(readPointerPosition).toEqual(matchPosition(640, 180));

  await display.getButton('Revoke control').press('Enter');
  await expect(getSwitch(controller, 'Remote control')).toBeDisabled();
  await touch.moveFingers([await getPoint(0.75)]);
  await touch.liftFingers();
  await tapPicture(controller, { x: 0.9, y: 0.1 });
  // The leave reaches the receiver after everything that the phone has sent before it.
  await controller.getButton('Back').tap();
  await controller.getButton('Leave').tap();
  await expect(display.participants).toHaveCount(0);

  expect(readPointerPosition()).toEqual(matchPosition(640, 180));
  expect(otherWindow.getButtonEvents()).toMatchObject([
    { type: 'ButtonPress', ...matchPosition(320, 180) },
    { type: 'ButtonRelease', ...matchPosition(640, 180) },
  ]);
});

test('the real pointer stays still while the entire screen is not shared', async ({
  controller,
  display,
}) => {
  const initialPosition = readPointerPosition();

  await tapPicture(controller, { x: 0.1, y: 0.6 });

  await expect(display.page.getByRole('img', { name: 'Pointer of Pupil' })).toBeVisible();
  expect(readPointerPosition()).toEqual(initialPosition);
});

test("an injected click does not press the receiver's own button", async ({
  controller,
  display,
}) => {
  const button = display.getButton('End session');
  await shareEntireScreen(display);
  await button.evaluate(element =>
    element.addEventListener('pointerup', () => element.setAttribute('data-released', '')),
  );
  const point = await button.evaluate(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const top = screenY + outerHeight - innerHeight;
    return {
      x: (screenX + x + width / 2) / screen.width,
      y: (top + y + height / 2) / screen.height,
    };
  });

  await tapPicture(controller, point);

  await expect(button).toHaveAttribute('data-released');
  await expect(display.page.getByRole('alertdialog')).toBeHidden();
});

test('a page of another origin cannot move the pointer', async ({ display, server }) => {
  const initialPosition = readPointerPosition();
  await display.page.goto(`${server.url.replace('127.0.0.1', INSECURE_HOST_NAME)}/healthz`);

  const call = display.page.evaluate(
    name => window[name]({ action: 'inject-pointer', event: { type: 'move', x: 1, y: 1, t: 0 } }),
    KIOSK_BINDING_NAME,
  );

  await expect(call).rejects.toThrow('accepts calls only from the top frame');
  expect(readPointerPosition()).toEqual(initialPosition);
});
