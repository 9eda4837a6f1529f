import { CENTER } from '../support/pixels';
import { dragFinger, dragTwoFingers, getPagePoint, pinchFingers } from '../support/touch';

import { matchClick, matchEvent, tapPicture, test } from './controlFixtures';
import { expect, getViewerPicture } from './fixtures';

/** Zooms in around a point left of the center, so that the picture is both scaled and shifted. */
async function zoomPicture(phone) {
  const picture = getViewerPicture(phone);
  const readWidth = async () => (await picture.boundingBox()).width;
  const initialWidth = await readWidth();
  await pinchFingers(phone.page, await getPagePoint(picture, { x: 0.35, y: 0.5 }), 60, 240);
  await expect.poll(readWidth).toBeGreaterThan(initialWidth * 1.5);
  await (await picture.elementHandle()).waitForElementState('stable');
}

test('acceptance check 9: a tap on the center reaches the receiver as down and up at (0.5, 0.5)', async ({
  controller,
  display,
  receivedEvents,
}) => {
  await tapPicture(controller, CENTER);

  await expect.poll(() => receivedEvents).toMatchObject(matchClick({ x: 0.5, y: 0.5 }));
  await expect(display.page.getByRole('img', { name: 'Pointer of Pupil' })).toBeVisible();
});

test('a tap on the letterbox is ignored', async ({ controller, receivedEvents }) => {
  const corner = { x: 0.95, y: 0.05 };

  await tapPicture(controller, { x: 0.5, y: 1.2 });
  await tapPicture(controller, corner);

  await expect.poll(() => receivedEvents).toMatchObject(matchClick(corner));
});

test('a drag in landscape presses, moves and releases', async ({ controller, receivedEvents }) => {
  const picture = getViewerPicture(controller);
  const start = { x: 0.2, y: 0.3 };
  const end = { x: 0.8, y: 0.7 };
  await controller.device.rotate();
  await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(600);

  await dragFinger(controller.page, [
    await getPagePoint(picture, start),
    await getPagePoint(picture, end),
  ]);

  await expect
    .poll(() => receivedEvents.filter(({ type }) => type !== 'move'))
    .toMatchObject([matchEvent('down', start), matchEvent('up', end)]);
  expect(receivedEvents.at(-2)).toMatchObject(matchEvent('move', end));
});

test('a tap on the zoomed picture clicks what is under the finger', async ({
  controller,
  receivedEvents,
}) => {
  const point = { x: 0.45, y: 0.4 };
  await zoomPicture(controller);

  await tapPicture(controller, point);

  await expect.poll(() => receivedEvents).toMatchObject(matchClick(point));
});

test('two fingers scroll the zoomed picture by their distance on it, without a click', async ({
  controller,
  receivedEvents,
}) => {
  const picture = getViewerPicture(controller);
  await zoomPicture(controller);

  await dragTwoFingers(
    controller.page,
    await getPagePoint(picture, { x: 0.4, y: 0.7 }),
    await getPagePoint(picture, { x: 0.4, y: 0.4 }),
  );

  await expect
    .poll(() => receivedEvents.at(-1))
    .toMatchObject(matchEvent('scroll', { x: 0.4, y: 0.4 }));
  expect(receivedEvents.filter(({ type }) => type !== 'scroll')).toEqual([]);
  const [firstEvent, ...laterEvents] = receivedEvents;
  const scrollDistance = laterEvents.reduce((sum, { deltaY }) => sum + deltaY, 0);
  expect(scrollDistance).toBeGreaterThan(0.1);
  expect(scrollDistance).toBeCloseTo(firstEvent.y - 0.4);
});
