import type { Locator } from '@playwright/test';

import { test as base, expect } from '../receiver/testing/fixtures';
import type { ProtocolClient } from '../receiver/testing/ProtocolClient';
import type { Display } from '../support/Display';
import type { Phone } from '../support/Phone';

export { expect };

/** Checks a control in the display's Manage panel, and closes the panel once it has taken effect. */
async function checkParticipantControl(display: Display, control: Locator): Promise<void> {
  await display.runInManagePanel(async () => {
    await control.click();
    await expect(control).toBeChecked();
  });
}

export function setRole(display: Display, phone: Phone, role: string): Promise<void> {
  const entry = display.getManageEntry('People', phone.name);
  return checkParticipantControl(display, entry.getByRole('radio', { name: role }));
}

export function grantControl(display: Display, phone: Phone): Promise<void> {
  const entry = display.getManageEntry('People', phone.name);
  return checkParticipantControl(display, entry.getByRole('switch', { name: 'Remote control' }));
}

export function getPanelTitle(phone: Phone): Locator {
  return phone.page.getByRole('heading', { name: 'Moderator panel' });
}

export async function openModeratorPanel(phone: Phone): Promise<void> {
  await phone.getButton(/^Moderator panel/).tap();
  await expect(getPanelTitle(phone)).toBeInViewport();
  // A trial waits until the sheet has stopped moving.
  await phone.getButton('Close').tap({ trial: true });
}

export function getSwitch(phone: Phone, name: string): Locator {
  return phone.page.getByRole('switch', { name });
}

export function getViewerPicture(phone: Phone): Locator {
  return phone.page.getByRole('img', { name: "The display's screen" });
}

export async function openViewer(phone: Phone): Promise<void> {
  await phone.getButton('View display').tap();
  await expect(getViewerPicture(phone)).toBeVisible();
}

export async function turnControlOn(phone: Phone): Promise<void> {
  await getSwitch(phone, 'Remote control').tap();
  await expect(getSwitch(phone, 'Remote control')).toBeChecked();
}

/** Grants control to `phone`, opens its Viewer and turns the toggle on. */
export async function startRemoteControl(display: Display, phone: Phone): Promise<void> {
  await grantControl(display, phone);
  await openViewer(phone);
  await turnControlOn(phone);
}

interface GroupFixtures {
  /** A moderator named "Teacher", on Session. Approval is on. */
  moderator: Phone;
  /** A presenter named "Pupil", on Session. */
  pupil: Phone;
  /** Joins without the app and requests a share. */
  requestShare(name: string): Promise<ProtocolClient>;
}

export const test = base.extend<GroupFixtures>({
  moderator: async ({ display, joinPhone }, provide) => {
    const phone = await joinPhone({ name: 'Teacher' });
    await setRole(display, phone, 'Moderator');
    await provide(phone);
  },
  pupil: async ({ joinPhone }, provide) => provide(await joinPhone({ name: 'Pupil' })),
  requestShare: ({ joinClient }, provide) =>
    provide(async name => {
      const client = await joinClient(name);
      await client.sendSignal('request', { action: 'create' });
      return client;
    }),
});
