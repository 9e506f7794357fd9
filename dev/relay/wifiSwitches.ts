import { SIMULATED_SSID } from '../simulator/firmwares';
import type {
  WifiJoinOutcome,
  WifiScanResult,
} from '../../src/services/WifiNetwork';

export interface WifiSwitches {
  /** Only the otoscope's network carries traffic; only `home` has internet. */
  network: 'otoscope' | 'home' | 'none';
  otoscopeSsid: string;
  isSsidKnown: boolean;
  isInternetStatusKnown: boolean;
  /** Android scans for networks; iOS joins by name or prefix. */
  platform: 'android' | 'ios';
  scanOutcome: WifiScanResult['outcome'];
  /** The outcome of a request whose name matches `otoscopeSsid`. */
  joinOutcome: WifiJoinOutcome;
  localNetworkAccess: 'granted' | 'denied';
  isVpnBlocking: boolean;
}

export const DEFAULT_WIFI_SWITCHES: WifiSwitches = {
  network: 'otoscope',
  otoscopeSsid: SIMULATED_SSID,
  isSsidKnown: true,
  isInternetStatusKnown: true,
  platform: 'android',
  scanOutcome: 'scanned',
  joinOutcome: 'joined',
  localNetworkAccess: 'granted',
  isVpnBlocking: false,
};
