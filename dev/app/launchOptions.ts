import type { WifiSwitches } from '../relay/wifiSwitches';
import type { StandInSettings } from '../standIns/standInSettings';

/** Replaces everything that the browser has stored. */
export interface ResetOptions {
  /** `onboarded` has the notice accepted and the profile Mia. */
  data: 'fresh' | 'onboarded' | 'demo';
  /** Adds this many photos to Mia's library. */
  mediaCount?: number;
  /** Stores a passed connection check, so that Live View skips Connect. */
  isOtoscopeKnown?: boolean;
  settings?: Partial<StandInSettings>;
  wifi?: Partial<WifiSwitches>;
}

export interface LaunchOptions {
  relayUrl: string;
  /** An index into `SYNC_SERVER_PORTS`. */
  syncServerIndex: number;
  reset?: ResetOptions;
}

export function getAppPath(options: LaunchOptions): string {
  return `/app.html?launch=${encodeURIComponent(JSON.stringify(options))}`;
}

/** Removes `reset` from the page's URL, so that a reload keeps the data. */
export function consumeLaunchOptions(): LaunchOptions {
  const json = new URLSearchParams(location.search).get('launch');
  if (json === null) {
    throw new Error('the launch parameter is missing; open / instead');
  }
  const options: LaunchOptions = JSON.parse(json);
  history.replaceState(null, '', getAppPath({ ...options, reset: undefined }));
  return options;
}
