import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { seedData } from '../demo/seedData';
import { RelayClient } from '../relay/RelayClient';
import { StandInWifiNetwork } from '../relay/StandInWifiNetwork';
import { eraseBrowserDatabase } from '../standIns/browser/browserDatabase';
import { BrowserFileStorage } from '../standIns/browser/BrowserFileStorage';
import { createSettings, updateSettings } from '../standIns/standInSettings';
import { createBrowserServices } from './createBrowserServices';
import { emulateFontScale } from './emulateFontScale';
import { consumeLaunchOptions } from './launchOptions';
import { suppressPictureClicks } from './suppressPictureClicks';
import type { ResetOptions } from './launchOptions';
import type { BenchmarkModule } from './Preview';

const SWITCHES_KEY = 'standInSwitches';

type Switches = Pick<ResetOptions, 'settings' | 'wifi'>;

async function eraseStorage(): Promise<void> {
  localStorage.clear();
  await Promise.all([BrowserFileStorage.erase(), eraseBrowserDatabase()]);
}

export async function launchApp(container: Element): Promise<void> {
  const { relayUrl, syncServerIndex, reset } = consumeLaunchOptions();
  const switches: Switches =
    reset ?? JSON.parse(localStorage.getItem(SWITCHES_KEY) ?? '{}');
  if (reset) {
    await eraseStorage();
  }

  const settings = createSettings();
  const relayClient = new RelayClient(relayUrl);
  const wifiNetwork = new StandInWifiNetwork(relayClient, switches.wifi);
  const services = await createBrowserServices(
    settings,
    wifiNetwork,
    syncServerIndex,
  );
  if (reset) {
    await seedData(services, reset);
  }
  // Applied after seeding, which the write failures would otherwise stop.
  updateSettings(settings, { ...switches.settings, isForeground: true });
  window.addEventListener('pagehide', () => {
    const current: Switches = { settings, wifi: wifiNetwork.switches };
    localStorage.setItem(SWITCHES_KEY, JSON.stringify(current));
  });

  emulateFontScale(settings);
  suppressPictureClicks();
  performance.mark('launch');
  createRoot(container).render(<App services={services} />);
  window.preview = {
    services,
    relayClient,
    settings,
    updateSettings: (changes) => updateSettings(settings, changes),
    benchmarkModules: import.meta.glob<BenchmarkModule>('./*.page.ts', {
      base: '../../benchmarks',
    }),
  };
}
