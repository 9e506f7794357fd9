import {
  findUnsupportedFamily,
  UNSUPPORTED_FAMILIES,
} from './otoscopeFamilies';
import { waitWithTimeout } from './waitWithTimeout';
import type { FamilyProbe } from './otoscopeFamilies';
import type { WifiNetwork, WifiStatus } from '../services/WifiNetwork';

const PROBE_TIMEOUT_MS = 1000;
const UDP_ATTEMPT_COUNT = 4;

async function runUdpProbe(
  wifiNetwork: WifiNetwork,
  host: string,
  probe: FamilyProbe,
  signal?: AbortSignal,
): Promise<boolean> {
  let handleMatch = (): void => {};
  const match = new Promise<true>((resolve) => {
    handleMatch = () => resolve(true);
  });
  const socket = await wifiNetwork.openUdpSocket({
    localPort: 0,
    onDatagrams: (datagrams) => {
      const hasMatch = datagrams.some(
        ({ bytes, sourceAddress }) =>
          sourceAddress === host && probe.isExpectedReply(bytes),
      );
      if (hasMatch) {
        handleMatch();
      }
    },
  });
  try {
    const intervalMs = PROBE_TIMEOUT_MS / UDP_ATTEMPT_COUNT;
    for (let attempt = 0; attempt < UDP_ATTEMPT_COUNT; attempt++) {
      socket.send(probe.request, host, probe.port);
      if (await waitWithTimeout(match, intervalMs, signal)) {
        return true;
      }
    }
    return false;
  } finally {
    socket.close();
  }
}

async function runTcpProbe(
  wifiNetwork: WifiNetwork,
  host: string,
  { port, request, isExpectedReply }: FamilyProbe,
  signal?: AbortSignal,
): Promise<boolean> {
  const timeoutMs = PROBE_TIMEOUT_MS;
  const reply = await waitWithTimeout(
    wifiNetwork.probeTcp({ host, port, request, timeoutMs }),
    timeoutMs,
    signal,
  );
  return reply !== undefined && isExpectedReply(reply);
}

/**
 * Returns the name of the unsupported family on this network, judged by the
 * network name and then by probing the gateway. A network with internet access
 * is never an otoscope's and is never probed.
 */
export async function recognizeFamily(
  wifiNetwork: WifiNetwork,
  { ssid, hasInternet, gatewayAddress }: WifiStatus,
  signal?: AbortSignal,
): Promise<string | undefined> {
  if (hasInternet) {
    return undefined;
  }
  const namedFamily = ssid === null ? undefined : findUnsupportedFamily(ssid);
  if (namedFamily || gatewayAddress === null) {
    return namedFamily?.name;
  }
  const matches = await Promise.all(
    UNSUPPORTED_FAMILIES.map(({ probe }) => {
      const runProbe = probe.transport === 'udp' ? runUdpProbe : runTcpProbe;
      // A probe that cannot be sent, or is cancelled, is no evidence.
      return runProbe(wifiNetwork, gatewayAddress, probe, signal).catch(
        () => false,
      );
    }),
  );
  return UNSUPPORTED_FAMILIES.find((_, index) => matches[index])?.name;
}
