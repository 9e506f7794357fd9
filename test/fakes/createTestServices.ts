import { readFileSync } from 'node:fs';
import { createCommonStandIns } from '../../dev/standIns/createCommonStandIns';
import { createSystemFonts } from '../../dev/standIns/createSystemFonts';
import {
  createSettings,
  TIER_SUBSCRIPTIONS,
  updateSettings,
} from '../../dev/standIns/standInSettings';
import { createFakeFileExchange } from './createFakeFileExchange';
import { createFakeOtoscope } from './createFakeOtoscope';
import { createTestSqlDatabase } from './createTestSqlDatabase';
import { FakeAudioPlayer } from './FakeAudioPlayer';
import { FakeAudioRecorder } from './FakeAudioRecorder';
import { FakeFileStorage } from './FakeFileStorage';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeVideoCodec } from './FakeVideoCodec';
import type { StandInSettings, Tier } from '../../dev/standIns/standInSettings';
import type { PdfRenderOptions } from '../../src/services/PdfRenderer';
import type { Services } from '../../src/services/Services';
import type { SyncServer } from '../../src/services/SyncServer';

const systemFonts = createSystemFonts([
  readFileSync(
    'node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  ),
]);

const UNREACHABLE_SYNC_SERVER: SyncServer = {
  baseUrl: 'http://127.0.0.1',
  fetch: () => Promise.reject(new TypeError('Network request failed')),
};

export interface TestServiceOptions {
  tier?: Tier;
  settings?: Partial<StandInSettings>;
  /** Also answers `fileTransfer`. */
  syncServer?: SyncServer;
}

/** Returns `Services` that need no browser, network or disk. */
export async function createTestServices({
  tier = 'free',
  syncServer = UNREACHABLE_SYNC_SERVER,
  ...options
}: TestServiceOptions = {}) {
  const settings = createSettings({
    subscription: TIER_SUBSCRIPTIONS[tier],
    ...options.settings,
  });
  const fileStorage = new FakeFileStorage();
  const sqlDatabase = await createTestSqlDatabase();
  const { wifiNetwork, otoscope } = createFakeOtoscope({});

  const services = {
    ...createCommonStandIns({ settings, fileStorage, sqlDatabase, syncServer }),
    ...createFakeFileExchange(fileStorage),
    audioPlayer: new FakeAudioPlayer(),
    audioRecorder: new FakeAudioRecorder(fileStorage),
    fileStorage,
    keyValueStorage: new FakeKeyValueStorage(),
    pdfRenderer: {
      /** Writes the HTML itself to `outputPath`. */
      renderPdf: jest.fn(async ({ html, outputPath }: PdfRenderOptions) => {
        if (settings.isFailingPdfRenderer) {
          throw new Error('isFailingPdfRenderer is set');
        }
        await fileStorage.writeFile(outputPath, new TextEncoder().encode(html));
      }),
    },
    systemFonts,
    videoCodec: new FakeVideoCodec(fileStorage, settings),
    wifiNetwork,
  } satisfies Services;

  return {
    ...services,
    otoscope,
    configure: (changes: Partial<StandInSettings>) =>
      updateSettings(settings, changes),
  };
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;
