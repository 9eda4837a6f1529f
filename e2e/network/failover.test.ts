import { spawnSync } from 'node:child_process';

import { TcpProxy } from '../../server/testing/TcpProxy';
import { expectSeamlessResume } from '../resilience/testing/seamlessResume';
import { findFreePort } from '../support/childProcess';
import { test as base } from '../support/fixtures';

import { startDaemon } from './testing/daemon';

interface Cluster {
  redisUrl: string;
  /** A load balancer that leads to a second instance, and to `server` once that one is killed. */
  balancer: { url: string; killInstance(): Promise<void> };
}

const test = base.extend<Cluster>({
  redisUrl: async ({}, provide) => {
    const port = String(await findFreePort());
    const redis = await startDaemon(
      ['redis-server', '--bind', '127.0.0.1', '--port', port, '--save', ''],
      () => spawnSync('redis-cli', ['-p', port, 'ping']).status === 0,
    );
    await provide(`redis://127.0.0.1:${port}`);
    await redis.close();
  },
  server: async ({ redisUrl, launchServer }, provide) =>
    provide(await launchServer({ env: { REDIS_URL: redisUrl } })),
  balancer: async ({ redisUrl, launchServer, server }, provide) => {
    const { DATABASE_URL, SERVER_SECRET } = server.env;
    const instance = await launchServer({
      env: { DATABASE_URL, SERVER_SECRET, REDIS_URL: redisUrl },
    });
    const target = { host: '127.0.0.1', port: instance.env.PORT };
    const proxy = new TcpProxy();
    await proxy.start(target);
    await provide({
      url: `http://127.0.0.1:${proxy.port}`,
      async killInstance() {
        await instance.kill();
        target.port = server.env.PORT;
      },
    });
    proxy.stop();
  },
});

test("the picture keeps moving when the phone's instance is killed", async ({
  balancer,
  display,
  joinPhone,
}) => {
  const sender = await joinPhone({ name: 'Teacher', serverUrl: balancer.url });
  await sender.startBroadcast();

  await expectSeamlessResume(sender, display, balancer.killInstance);
});

test("the picture keeps moving when the display's instance is killed", async ({
  balancer,
  openDisplay,
  openPhone,
}) => {
  const display = await openDisplay({ serverUrl: balancer.url });
  const sender = await openPhone({ name: 'Teacher' });
  await sender.joinDisplay(display);
  await sender.startBroadcast();

  await expectSeamlessResume(sender, display, balancer.killInstance);
});
