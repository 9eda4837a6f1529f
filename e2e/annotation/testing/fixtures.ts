import type { Locator, Page } from '@playwright/test';

import { test as base } from '../../receiver/testing/fixtures';
import type { PhoneOptions } from '../../support/Phone';
import { COLORS, expectColor } from '../../support/pixels';

import { INK } from './ink';
import { PhoneCanvas } from './PhoneCanvas';

export const { expect } = base;

// Wide enough to keep its color in a scaled-down video.
const SETTINGS = { brush: { tool: 'pen', color: INK.red, width: 8 } };

type CanvasFactory = (name: string, options?: Partial<PhoneOptions>) => Promise<PhoneCanvas>;

interface AnnotationFixtures {
  /** Joins with a thick red pen, and stays on Session. */
  joinAuthor: CanvasFactory;
  /** Joins, and opens Viewer. */
  joinViewer: CanvasFactory;
  /** Joins, opens Viewer, and taps Annotate. */
  joinAnnotator: CanvasFactory;
  /** "Teacher" on Broadcasting, whose magenta screen is on the display. */
  presenter: PhoneCanvas;
  /** The presenter in Annotate, on the whiteboard. */
  whiteboard: PhoneCanvas;
  /** The presenter's slot on the display. */
  slot: Locator;
}

/** Skia's web build labels its sRGB pixels as Display P3, which shifts every color in a screenshot. */
async function keepCanvasInSrgb(page: Page) {
  await page.evaluate(() =>
    Reflect.deleteProperty(WebGL2RenderingContext.prototype, 'drawingBufferColorSpace'),
  );
}

export const test = base.extend<AnnotationFixtures>({
  joinAuthor: ({ joinPhone }, provide) =>
    provide(async (name, options) => {
      const phone = await joinPhone({ name, settings: SETTINGS, ...options });
      await keepCanvasInSrgb(phone.page);
      return new PhoneCanvas(phone);
    }),
  joinViewer: ({ joinAuthor }, provide) =>
    provide(async (name, options) => {
      const canvas = await joinAuthor(name, options);
      await canvas.openViewer();
      return canvas;
    }),
  joinAnnotator: ({ joinViewer }, provide) =>
    provide(async (name, options) => {
      const canvas = await joinViewer(name, options);
      await canvas.openAnnotation();
      return canvas;
    }),
  presenter: async ({ joinAuthor, slot }, provide) => {
    const canvas = await joinAuthor('Teacher');
    await canvas.phone.startBroadcast(COLORS.magenta);
    await expectColor(slot, COLORS.magenta);
    await provide(canvas);
  },
  whiteboard: async ({ presenter }, provide) => {
    await presenter.openAnnotation();
    await presenter.selectWhiteboard();
    await provide(presenter);
  },
  slot: ({ display }, provide) => provide(display.getSlot('Teacher')),
});
