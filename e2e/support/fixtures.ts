import { test as base } from '@playwright/test';

import * as displays from './Display';
import { assertNoPageErrors, collectPageErrors } from './pages';
import * as phones from './Phone';
import * as servers from './server';

export { expect } from '@playwright/test';

type Factory<Options, Resource> = (options?: Partial<Options>) => Promise<Resource>;

interface TestFixtures {
  /** Starts a server of the test's own, to kill or to configure. */
  launchServer: Factory<servers.ServerOptions, servers.TestServer>;
  openDisplay: Factory<displays.DisplayOptions, displays.Display>;
  openPhone: Factory<phones.PhoneOptions, phones.Phone>;
  /** Opens a phone and joins `display` with it. */
  joinPhone: Factory<phones.PhoneOptions, phones.Phone>;
  /** The default server of phones and displays. Override it to give each test its own. */
  server: servers.TestServer;
  /** A display named "Room 12". */
  display: displays.Display;
  /** A fresh install on the Connect screen. */
  phone: phones.Phone;
}

interface WorkerFixtures {
  /** Starts, on first use, the server that the tests of one worker share. */
  getSharedServer(): Promise<servers.TestServer>;
}

/** Passes `createResource` to `provide`, then closes every resource that it has created. */
async function provideFactory<Options, Resource extends { close(): Promise<void> }>(
  provide: (factory: Factory<Options, Resource>) => Promise<void>,
  createResource: Factory<Options, Resource>,
): Promise<void> {
  const resources: Resource[] = [];
  await provide(async options => {
    const resource = await createResource(options);
    resources.push(resource);
    return resource;
  });
  await Promise.all(resources.map(resource => resource.close()));
}

/** Fails any test in which a page throws an uncaught error or violates its CSP. */
export const test = base.extend<TestFixtures, WorkerFixtures>({
  getSharedServer: [
    async ({}, provide) => {
      let server: servers.TestServer | undefined;
      await provide(async () => (server ??= await servers.launchServer()));
      await server?.close();
    },
    { scope: 'worker' },
  ],

  launchServer: ({}, provide) => provideFactory(provide, servers.launchServer),
  server: async ({ getSharedServer }, provide) => provide(await getSharedServer()),
  openDisplay: ({ browser, server }, provide) =>
    provideFactory(provide, options =>
      displays.openDisplay(browser, { serverUrl: server.url, ...options }),
    ),
  openPhone: ({ browser, server }, provide) =>
    provideFactory(provide, options =>
      phones.openPhone(browser, { serverUrl: server.url, ...options }),
    ),
  joinPhone: ({ openPhone, display }, provide) =>
    provide(async options => {
      const phone = await openPhone(options);
      await phone.joinDisplay(display);
      return phone;
    }),
  display: async ({ openDisplay }, provide) => provide(await openDisplay({ name: 'Room 12' })),
  phone: async ({ openPhone }, provide) => provide(await openPhone()),
  context: async ({ context }, provide) => {
    const errors = await collectPageErrors(context);
    await provide(context);
    assertNoPageErrors(errors);
  },
});
