import { throwIfCancelled } from '../utils/cancellation';
import { isOtoscopeSsid } from './otoscopeFamilies';
import { OtoscopeSession } from './OtoscopeSession';
import { recognizeFamily } from './recognizeFamily';
import { waitWithTimeout } from './waitWithTimeout';
import type { OtoscopeIdentity } from './identity';
import type { OtoscopeDependencies } from './OtoscopeSession';
import type { WifiNetwork, WifiStatus } from '../services/WifiNetwork';

export const CONNECTION_STEPS = ['reach', 'identity', 'frame'] as const;

export type ConnectionStep = (typeof CONNECTION_STEPS)[number];

export type ConnectionResult =
  | { kind: 'compatible' | 'noFrame'; identity: OtoscopeIdentity }
  /** `familyName` is `null` for a malformed reply of no known family. */
  | { kind: 'unsupportedProtocol'; familyName: string | null }
  | { kind: 'wrongNetwork'; isWifiConnected: boolean; ssid: string | null }
  | { kind: 'noResponse' | 'permissionDenied' | 'vpnBlocked' };

export interface ConnectionCheckOptions {
  /** Called as each step starts; the steps before it have passed. */
  onStep?: (step: ConnectionStep) => void;
  signal?: AbortSignal;
}

/** With the family probes' 1 s, a failed check ends after 3 s. */
const IDENTITY_TIMEOUT_MS = 2000;
const FIRST_FRAME_TIMEOUT_MS = 5000;

/** An unknown network name or internet status is no evidence. */
function classifyUnansweredCheck(
  { isConnected, ssid, hasInternet }: WifiStatus,
  isBindingBlockedByVpn: boolean,
): ConnectionResult {
  if (!isConnected || hasInternet || (ssid !== null && !isOtoscopeSsid(ssid))) {
    return { kind: 'wrongNetwork', isWifiConnected: isConnected, ssid };
  }
  return { kind: isBindingBlockedByVpn ? 'vpnBlocked' : 'noResponse' };
}

async function checkSession(
  session: OtoscopeSession,
  wifiNetwork: WifiNetwork,
  status: WifiStatus,
  { onStep, signal }: ConnectionCheckOptions,
): Promise<ConnectionResult> {
  const replies: { identity?: OtoscopeIdentity; isMalformed?: boolean } = {};
  const identityReply = new Promise<void>((resolve) => {
    session.events.once('identity', (identity) => {
      replies.identity = identity;
      resolve();
    });
  });
  const firstFrame = new Promise((resolve) => {
    session.events.once('frame', resolve);
  });
  session.events.once('malformedReply', () => {
    replies.isMalformed = true;
    if (!replies.identity) {
      onStep?.('identity');
    }
  });

  try {
    await session.open();
  } catch {
    return classifyUnansweredCheck(await wifiNetwork.getStatus(), false);
  }
  await waitWithTimeout(identityReply, IDENTITY_TIMEOUT_MS, signal);
  // The identity request keeps repeating during the probes.
  const familyName = replies.identity
    ? undefined
    : await recognizeFamily(wifiNetwork, status, signal);

  const { identity, isMalformed } = replies;
  if (identity) {
    onStep?.('identity');
    onStep?.('frame');
    const frame = await waitWithTimeout(
      firstFrame,
      FIRST_FRAME_TIMEOUT_MS,
      signal,
    );
    return { kind: frame ? 'compatible' : 'noFrame', identity };
  }
  if (familyName || isMalformed) {
    return { kind: 'unsupportedProtocol', familyName: familyName ?? null };
  }
  return classifyUnansweredCheck(status, session.isBindingBlockedByVpn);
}

/**
 * Checks whether a compatible otoscope is on the current Wi-Fi network. Rejects
 * with `CancelledError` when `options.signal` is aborted.
 */
export async function checkConnection(
  dependencies: OtoscopeDependencies,
  options: ConnectionCheckOptions = {},
): Promise<ConnectionResult> {
  const { wifiNetwork } = dependencies;
  options.onStep?.('reach');
  const status = await wifiNetwork.getStatus();
  throwIfCancelled(options.signal);
  const endpoint = status.otoscopeEndpoint;
  if (!endpoint) {
    return classifyUnansweredCheck(status, false);
  }
  const access = await wifiNetwork.requestLocalNetworkAccess(endpoint.host);
  throwIfCancelled(options.signal);
  if (access === 'denied') {
    return { kind: 'permissionDenied' };
  }
  const session = new OtoscopeSession(dependencies, endpoint);
  try {
    const result = await checkSession(session, wifiNetwork, status, options);
    throwIfCancelled(options.signal);
    return result;
  } finally {
    session.close();
  }
}
