import type {
  OtoscopeEndpoint,
  UdpSocket,
  UdpSocketOptions,
  WifiNetwork,
} from '../../src/services/WifiNetwork';

export type TransportSocket = Omit<UdpSocket, 'isBindingBlockedByVpn'>;

export interface Sockets extends Pick<WifiNetwork, 'probeTcp'> {
  openUdpSocket(options: UdpSocketOptions): Promise<TransportSocket>;
}

/** Carries a stand-in network's traffic to an otoscope. */
export interface SocketTransport extends Sockets {
  getEndpoint(): Promise<OtoscopeEndpoint>;
}
