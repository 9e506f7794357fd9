import type { AppInfo } from './AppInfo';
import type { Archive } from './Archive';
import type { AudioPlayer } from './AudioPlayer';
import type { AudioRecorder } from './AudioRecorder';
import type { Billing } from './Billing';
import type { CloudIdentity } from './CloudIdentity';
import type { DocumentPicker } from './DocumentPicker';
import type { FileStorage } from './FileStorage';
import type { FileTransfer } from './FileTransfer';
import type { KeyValueStorage } from './KeyValueStorage';
import type { PdfRenderer } from './PdfRenderer';
import type { Permissions } from './Permissions';
import type { PhotoLibrary } from './PhotoLibrary';
import type { ShareSheet } from './ShareSheet';
import type { SqlDatabase } from './SqlDatabase';
import type { SyncServer } from './SyncServer';
import type { SystemControls } from './SystemControls';
import type { SystemFonts } from './SystemFonts';
import type { VideoCodec } from './VideoCodec';
import type { WifiNetwork } from './WifiNetwork';

/** Everything that the phone provides. The entry point passes it to `App`. */
export interface Services {
  appInfo: AppInfo;
  archive: Archive;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  billing: Billing;
  cloudIdentity: CloudIdentity;
  documentPicker: DocumentPicker;
  fileStorage: FileStorage;
  fileTransfer: FileTransfer;
  keyValueStorage: KeyValueStorage;
  pdfRenderer: PdfRenderer;
  permissions: Permissions;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  sqlDatabase: SqlDatabase;
  syncServer: SyncServer;
  systemControls: SystemControls;
  systemFonts: SystemFonts;
  videoCodec: VideoCodec;
  wifiNetwork: WifiNetwork;
}
