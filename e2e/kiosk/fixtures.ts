import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { launchKiosk } from '../../kiosk/launchKiosk';
import { test as base } from '../group/controlFixtures';
import { expect, getViewerPicture } from '../group/fixtures';
import { Display } from '../support/Display';
import { assertNoPageErrors, collectPageErrors, routeIceOverLoopback } from '../support/pages';
import { expectColor } from '../support/pixels';

import { type EventWindow, openEventWindow, SCREEN_SIZE } from './x11';

interface KioskFixtures {
  temporaryDirectory: string;
  /** Another program's window, which covers the top half of the screen and shows in Viewer. */
  otherWindow: EventWindow;
}

export async function shareEntireScreen(display: Display): Promise<void> {
  await display.getButton('Share entire screen').click();
  await expect(display.getButton('Stop sharing screen')).toBeVisible();
}

export const test = base.extend<KioskFixtures>({
  temporaryDirectory: async ({}, provide) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'chalkbeam-kiosk-'));
    await provide(directory);
    await rm(directory, { recursive: true, maxRetries: 5 });
  },

  /** The receiver under the real launcher. */
  display: async ({ launchOptions, server, temporaryDirectory }, provide) => {
    // The wrapper adds the arguments that keep the test browser's traffic on loopback.
    const command = [launchOptions.executablePath, ...(launchOptions.args ?? [])];
    const [executable, ...quotedArguments] = command.map(word => `'${word}'`);
    const wrapper = `#!/bin/sh\nexec ${executable} "$@" ${quotedArguments.join(' ')}\n`;
    process.env.CHROMIUM_PATH = path.join(temporaryDirectory, 'chromium');
    await writeFile(process.env.CHROMIUM_PATH, wrapper, { mode: 0o755 });

    const profileDirectory = path.join(temporaryDirectory, 'profile');
    const page = await launchKiosk({ origin: server.url, profileDirectory });
    const errors = await collectPageErrors(page.context());
    await routeIceOverLoopback(page);
    await page.reload();
    const display = new Display({ page, close: () => page.context().close() });
    await provide(display);
    await display.close();
    assertNoPageErrors(errors);
  },

  otherWindow: async ({ controller, display }, provide) => {
    await shareEntireScreen(display);
    const { width, height } = SCREEN_SIZE;
    const eventWindow = await openEventWindow({ x: 0, y: 0, width, height: height / 2 });
    await expectColor(getViewerPicture(controller), '#ffffff', { point: { x: 0.95, y: 0.25 } });
    await provide(eventWindow);
    await eventWindow.close();
  },
});
