import type { Unsubscribe } from '../types/tasks';

/** Where the otoscope is reached on the current network. */
export interface OtoscopeEndpoint {
  host: string;
  controlPort: number;
  videoPort: number;
  /** Local port on which the device's status messages arrive. */
  statusPort: number;
}

export interface WifiStatus {
  isConnected: boolean;
  /** `null` when the system does not disclose the network name. */
  ssid: string | null;
  /** `null` when unknown. */
  hasInternet: boolean | null;
  gatewayAddress: string | null;
  /** `null` when not connected. */
  otoscopeEndpoint: OtoscopeEndpoint | null;
}

export interface Datagram {
  /** May be a view into a buffer shared with the rest of its batch. */
  bytes: Uint8Array;
  sourceAddress: string;
}

export interface UdpSocketOptions {
  /** 0 selects an ephemeral port. */
  localPort: number;
  /** Receives the datagrams of one read. The receiver may retain them. */
  onDatagrams: (datagrams: Datagram[]) => void;
}

/** An unconnected socket. Send failures are ignored, like lost datagrams. */
export interface UdpSocket {
  readonly localPort: number;
  /** True when a VPN refused the binding to Wi-Fi and the socket is unbound. */
  readonly isBindingBlockedByVpn: boolean;
  send(bytes: Uint8Array, host: string, port: number): void;
  close(): void;
}

export interface TcpProbeOptions {
  host: string;
  port: number;
  /** Sent after connecting; may be empty. */
  request: Uint8Array;
  timeoutMs: number;
}

export type WifiScanResult =
  | { outcome: 'scanned'; ssids: string[] }
  | { outcome: 'permissionDenied' | 'locationOff' | 'wifiOff' };

export interface WifiJoinRequest {
  ssid: string;
  /** Joins any network whose name starts with `ssid`. Needs `!canScan`. */
  isPrefix: boolean;
}

export type WifiJoinOutcome =
  | 'joined'
  | 'cancelled'
  | 'notFound'
  | 'permissionDenied'
  | 'locationOff'
  | 'wifiOff';

/** The phone's Wi-Fi interface. Each socket is bound to it individually. */
export interface WifiNetwork {
  /** Android lists networks; iOS joins by name or prefix instead. */
  readonly canScan: boolean;
  getStatus(): Promise<WifiStatus>;
  /** Calls `listener` when the phone joins or leaves a network. */
  addStatusListener(listener: () => void): Unsubscribe;
  /** Resolves once any system prompt for local network access is answered. */
  requestLocalNetworkAccess(host: string): Promise<'granted' | 'denied'>;
  scanNetworks(): Promise<WifiScanResult>;
  joinNetwork(request: WifiJoinRequest): Promise<WifiJoinOutcome>;
  /** Leaves the network that `joinNetwork` joined. */
  leaveNetwork(): Promise<void>;
  openWifiSettings(): Promise<void>;
  /** Rejects when `localPort` cannot be bound or Wi-Fi is not connected. */
  openUdpSocket(options: UdpSocketOptions): Promise<UdpSocket>;
  /** Returns the first bytes received; empty on a timeout or refusal. */
  probeTcp(options: TcpProbeOptions): Promise<Uint8Array>;
}
