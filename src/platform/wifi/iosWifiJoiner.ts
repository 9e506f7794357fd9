import WifiManager from 'react-native-wifi-reborn';
import { getErrorCode } from '../nativeErrors';
import type { WifiJoiner } from './WifiJoiner';

const ASSOCIATION_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 500;

/** `getSsid` names the current network, if this app has joined it. */
export function createIosWifiJoiner(
  getSsid: () => Promise<string | undefined>,
): WifiJoiner {
  let configuredSsid: string | undefined;

  async function isAssociated(prefix: string): Promise<boolean> {
    const ssid = await getSsid();
    return ssid?.toLowerCase().startsWith(prefix.toLowerCase()) ?? false;
  }

  /** A prefix join resolves before the association, and when there is none. */
  async function waitForAssociation(prefix: string): Promise<boolean> {
    const deadlineMs = Date.now() + ASSOCIATION_TIMEOUT_MS;
    while (!(await isAssociated(prefix))) {
      if (Date.now() >= deadlineMs) {
        return false;
      }
      await new Promise<void>((resolve) =>
        setTimeout(resolve, POLL_INTERVAL_MS),
      );
    }
    return true;
  }

  return {
    canScan: false,

    scanNetworks: () =>
      Promise.reject(new Error('scanNetworks requires canScan to be true')),

    async joinNetwork({ ssid, isPrefix }) {
      try {
        await (isPrefix
          ? WifiManager.connectToSSIDPrefix(ssid)
          : WifiManager.connectToSSID(ssid));
      } catch (error) {
        if (getErrorCode(error) === 'userDenied') {
          return 'cancelled';
        }
        // The library reports "already associated" as a failure.
        if (!(await isAssociated(ssid))) {
          return 'notFound';
        }
      }
      configuredSsid = ssid;
      return (await waitForAssociation(ssid)) ? 'joined' : 'notFound';
    },

    async leaveNetwork() {
      // A configuration outlasts the process, and may be stored by its prefix.
      for (const ssid of new Set([await getSsid(), configuredSsid])) {
        if (ssid !== undefined) {
          await WifiManager.disconnectFromSSID(ssid);
        }
      }
      configuredSsid = undefined;
    },
  };
}
