import regularFontUrl from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import boldFontUrl from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { openBrowserDatabase } from '../standIns/browser/browserDatabase';
import { BrowserFileStorage } from '../standIns/browser/BrowserFileStorage';
import { createFileExchange } from '../standIns/browser/createFileExchange';
import { createPdfRenderer } from '../standIns/browser/createPdfRenderer';
import { WebAudioPlayer } from '../standIns/browser/WebAudioPlayer';
import { WebAudioRecorder } from '../standIns/browser/WebAudioRecorder';
import { WebVideoCodec } from '../standIns/browser/WebVideoCodec';
import { createCommonStandIns } from '../standIns/createCommonStandIns';
import { createSystemFonts } from '../standIns/createSystemFonts';
import { fetchBytes } from './fetchBytes';
import type { Services } from '../../src/services/Services';
import type { StandInWifiNetwork } from '../relay/StandInWifiNetwork';
import type { CommonStandIns } from '../standIns/createCommonStandIns';
import type { StandInSettings } from '../standIns/standInSettings';

export type BrowserServices = Services &
  CommonStandIns & {
    audioPlayer: WebAudioPlayer;
    audioRecorder: WebAudioRecorder;
    fileStorage: BrowserFileStorage;
    wifiNetwork: StandInWifiNetwork;
  };

export async function createBrowserServices(
  settings: StandInSettings,
  wifiNetwork: StandInWifiNetwork,
  syncServerIndex: number,
): Promise<BrowserServices> {
  const [fileStorage, sqlDatabase, ...fontFiles] = await Promise.all([
    BrowserFileStorage.open(),
    openBrowserDatabase(),
    fetchBytes(regularFontUrl),
    fetchBytes(boldFontUrl),
  ]);
  const syncServer = {
    baseUrl: `${location.origin}/api/${syncServerIndex}`,
    fetch: (request: Request) => fetch(request),
  };
  return {
    ...createCommonStandIns({ settings, fileStorage, sqlDatabase, syncServer }),
    ...createFileExchange(fileStorage),
    audioPlayer: new WebAudioPlayer(fileStorage),
    audioRecorder: new WebAudioRecorder(fileStorage),
    fileStorage,
    keyValueStorage: AsyncStorage,
    pdfRenderer: createPdfRenderer(fileStorage, settings),
    systemFonts: createSystemFonts(fontFiles),
    videoCodec: new WebVideoCodec(fileStorage, settings),
    wifiNetwork,
  };
}
