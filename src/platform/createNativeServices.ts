import AsyncStorage from '@react-native-async-storage/async-storage';
import { NitroModules } from 'react-native-nitro-modules';
import { createNativeAppInfo } from './nativeAppInfo';
import { createNativeArchive } from './nativeArchive';
import { createNativeAudioPlayer } from './nativeAudioPlayer';
import { createNativeAudioRecorder } from './nativeAudioRecorder';
import { createNativeBilling } from './nativeBilling';
import { createNativeCloudIdentity } from './nativeCloudIdentity';
import { createNativeDocumentPicker } from './nativeDocumentPicker';
import { createNativeFileStorage } from './nativeFileStorage';
import { createNativeFileTransfer } from './nativeFileTransfer';
import { createNativePdfRenderer } from './nativePdfRenderer';
import { createNativePermissions } from './nativePermissions';
import { createNativePhotoLibrary } from './nativePhotoLibrary';
import { createNativeShareSheet } from './nativeShareSheet';
import { createNativeSqlDatabase } from './nativeSqlDatabase';
import { createNativeSyncServer } from './nativeSyncServer';
import { createNativeSystemControls } from './nativeSystemControls';
import { createNativeSystemFonts } from './nativeSystemFonts';
import { createNativeVideoCodec } from './nativeVideoCodec';
import { createNativeWifiNetwork } from './nativeWifiNetwork';
import type { NativeApplication } from '../../modules/otolog-native/src/NativeApplication.nitro';
import type { Services } from '../services/Services';

/** Call once: the adapters register process-wide native listeners. */
export function createNativeServices(): Services {
  const application =
    NitroModules.createHybridObject<NativeApplication>('NativeApplication');
  const fileStorage = createNativeFileStorage();
  return {
    appInfo: createNativeAppInfo(),
    archive: createNativeArchive(fileStorage),
    audioPlayer: createNativeAudioPlayer(),
    audioRecorder: createNativeAudioRecorder(application),
    billing: createNativeBilling(),
    cloudIdentity: createNativeCloudIdentity(),
    documentPicker: createNativeDocumentPicker(),
    fileStorage,
    fileTransfer: createNativeFileTransfer(),
    // The default store is the one that iOS excludes from backups.
    keyValueStorage: AsyncStorage,
    pdfRenderer: createNativePdfRenderer(fileStorage),
    permissions: createNativePermissions(),
    photoLibrary: createNativePhotoLibrary(),
    shareSheet: createNativeShareSheet(),
    sqlDatabase: createNativeSqlDatabase(),
    syncServer: createNativeSyncServer(application.serverUrl),
    systemControls: createNativeSystemControls(application),
    systemFonts: createNativeSystemFonts(),
    videoCodec: createNativeVideoCodec(),
    wifiNetwork: createNativeWifiNetwork(),
  };
}
