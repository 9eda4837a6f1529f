import { dropDatabase } from '../../dev/database';
import { TcpProxy } from '../../server/testing/TcpProxy';
import { test as base, expect } from '../broadcast/fixtures';
import { ProtocolClient } from '../receiver/testing/ProtocolClient';
import { COLORS, expectColor } from '../support/pixels';
import { createTestDatabase, launchServer } from '../support/server';

import { MAX_FREEZE_MS, measureLongestFreezeMs } from './testing/freezeMeter';

interface OutageFixtures {
  databaseProxy: TcpProxy;
  /** Resolves once the server's health check agrees. */
  setDatabaseReachable(isReachable: boolean): Promise<void>;
}

const test = base.extend<OutageFixtures>({
  databaseProxy: ({}, provide) => provide(new TcpProxy()),
  server: async ({ databaseProxy }, provide) => {
    const databaseUrl = await createTestDatabase();
    const proxiedUrl = new URL(databaseUrl);
    await databaseProxy.start({ host: proxiedUrl.hostname, port: proxiedUrl.port || 5432 });
    proxiedUrl.host = `127.0.0.1:${databaseProxy.port}`;
    const server = await launchServer({ env: { DATABASE_URL: proxiedUrl.href } });
    await provide(server);
    await server.close();
    databaseProxy.stop();
    await dropDatabase(databaseUrl);
  },
  setDatabaseReachable: ({ databaseProxy, server }, provide) =>
    provide(async isReachable => {
      databaseProxy.setMode(isReachable ? 'forward' : 'refuse');
      await expect.poll(async () => (await fetch(`${server.url}/healthz`)).ok).toBe(isReachable);
    }),
});

test('the picture keeps moving through a PostgreSQL outage and the recovery', async ({
  display,
  sender,
  openPhone,
  setDatabaseReachable,
}) => {
  const latePhone = await openPhone();
  const credentials = await display.readCredentials();

  const freezeMs = await measureLongestFreezeMs(sender, display, async () => {
    await setDatabaseReachable(false);
    await latePhone.submitCredentials(credentials);
    await latePhone.getAlert(/./).waitFor();
    await setDatabaseReachable(true);
    await latePhone.joinDisplay(display);
  });

  expect(freezeMs).toBeLessThanOrEqual(MAX_FREEZE_MS);
});

test('video and strokes reach the display while PostgreSQL is unreachable', async ({
  server,
  display,
  sender,
  setDatabaseReachable,
}) => {
  const author = new ProtocolClient(server.url, 'Pupil');
  await author.joinSession(await display.readCredentials());
  await setDatabaseReachable(false);

  await sender.device.fillScreen(COLORS.blue);
  await author.drawStroke({ color: COLORS.green });

  await expectColor(display.stage, COLORS.blue, { point: { x: 0.5, y: 0.25 } });
  await expectColor(display.stage, COLORS.green);
  author.socket.close();
});

test('a broadcast that is resumed during the outage is on the display afterwards', async ({
  display,
  sender,
  setDatabaseReachable,
}) => {
  const slot = display.getSlot(sender.name);
  await sender.getButton('Pause').tap();
  await expect(slot).toContainText('Paused');
  await setDatabaseReachable(false);

  await sender.getButton('Resume').tap();
  await expect(sender.getText('Live')).toBeVisible();
  await setDatabaseReachable(true);

  await expectColor(slot, COLORS.red);
});

test('a broadcast that is stopped during the outage leaves the display afterwards', async ({
  display,
  sender,
  setDatabaseReachable,
}) => {
  await setDatabaseReachable(false);

  await sender.getButton('Stop').last().tap();
  await sender.expectSessionScreen();
  await setDatabaseReachable(true);

  await expect(display.slots).toHaveCount(0);
});
