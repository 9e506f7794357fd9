import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import {
  isOtoscopeSsid,
  isSupportedSsid,
  SUPPORTED_SSID_PREFIXES,
} from '../../otoscope/otoscopeFamilies';
import { logHandledError } from '../../utils/logging';
import type { Services } from '../../services/Services';
import type {
  WifiJoinOutcome,
  WifiJoinRequest,
} from '../../services/WifiNetwork';

const LAST_JOINED_NAME_KEY = 'otoscope.networkName';
/** The shortest prefix that iOS accepts. */
export const MIN_NETWORK_NAME_LENGTH = 3;
export const MAX_NETWORK_NAME_LENGTH = 32;

export type JoinFailureReason = Exclude<WifiJoinOutcome, 'joined'> | 'failed';

export function isValidNetworkName(name: string): boolean {
  const { length } = name.trim();
  return length >= MIN_NETWORK_NAME_LENGTH && length <= MAX_NETWORK_NAME_LENGTH;
}

/** The request to join an otoscope's Wi-Fi network. */
export class WifiJoinStore {
  isScanning = false;
  /** The name being joined. */
  pendingName: string | null = null;
  failureReason: JoinFailureReason | null = null;
  lastJoinedName: string | null = null;
  private scannedSsids: string[] = [];

  constructor(
    private readonly dependencies: Pick<
      Services,
      'wifiNetwork' | 'keyValueStorage'
    >,
  ) {
    makeAutoObservable<this, 'dependencies' | 'scannedSsids'>(
      this,
      { dependencies: false, scannedSsids: observableRef, canScan: false },
      { autoBind: true },
    );
  }

  get canScan(): boolean {
    return this.dependencies.wifiNetwork.canScan;
  }

  /** Scanned otoscope networks or, without a scan, the known name prefixes. */
  get networkNames(): string[] {
    const lastJoinedNames =
      this.lastJoinedName === null ? [] : [this.lastJoinedName];
    const { scannedSsids } = this;
    const names = this.canScan
      ? [
          ...lastJoinedNames.filter((name) => scannedSsids.includes(name)),
          ...scannedSsids.filter(isSupportedSsid),
          ...scannedSsids.filter(isOtoscopeSsid),
        ]
      : [...lastJoinedNames, ...SUPPORTED_SSID_PREFIXES];
    return [...new Set(names)];
  }

  async load(): Promise<void> {
    const name =
      await this.dependencies.keyValueStorage.getItem(LAST_JOINED_NAME_KEY);
    runInAction(() => {
      this.lastJoinedName = name;
    });
  }

  /** Clears `failureReason` and, where the system allows it, scans. */
  async findNetworks(): Promise<void> {
    this.failureReason = null;
    if (!this.canScan || this.isScanning) {
      return;
    }
    this.isScanning = true;
    const scan = await this.dependencies.wifiNetwork
      .scanNetworks()
      .catch(() => ({ outcome: 'failed' as const }));
    runInAction(() => {
      this.isScanning = false;
      this.scannedSsids = scan.outcome === 'scanned' ? scan.ssids : [];
      this.failureReason = scan.outcome === 'scanned' ? null : scan.outcome;
    });
  }

  /** Resolves to whether the phone joined, and otherwise sets `failureReason`. */
  async joinNetwork(name: string): Promise<boolean> {
    if (this.pendingName !== null) {
      return false;
    }
    const { wifiNetwork, keyValueStorage } = this.dependencies;
    const request: WifiJoinRequest = { ssid: name, isPrefix: !this.canScan };
    this.pendingName = name;
    this.failureReason = null;
    const outcome = await wifiNetwork
      .joinNetwork(request)
      .catch(() => 'failed' as const);
    runInAction(() => {
      this.pendingName = null;
      if (outcome === 'joined') {
        this.lastJoinedName = name;
      } else {
        this.failureReason = outcome;
      }
    });
    if (outcome === 'joined') {
      keyValueStorage
        .setItem(LAST_JOINED_NAME_KEY, name)
        .catch(logHandledError);
    }
    return outcome === 'joined';
  }

  openWifiSettings(): Promise<void> {
    return this.dependencies.wifiNetwork.openWifiSettings();
  }
}
