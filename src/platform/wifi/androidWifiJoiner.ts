import { PERMISSIONS, requestMultiple } from 'react-native-permissions';
import WifiManager from 'react-native-wifi-reborn';
import { getErrorCode } from '../nativeErrors';
import type { WifiJoiner } from './WifiJoiner';
import type { WifiEntry } from 'react-native-wifi-reborn';

/** Includes the time that the user spends in the system's dialog. */
const JOIN_TIMEOUT_SECONDS = 60;

async function findObstacle(): Promise<'wifiOff' | 'permissionDenied' | null> {
  if (!(await WifiManager.isEnabled())) {
    return 'wifiOff';
  }
  // Android 12 ignores a request for the precise location alone.
  const statuses = await requestMultiple([
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
  ]);
  return statuses[PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION] === 'granted'
    ? null
    : 'permissionDenied';
}

async function loadNetworks(): Promise<WifiEntry[]> {
  // A throttled scan resolves to a message instead of a list.
  const networks = await WifiManager.reScanAndLoadWifiList();
  return Array.isArray(networks) ? networks : WifiManager.loadWifiList();
}

function isLocationOff(error: unknown): boolean {
  return getErrorCode(error) === 'locationServicesOff';
}

export function createAndroidWifiJoiner(): WifiJoiner {
  let requestedSsid: string | undefined;
  return {
    canScan: true,

    async scanNetworks() {
      const obstacle = await findObstacle();
      if (obstacle) {
        return { outcome: obstacle };
      }
      try {
        const ssids = (await loadNetworks()).map((network) => network.SSID);
        return { outcome: 'scanned', ssids: [...new Set(ssids)] };
      } catch (error) {
        if (isLocationOff(error)) {
          return { outcome: 'locationOff' };
        }
        throw error;
      }
    },

    async joinNetwork({ ssid }) {
      const obstacle = await findObstacle();
      if (obstacle) {
        return obstacle;
      }
      // The request can stay registered after a rejection.
      requestedSsid = ssid;
      try {
        await WifiManager.connectToProtectedWifiSSID({
          ssid,
          password: null,
          timeout: JOIN_TIMEOUT_SECONDS,
        });
        return 'joined';
      } catch (error) {
        // Android reports a dismissed dialog like a missing network.
        return isLocationOff(error) ? 'locationOff' : 'notFound';
      } finally {
        // The library binds the process, which sends all HTTP to the otoscope.
        await WifiManager.forceWifiUsageWithOptions(false, {
          noInternet: true,
        });
      }
    },

    async leaveNetwork() {
      if (requestedSsid === undefined) {
        return;
      }
      await WifiManager.isRemoveWifiNetwork(requestedSsid);
      requestedSsid = undefined;
    },
  };
}
