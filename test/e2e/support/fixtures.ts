import { test as base, expect } from '@playwright/test';
import { startRelay } from '../../../dev/relay/startRelay';
import { startSimulator } from '../../../dev/simulator/startSimulator';
import { SYNC_SERVER_PORTS } from '../../../dev/tooling/addresses';
import { collectPageErrors } from './collectPageErrors';
import { PreviewApp } from './PreviewApp';
import { TestSyncServer } from './TestSyncServer';
import type { LaunchOptions } from '../../../dev/app/launchOptions';

interface Fixtures {
  app: PreviewApp;
  /** Another phone, with its own storage. */
  secondApp: PreviewApp;
  simulator: Awaited<ReturnType<typeof startSimulator>>;
  syncServer: TestSyncServer;
  /** Must be empty when the test ends; remove an entry that is expected. */
  pageErrors: string[];
  appLaunchOptions: LaunchOptions;
}

export const test = base.extend<Fixtures>({
  async simulator({}, provide) {
    const simulator = await startSimulator({});
    await provide(simulator);
    await simulator.close();
  },

  async appLaunchOptions({ simulator }, provide, { parallelIndex }) {
    const relay = await startRelay(simulator);
    await provide({ relayUrl: relay.url, syncServerIndex: parallelIndex });
    await relay.close();
  },

  async pageErrors({}, provide) {
    const errors: string[] = [];
    await provide(errors);
    expect(errors, 'page errors').toEqual([]);
  },

  async app({ appLaunchOptions, page, pageErrors }, provide) {
    collectPageErrors(page.context(), pageErrors);
    await provide(new PreviewApp(page, appLaunchOptions));
  },

  async secondApp({ appLaunchOptions, pageErrors, browser }, provide) {
    const context = await browser.newContext();
    collectPageErrors(context, pageErrors);
    await provide(new PreviewApp(await context.newPage(), appLaunchOptions));
    await context.close();
  },

  async syncServer({}, provide, testInfo) {
    const server = new TestSyncServer(
      SYNC_SERVER_PORTS[testInfo.parallelIndex],
      testInfo.outputPath('media'),
    );
    await server.start();
    await provide(server);
    await server.erase();
  },
});

export { expect };
