import type { CDPSession, Page } from 'playwright-core';

const STATE_POLL_INTERVAL_MS = 1000;

/** Brings the receiver in front of other programs for annotation, and takes it away again. */
export class ReceiverWindow {
  private wasInFront = true;
  private pollTimer: NodeJS.Timeout | undefined;
  /** A change takes several calls, which must not interleave with those of the next change. */
  private queue = Promise.resolve();

  private constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  static async attachTo(page: Page): Promise<ReceiverWindow> {
    return new ReceiverWindow(page, await page.context().newCDPSession(page));
  }

  raiseWindow(): Promise<void> {
    return this.enqueueChange(async () => {
      clearTimeout(this.pollTimer);
      this.wasInFront = await this.hasFocus();
      await this.page.bringToFront();
      await this.setWindowState('fullscreen');
    });
  }

  /** Uncovers the program that was in front before `raiseWindow`, if there was one. */
  restoreWindow(): Promise<void> {
    return this.enqueueChange(async () => {
      if (!this.wasInFront) {
        await this.setWindowState('minimized');
        this.scheduleFullscreen();
      }
    });
  }

  /** Returns to full screen once a person reopens the window. Chromium has no event for that. */
  private scheduleFullscreen(): void {
    const checkState = async (): Promise<void> => {
      const { bounds } = await this.session.send('Browser.getWindowForTarget');
      if (bounds.windowState === 'minimized') {
        this.scheduleFullscreen();
      } else {
        await this.setWindowState('fullscreen');
      }
    };
    this.pollTimer = setTimeout(
      () => this.enqueueChange(checkState),
      STATE_POLL_INTERVAL_MS,
    ).unref();
  }

  private enqueueChange(applyChange: () => Promise<void>): Promise<void> {
    this.queue = this.queue.then(applyChange).catch((error: Error) => {
      console.warn(`Cannot change the receiver's window: ${error.message}`);
    });
    return this.queue;
  }

  private async hasFocus(): Promise<boolean> {
    // Playwright emulates focus, and a session can disable only an emulation that it has enabled.
    await this.session.send('Emulation.setFocusEmulationEnabled', { enabled: true });
    await this.session.send('Emulation.setFocusEmulationEnabled', { enabled: false });
    return this.page.evaluate<boolean>('document.hasFocus()');
  }

  private async setWindowState(windowState: 'fullscreen' | 'minimized'): Promise<void> {
    const { windowId, bounds } = await this.session.send('Browser.getWindowForTarget');
    if (bounds.windowState !== windowState) {
      // Chromium changes between these two states only by way of the normal one.
      await this.session.send('Browser.setWindowBounds', {
        windowId,
        bounds: { windowState: 'normal' },
      });
      await this.session.send('Browser.setWindowBounds', { windowId, bounds: { windowState } });
    }
  }
}
