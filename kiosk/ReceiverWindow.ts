import type { Page } from 'playwright-core';

/** Brings the receiver in front of other programs for annotation, and takes it away again. */
export class ReceiverWindow {
  constructor(private readonly page: Page) {}

  async raise(): Promise<void> {
    await this.page.bringToFront();
    await this.setWindowState('fullscreen');
  }

  restore(): Promise<void> {
    return this.setWindowState('minimized');
  }

  private async setWindowState(windowState: 'fullscreen' | 'minimized'): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    const { windowId, bounds } = await session.send('Browser.getWindowForTarget');
    if (bounds.windowState !== windowState) {
      // Chromium changes between these two states only by way of the normal one.
      await session.send('Browser.setWindowBounds', {
        windowId,
        bounds: { windowState: 'normal' },
      });
      await session.send('Browser.setWindowBounds', { windowId, bounds: { windowState } });
    }
    await session.detach();
  }
}
