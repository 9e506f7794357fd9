import type { BrowserServices } from './createBrowserServices';
import type { RelayClient } from '../relay/RelayClient';
import type { StandInSettings } from '../standIns/standInSettings';

export interface BenchmarkModule {
  run(services: BrowserServices, argument: unknown): Promise<unknown>;
}

/** What the app page offers to the panel and to Playwright. */
export interface Preview {
  services: BrowserServices;
  relayClient: RelayClient;
  settings: Readonly<StandInSettings>;
  updateSettings(changes: Partial<StandInSettings>): void;
  /** Loaders of `benchmarks/*.page.ts`, by file name. */
  benchmarkModules: Record<string, () => Promise<BenchmarkModule>>;
}

declare global {
  interface Window {
    /** Set once the app has started. */
    preview?: Preview;
  }
}
