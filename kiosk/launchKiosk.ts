import robotjs from '@jitsi/robotjs';
import { setTimeout as sleep } from 'node:timers/promises';
import { chromium, type Page } from 'playwright-core';
import * as v from 'valibot';

import { KIOSK_BINDING_NAME, kioskCommandSchema } from '../common/protocol/kiosk';

import { findChromium } from './findChromium';
import { PointerInjector } from './PointerInjector';
import { ReceiverWindow } from './ReceiverWindow';

const LOAD_RETRY_DELAY_MS = 3000;

export interface KioskOptions {
  /** The only origin whose page may send commands. */
  origin: string;
  /** Holds the display's token, and so its code, between launches. */
  profileDirectory: string;
}

async function exposeCommands(page: Page, origin: string): Promise<void> {
  // The default delay blocks the process for 10 ms after each call.
  robotjs.setMouseDelay(0);
  const injector = new PointerInjector(robotjs, process.platform);
  const receiverWindow = await ReceiverWindow.attachTo(page);

  await page.exposeBinding(KIOSK_BINDING_NAME, async ({ frame }, payload: unknown) => {
    if (frame !== page.mainFrame() || new URL(frame.url()).origin !== origin) {
      throw new Error(`${KIOSK_BINDING_NAME} accepts calls only from the top frame of ${origin}`);
    }
    const command = v.parse(kioskCommandSchema, payload);
    switch (command.action) {
      case 'inject-pointer':
        return injector.injectEvent(command.event);
      case 'raise-window':
        return receiverWindow.raiseWindow();
      case 'restore-window':
        return receiverWindow.restoreWindow();
    }
  });

  // A page that is gone cannot release the button itself.
  const releaseButton = (): void => injector.releaseButton();
  page.on('framenavigated', releaseButton).on('crash', releaseButton).on('close', releaseButton);
}

/** Retries without limit, since a display often starts before its network or its server. */
async function loadReceiver(page: Page, origin: string): Promise<void> {
  while (!page.isClosed()) {
    const failure = await page.goto(origin).then(
      response => (response?.ok() ? null : `HTTP status ${response?.status()}`),
      (error: Error) => error.message.split('\n')[0],
    );
    if (!failure) {
      return;
    }
    console.warn(`Cannot load ${origin}, retrying: ${failure}`);
    await sleep(LOAD_RETRY_DELAY_MS);
  }
}

/** Opens the receiver full screen. Chromium is driven through a pipe, so no port is opened. */
export async function launchKiosk({ origin, profileDirectory }: KioskOptions): Promise<Page> {
  const context = await chromium.launchPersistentContext(profileDirectory, {
    executablePath: findChromium(),
    headless: false,
    viewport: null,
    // Chromium refuses to start as root with its sandbox on.
    chromiumSandbox: process.getuid?.() !== 0,
    args: [
      '--kiosk',
      `--unsafely-treat-insecure-origin-as-secure=${origin}`,
      // Control events map to the screen, so a window or a tab must not be chosen instead.
      '--auto-select-screen-capture-source',
    ],
  });
  const page = context.pages()[0] ?? (await context.newPage());
  page.on('close', () => context.close());
  await exposeCommands(page, origin);
  await loadReceiver(page, origin);
  return page;
}
