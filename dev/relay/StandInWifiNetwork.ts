import { EventEmitter } from 'eventemitter3';
import { DEFAULT_WIFI_SWITCHES } from './wifiSwitches';
import type { SocketTransport, TransportSocket } from './SocketTransport';
import type { WifiSwitches } from './wifiSwitches';
import type {
  TcpProbeOptions,
  UdpSocket,
  UdpSocketOptions,
  WifiJoinOutcome,
  WifiJoinRequest,
  WifiNetwork,
  WifiScanResult,
  WifiStatus,
} from '../../src/services/WifiNetwork';
import type { Unsubscribe } from '../../src/types/tasks';

const HOME_SSID = 'Home Wi-Fi';

/** A phone's Wi-Fi behavior, set by switches, over any transport. */
export class StandInWifiNetwork implements WifiNetwork {
  switches: WifiSwitches;
  wifiSettingsOpenCount = 0;
  private readonly events = new EventEmitter<'network'>();
  private readonly openSockets = new Set<TransportSocket>();

  constructor(
    private readonly transport: SocketTransport,
    switches: Partial<WifiSwitches> = {},
  ) {
    this.switches = { ...DEFAULT_WIFI_SWITCHES, ...switches };
  }

  get canScan(): boolean {
    return this.switches.platform === 'android';
  }

  get openSocketCount(): number {
    return this.openSockets.size;
  }

  private get isOtoscopeReachable(): boolean {
    const { network, localNetworkAccess, isVpnBlocking } = this.switches;
    return (
      network === 'otoscope' &&
      localNetworkAccess === 'granted' &&
      !isVpnBlocking
    );
  }

  configure(changes: Partial<WifiSwitches>): void {
    const previous = this.switches;
    this.switches = { ...previous, ...changes };
    if (this.switches.network !== previous.network) {
      this.events.emit('network');
    }
  }

  async getStatus(): Promise<WifiStatus> {
    const { network, otoscopeSsid, isSsidKnown, isInternetStatusKnown } =
      this.switches;
    const isConnected = network !== 'none';
    const endpoint = isConnected ? await this.transport.getEndpoint() : null;
    const ssid = network === 'home' ? HOME_SSID : otoscopeSsid;
    return {
      isConnected,
      ssid: isConnected && isSsidKnown ? ssid : null,
      hasInternet: isInternetStatusKnown ? network === 'home' : null,
      gatewayAddress: endpoint?.host ?? null,
      otoscopeEndpoint: endpoint,
    };
  }

  addStatusListener(listener: () => void): Unsubscribe {
    this.events.on('network', listener);
    return () => this.events.off('network', listener);
  }

  async requestLocalNetworkAccess(): Promise<'granted' | 'denied'> {
    return this.switches.localNetworkAccess;
  }

  async scanNetworks(): Promise<WifiScanResult> {
    const { scanOutcome: outcome, otoscopeSsid } = this.switches;
    return outcome === 'scanned'
      ? { outcome, ssids: [HOME_SSID, otoscopeSsid] }
      : { outcome };
  }

  async joinNetwork({
    ssid,
    isPrefix,
  }: WifiJoinRequest): Promise<WifiJoinOutcome> {
    const { otoscopeSsid, joinOutcome } = this.switches;
    if (isPrefix ? !otoscopeSsid.startsWith(ssid) : otoscopeSsid !== ssid) {
      return 'notFound';
    }
    if (joinOutcome === 'joined') {
      this.configure({ network: 'otoscope' });
    }
    return joinOutcome;
  }

  async leaveNetwork(): Promise<void> {
    this.configure({ network: 'home' });
  }

  async openWifiSettings(): Promise<void> {
    this.wifiSettingsOpenCount++;
  }

  async openUdpSocket(options: UdpSocketOptions): Promise<UdpSocket> {
    if (this.switches.network === 'none') {
      throw new Error('Cannot open a UDP socket: Wi-Fi is not connected');
    }
    const socket = await this.transport.openUdpSocket({
      localPort: options.localPort,
      onDatagrams: (datagrams) => {
        if (this.isOtoscopeReachable) {
          options.onDatagrams(datagrams);
        }
      },
    });
    this.openSockets.add(socket);
    return {
      localPort: socket.localPort,
      isBindingBlockedByVpn: this.switches.isVpnBlocking,
      send: (bytes, host, port) => {
        if (this.isOtoscopeReachable && this.openSockets.has(socket)) {
          socket.send(bytes, host, port);
        }
      },
      close: () => {
        if (this.openSockets.delete(socket)) {
          socket.close();
        }
      },
    };
  }

  async probeTcp(options: TcpProbeOptions): Promise<Uint8Array> {
    return this.isOtoscopeReachable
      ? this.transport.probeTcp(options)
      : new Uint8Array();
  }
}
