import { FAMILY_NAMES, FIRMWARE_NAMES } from '../simulator/simulatorSettings';
import { DEFAULT_FREE_BYTES } from '../standIns/MemoryFileStorage';
import type { FieldTable } from './fields';
import type { WifiSwitches } from '../relay/wifiSwitches';
import type { SimulatorSettings } from '../simulator/simulatorSettings';
import type { StandInSettings } from '../standIns/standInSettings';

const RATES = [0, 0.01, 0.05, 0.2];
const PERMISSION_SETTINGS = [
  'grantOnRequest',
  'denyOnRequest',
  'granted',
  'blocked',
] as const;

export const OTOSCOPE_FIELDS: FieldTable<SimulatorSettings> = {
  isPoweredOn: ['Power'],
  firmware: ['Firmware', FIRMWARE_NAMES],
  family: ['Family', FAMILY_NAMES],
  batteryPercent: ['Battery (%)', [100, 82, 50, 15, 5]],
  uprightDegrees: ['Tilt (°)', [0, 30, 90, 180, 270]],
};

export const OTOSCOPE_FAULT_FIELDS: FieldTable<SimulatorSettings> = {
  hasPicture: ['Sends a picture'],
  isStalled: ['Stalled'],
  isIdentityMalformed: ['Malformed identity'],
  isReordering: ['Reorders packets'],
  lossRate: ['Packet loss rate', RATES],
  duplicateRate: ['Packet duplicate rate', RATES],
};

export const WIFI_FIELDS: FieldTable<WifiSwitches> = {
  network: ['Network', ['otoscope', 'home', 'none']],
  platform: ['Platform', ['android', 'ios']],
  joinOutcome: ['Join request', ['joined', 'cancelled', 'notFound']],
  scanOutcome: [
    'Scan',
    ['scanned', 'permissionDenied', 'locationOff', 'wifiOff'],
  ],
  localNetworkAccess: ['Local network access', ['granted', 'denied']],
  isSsidKnown: ['Network name readable'],
  isVpnBlocking: ['Blocking VPN'],
};

export const PHONE_FIELDS: FieldTable<StandInSettings> = {
  isForeground: ['App in foreground'],
  fontScale: ['Text scale', [1, 1.5, 2]],
  microphone: ['Microphone', PERMISSION_SETTINGS],
  photoLibraryAdd: ['Add to photo library', PERMISSION_SETTINGS],
};

export const SETTING_SECTIONS: Record<string, FieldTable<StandInSettings>> = {
  'Otolog Plus': {
    subscription: [
      'Subscription',
      ['none', 'pending', 'active', 'expired', 'restorable'],
    ],
    purchaseOutcome: [
      'Next purchase',
      ['succeed', 'cancel', 'fail', 'pending'],
    ],
    storeStatus: ['App store', ['online', 'offline', 'failing']],
  },
  Sync: {
    cloudAccount: [
      'Cloud account',
      ['first', 'second', 'signedOut', 'unreachable'],
    ],
    isSyncServerReachable: ['Server reachable'],
  },
  Storage: {
    freeBytes: ['Free bytes', [DEFAULT_FREE_BYTES, 150e6, 0, null]],
    isFailingFileWrites: ['File writes fail'],
    isFailingDatabaseWrites: ['Database writes fail'],
    isFailingVideoEncoder: ['Video encoder fails'],
    isFailingPdfRenderer: ['PDF renderer fails'],
  },
};
