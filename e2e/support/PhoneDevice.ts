import { expect, type Locator, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import type { DeviceState, PhoneSimulator } from '../../dev/preview/simulatorTypes';

/** The methods of `PhoneSimulator` that take only serializable arguments and return nothing. */
type Command = Exclude<
  keyof PhoneSimulator,
  `get${string}` | 'subscribe' | 'drawScreen' | 'painters'
>;

/** The hardware and operating system of a simulated phone. */
export class PhoneDevice {
  readonly picker: Locator;

  constructor(private readonly page: Page) {
    this.picker = page.getByRole('dialog', { name: 'Share your screen?' });
  }

  /** Calls a method of `window.phoneSimulator`. */
  async runCommand<Name extends Command>(
    name: Name,
    ...parameters: Parameters<PhoneSimulator[Name]>
  ): Promise<void> {
    await this.page.evaluate(
      call => Reflect.apply(window.phoneSimulator[call.name], undefined, call.parameters),
      { name: name as Command, parameters: parameters as unknown[] },
    );
  }

  getState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.phoneSimulator.getState());
  }

  /** Waits until the state contains `expectedState`. */
  async expectState(expectedState: Partial<DeviceState>): Promise<void> {
    await expect.poll(() => this.getState()).toMatchObject(expectedState);
  }

  async confirmPicker(): Promise<void> {
    await this.picker.getByRole('button', { name: 'Share sample screen' }).tap();
  }

  async cancelPicker(): Promise<void> {
    await this.picker.getByRole('button', { name: 'Don’t share' }).tap();
  }

  async fillScreen(color: string): Promise<void> {
    await this.page.evaluate(fillStyle => {
      window.phoneSimulator.drawScreen((context, { width, height }) => {
        context.fillStyle = fillStyle;
        context.fillRect(0, 0, width, height);
      });
    }, color);
  }

  /** Returns the pixels that a capture sees. */
  async readScreen(): Promise<PNG> {
    const dataUrl = await this.page.evaluate(() => window.phoneSimulator.getScreenImage());
    return PNG.sync.read(Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64'));
  }

  async showImageToCamera(png: Buffer): Promise<void> {
    const url = `data:image/png;base64,${png.toString('base64')}`;
    await this.runCommand('setCameraSource', { type: 'image', url });
  }

  /** Rotates both the app's window and the captured screen. */
  async rotate(): Promise<void> {
    const rotatedSize = await this.page.evaluate(() => ({
      width: innerHeight,
      height: innerWidth,
    }));
    await this.page.setViewportSize(rotatedSize);
    await this.runCommand('rotateScreen');
  }

  /** Returns plain and secure storage, under the keys `default/plain/KEY` and `default/secure/KEY`. */
  readStorage(): Promise<Record<string, string>> {
    return this.page.evaluate(() => ({ ...localStorage }));
  }
}
