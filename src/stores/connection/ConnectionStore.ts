import { makeAutoObservable, observableRef, runInAction, when } from 'mobx';
import { checkConnection } from '../../otoscope/checkConnection';
import { START_FORMS } from '../../otoscope/controlMessages';
import { isOtoscopeSsid } from '../../otoscope/otoscopeFamilies';
import { StartRequestHistory } from '../../otoscope/StartRequestHistory';
import { WifiFrameSource } from '../../otoscope/WifiFrameSource';
import { logHandledError } from '../../utils/logging';
import { WifiJoinStore } from './WifiJoinStore';
import type { Database } from '../../database/Database';
import type {
  ConnectionStep,
  ConnectionResult,
} from '../../otoscope/checkConnection';
import type { FrameSource } from '../../otoscope/FrameSource';
import type { OtoscopeIdentity } from '../../otoscope/identity';
import type { OtoscopeDependencies } from '../../otoscope/OtoscopeSession';
import type { Services } from '../../services/Services';
import type { WifiStatus } from '../../services/WifiNetwork';
import type { Device } from '../../types/records';
import type { Unsubscribe } from '../../types/tasks';

const START_FORM_KEY = 'otoscope.startForm';
const LEAVE_TIMEOUT_MS = 1500;

type Dependencies = Pick<
  Services,
  'wifiNetwork' | 'keyValueStorage' | 'permissions' | 'systemControls'
> & { database: Database };

/** The connection check, the otoscope that passed it, and the current network. */
export class ConnectionStore {
  readonly wifiJoin: WifiJoinStore;
  /** The last otoscope that delivered a picture. */
  device: Device | null = null;
  step: ConnectionStep = 'reach';
  /** `null` until the latest check has ended. */
  result: ConnectionResult | null = null;
  private hasLastCheckFailed = false;
  private wifiStatus: WifiStatus | null = null;
  private hasOtoscopeAnswered = false;
  private checkController?: AbortController;
  private readonly otoscopeDependencies: OtoscopeDependencies;

  constructor(private readonly dependencies: Dependencies) {
    const { wifiNetwork, keyValueStorage } = dependencies;
    this.wifiJoin = new WifiJoinStore(dependencies);
    this.otoscopeDependencies = {
      wifiNetwork,
      startHistory: new StartRequestHistory((form) => {
        keyValueStorage.setItem(START_FORM_KEY, form).catch(logHandledError);
      }),
    };
    makeAutoObservable<
      this,
      'dependencies' | 'otoscopeDependencies' | 'checkController' | 'wifiStatus'
    >(
      this,
      {
        dependencies: false,
        otoscopeDependencies: false,
        checkController: false,
        wifiJoin: false,
        device: observableRef,
        result: observableRef,
        wifiStatus: observableRef,
      },
      { autoBind: true },
    );
  }

  /** Whether Connect must precede Live View. */
  get needsConnectionCheck(): boolean {
    return this.device === null || this.hasLastCheckFailed;
  }

  get isOnOtoscopeNetwork(): boolean {
    if (!this.wifiStatus?.isConnected || this.wifiStatus.hasInternet) {
      return false;
    }
    const { ssid } = this.wifiStatus;
    return (
      this.hasOtoscopeAnswered ||
      (ssid !== null && (isOtoscopeSsid(ssid) || ssid === this.device?.ssid))
    );
  }

  /** False while the network's name and internet status are both unknown. */
  get needsToJoin(): boolean {
    if (!this.wifiStatus || this.isOnOtoscopeNetwork) {
      return false;
    }
    const { isConnected, hasInternet, ssid } = this.wifiStatus;
    return !isConnected || hasInternet === true || ssid !== null;
  }

  async load(): Promise<void> {
    const { database, keyValueStorage } = this.dependencies;
    const [device, storedForm] = await Promise.all([
      database.devices.getLastCompatible(),
      keyValueStorage.getItem(START_FORM_KEY),
      this.wifiJoin.load(),
    ]);
    const { startHistory } = this.otoscopeDependencies;
    startHistory.workingForm =
      START_FORMS.find((form) => form === storedForm) ??
      startHistory.workingForm;
    runInAction(() => {
      this.device = device;
    });
  }

  start(): Unsubscribe {
    return this.dependencies.wifiNetwork.addStatusListener(
      this.handleNetworkChange,
    );
  }

  /**
   * Runs the check now, after each network change, and on each return from the
   * background (such as system Settings), until it is unsubscribed.
   */
  startChecking(): Unsubscribe {
    const { wifiNetwork, systemControls } = this.dependencies;
    const removeNetworkListener = wifiNetwork.addStatusListener(this.runCheck);
    const removeForegroundListener = systemControls.addForegroundListener(
      (isForeground) => (isForeground ? this.runCheck() : this.cancelCheck()),
    );
    void this.runCheck();
    return () => {
      removeNetworkListener();
      removeForegroundListener();
      this.cancelCheck();
    };
  }

  /** Replaces any check in progress. */
  async runCheck(): Promise<void> {
    this.cancelCheck();
    this.checkController = new AbortController();
    const { signal } = this.checkController;
    const result = await checkConnection(this.otoscopeDependencies, {
      signal,
      onStep: this.setStep,
    }).catch((): ConnectionResult => ({ kind: 'noResponse' }));
    if (signal.aborted) {
      return;
    }
    runInAction(() => {
      this.result = result;
      this.hasLastCheckFailed = result.kind !== 'compatible';
    });
    if ('identity' in result) {
      await this.saveDevice(result.identity, result.kind === 'compatible');
    }
  }

  /** The caller closes the source. */
  openFrameSource(): FrameSource {
    const source = new WifiFrameSource(this.otoscopeDependencies);
    source.events.once('frame', () => {
      if (source.state.identity) {
        void this.saveDevice(source.state.identity, true);
      }
    });
    return source;
  }

  async refreshWifiStatus(): Promise<void> {
    const status = await this.dependencies.wifiNetwork
      .getStatus()
      .catch(() => null);
    runInAction(() => {
      this.wifiStatus = status;
    });
  }

  /** A network joined in system Settings can only be left there. */
  async leaveOtoscopeNetwork(): Promise<void> {
    const { wifiNetwork } = this.dependencies;
    await wifiNetwork.leaveNetwork();
    await this.refreshWifiStatus();
    await when(() => !this.isOnOtoscopeNetwork, {
      timeout: LEAVE_TIMEOUT_MS,
    }).catch(() => wifiNetwork.openWifiSettings());
  }

  openAppSettings(): Promise<void> {
    return this.dependencies.permissions.openSettings();
  }

  private cancelCheck(): void {
    this.checkController?.abort();
    this.result = null;
  }

  private setStep(step: ConnectionStep): void {
    this.step = step;
  }

  private handleNetworkChange(): void {
    this.hasOtoscopeAnswered = false;
    void this.refreshWifiStatus();
  }

  private async saveDevice(
    { id, model, firmware, ssid }: OtoscopeIdentity,
    hasPicture: boolean,
  ): Promise<void> {
    // One missing picture does not revoke an earlier pass.
    const compatible = hasPicture || id === this.device?.id;
    const device = {
      id,
      model,
      firmware,
      ssid,
      lastSeen: new Date().toISOString(),
      compatible,
    };
    this.hasOtoscopeAnswered = true;
    if (hasPicture) {
      this.device = device;
      this.hasLastCheckFailed = false;
    }
    // A failed write only means that Connect appears again at the next launch.
    await this.dependencies.database.devices
      .save(device)
      .catch(logHandledError);
  }
}
