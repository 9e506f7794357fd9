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

const REMEMBERED_NAME_KEY = 'otoscope.networkName';
/** The shortest prefix that iOS accepts. */
export const MIN_NETWORK_NAME_LENGTH = 3;
export const MAX_NETWORK_NAME_LENGTH = 32;

export type JoinProblem = Exclude<WifiJoinOutcome, 'joined'> | 'failed';

export function isValidNetworkName(name: string): boolean {
  const { length } = name.trim();
  return length >= MIN_NETWORK_NAME_LENGTH && length <= MAX_NETWORK_NAME_LENGTH;
}

/** The request to join an otoscope's Wi-Fi network. */
export class WifiJoinStore {
  isScanning = false;
  /** The name being joined. */
  pendingName: string | null = null;
  problem: JoinProblem | null = null;
  rememberedName: string | null = null;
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
    const remembered =
      this.rememberedName === null ? [] : [this.rememberedName];
    const { scannedSsids } = this;
    const names = this.canScan
      ? [
          ...remembered.filter((name) => scannedSsids.includes(name)),
          ...scannedSsids.filter(isSupportedSsid),
          ...scannedSsids.filter(isOtoscopeSsid),
        ]
      : [...remembered, ...SUPPORTED_SSID_PREFIXES];
    return [...new Set(names)];
  }

  async load(): Promise<void> {
    const name =
      await this.dependencies.keyValueStorage.getItem(REMEMBERED_NAME_KEY);
    runInAction(() => {
      this.rememberedName = name;
    });
  }

  /** Clears the last problem and, where the system allows it, scans. */
  async findNetworks(): Promise<void> {
    this.problem = null;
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
      this.problem = scan.outcome === 'scanned' ? null : scan.outcome;
    });
  }

  /** Resolves with whether the phone joined; `problem` says why it did not. */
  async joinNetwork(name: string): Promise<boolean> {
    if (this.pendingName !== null) {
      return false;
    }
    const { wifiNetwork, keyValueStorage } = this.dependencies;
    const request: WifiJoinRequest = { ssid: name, isPrefix: !this.canScan };
    this.pendingName = name;
    this.problem = null;
    const outcome = await wifiNetwork
      .joinNetwork(request)
      .catch(() => 'failed' as const);
    runInAction(() => {
      this.pendingName = null;
      if (outcome === 'joined') {
        this.rememberedName = name;
      } else {
        this.problem = outcome;
      }
    });
    if (outcome === 'joined') {
      keyValueStorage.setItem(REMEMBERED_NAME_KEY, name).catch(logHandledError);
    }
    return outcome === 'joined';
  }

  openWifiSettings(): Promise<void> {
    return this.dependencies.wifiNetwork.openWifiSettings();
  }
}
