import { observable, runInAction } from 'mobx';
import { DEFAULT_FREE_BYTES } from './MemoryFileStorage';

export type PermissionSetting =
  'granted' | 'grantOnRequest' | 'denyOnRequest' | 'blocked';

/** The switches that decide how the stand-ins answer. */
export interface StandInSettings {
  microphone: PermissionSetting;
  photoLibraryAdd: PermissionSetting;
  /** `restorable` is active in the store, but unknown until `restore`. */
  subscription: 'none' | 'pending' | 'active' | 'expired' | 'restorable';
  subscribedPeriod: 'monthly' | 'yearly';
  purchaseOutcome: 'succeed' | 'cancel' | 'fail' | 'pending';
  storeStatus: 'online' | 'offline' | 'failing';
  cloudAccount: 'first' | 'second' | 'signedOut' | 'unreachable';
  isSyncServerReachable: boolean;
  freeBytes: number | null;
  isFailingFileWrites: boolean;
  isFailingDatabaseWrites: boolean;
  /** False keeps commits in memory, so that a restart loses them. */
  isPersistingDatabase: boolean;
  isFailingVideoEncoder: boolean;
  isFailingPdfRenderer: boolean;
  isForeground: boolean;
  /** Delivered once, at the next launch. */
  launchUrl: string | null;
  deviceLabel: string;
  fontScale: number;
}

const DEFAULT_SETTINGS: StandInSettings = {
  microphone: 'grantOnRequest',
  photoLibraryAdd: 'grantOnRequest',
  subscription: 'none',
  subscribedPeriod: 'yearly',
  purchaseOutcome: 'succeed',
  storeStatus: 'online',
  cloudAccount: 'first',
  isSyncServerReachable: true,
  freeBytes: DEFAULT_FREE_BYTES,
  isFailingFileWrites: false,
  isFailingDatabaseWrites: false,
  isPersistingDatabase: true,
  isFailingVideoEncoder: false,
  isFailingPdfRenderer: false,
  isForeground: true,
  launchUrl: null,
  deviceLabel: 'iPhone 15',
  fontScale: 1,
};

export const TIER_SUBSCRIPTIONS = {
  free: 'none',
  paid: 'active',
  lapsed: 'expired',
} as const;

export type Tier = keyof typeof TIER_SUBSCRIPTIONS;

/** Returns observable settings; change them with `updateSettings`. */
export function createSettings(
  overrides: Partial<StandInSettings> = {},
): Readonly<StandInSettings> {
  return observable({ ...DEFAULT_SETTINGS, ...overrides });
}

export function updateSettings(
  settings: StandInSettings,
  changes: Partial<StandInSettings>,
): void {
  runInAction(() => Object.assign(settings, changes));
}
