import type { ControlEvent } from '../../common/protocol/control';
import type { Phone } from '../support/Phone';
import { CENTER, type NormalizedPoint } from '../support/pixels';
import { getPagePoint, tapPoint } from '../support/touch';

import { test as base, expect, getViewerPicture, startRemoteControl } from './fixtures';

export async function tapPicture(phone: Phone, point: NormalizedPoint = CENTER): Promise<void> {
  await tapPoint(phone.page, await getPagePoint(getViewerPicture(phone), point));
}

/** Matches an event within 0.005 of `point`. */
export function matchEvent(type: ControlEvent['type'], { x, y }: NormalizedPoint) {
  return { type, x: expect.closeTo(x), y: expect.closeTo(y) };
}

export function matchClick(point: NormalizedPoint) {
  return [matchEvent('down', point), matchEvent('up', point)];
}

interface ControlFixtures {
  /** The pupil, in Viewer with remote control on. */
  controller: Phone;
  /** A live list of the control events that have reached the receiver's socket. */
  receivedEvents: ControlEvent[];
}

export const test = base.extend<ControlFixtures>({
  controller: async ({ display, pupil }, provide) => {
    await startRemoteControl(display, pupil);
    await provide(pupil);
  },
  receivedEvents: async ({ display }, provide) => {
    const events: ControlEvent[] = [];
    const session = await display.page.context().newCDPSession(display.page);
    session.on('Network.webSocketFrameReceived', ({ response: { payloadData } }) => {
      if (payloadData.includes('"type":"control"')) {
        const [, signal] = JSON.parse(payloadData.slice(payloadData.indexOf('[')));
        events.push(signal.payload);
      }
    });
    await session.send('Network.enable');
    await provide(events);
  },
});
