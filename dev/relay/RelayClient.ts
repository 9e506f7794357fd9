import { LOOPBACK_ADDRESS } from '../simulator/loopback';
import { decodeBatch } from './relayMessages';
import type {
  RelayMethods,
  RelayRequest,
  RelayResponse,
} from './relayMessages';
import type { SocketTransport, TransportSocket } from './SocketTransport';
import type {
  OtoscopeEndpoint,
  TcpProbeOptions,
  UdpSocketOptions,
} from '../../src/services/WifiNetwork';
import type { SimulatorSettings } from '../simulator/simulatorSettings';

type MethodResult<Method extends keyof RelayMethods> = Awaited<
  ReturnType<RelayMethods[Method]>
>;

/** The browser's side of the relay. It connects on first use and after a loss. */
export class RelayClient implements SocketTransport {
  private readonly responseHandlers = new Map<
    number,
    (response: RelayResponse) => void
  >();
  private readonly receivers = new Map<
    number,
    UdpSocketOptions['onDatagrams']
  >();
  private connection?: Promise<WebSocket>;
  private nextId = 0;

  constructor(private readonly url: string) {}

  getEndpoint(): Promise<OtoscopeEndpoint> {
    return this.callMethod('getEndpoint');
  }

  /** Applies `changes` and returns all settings. */
  configureSimulator(
    changes: Partial<SimulatorSettings>,
  ): Promise<SimulatorSettings> {
    return this.callMethod('configureSimulator', changes);
  }

  pressButton(): Promise<void> {
    return this.callMethod('pressButton');
  }

  async openUdpSocket(options: UdpSocketOptions): Promise<TransportSocket> {
    const socketId = this.nextId++;
    const localPort = await this.callMethod(
      'openSocket',
      socketId,
      options.localPort,
    );
    this.receivers.set(socketId, options.onDatagrams);
    return {
      localPort,
      send: (bytes, host, port) => {
        this.callMethod('sendDatagram', socketId, [...bytes], host, port).catch(
          console.warn,
        );
      },
      close: () => {
        this.receivers.delete(socketId);
        this.callMethod('closeSocket', socketId).catch(console.warn);
      },
    };
  }

  async probeTcp({
    request,
    host,
    port,
    timeoutMs,
  }: TcpProbeOptions): Promise<Uint8Array> {
    return Uint8Array.from(
      await this.callMethod('probeTcp', [...request], host, port, timeoutMs),
    );
  }

  private async callMethod<Method extends keyof RelayMethods>(
    method: Method,
    ...parameters: Parameters<RelayMethods[Method]>
  ): Promise<MethodResult<Method>> {
    const webSocket = await (this.connection ??= this.connect());
    const request: RelayRequest = {
      requestId: this.nextId++,
      method,
      parameters,
    };
    const { result, errorMessage } = await new Promise<RelayResponse>(
      (resolve) => {
        this.responseHandlers.set(request.requestId, resolve);
        webSocket.send(JSON.stringify(request));
      },
    );
    this.responseHandlers.delete(request.requestId);
    if (errorMessage !== undefined) {
      throw new Error(`Relay method ${method} failed: ${errorMessage}`);
    }
    return result as MethodResult<Method>;
  }

  private connect(): Promise<WebSocket> {
    return new Promise((resolve, reject) => {
      const webSocket = new WebSocket(this.url);
      webSocket.binaryType = 'arraybuffer';
      webSocket.onopen = () => resolve(webSocket);
      webSocket.onmessage = (event) => this.handleMessage(event.data);
      webSocket.onclose = () => {
        const errorMessage = `The connection to ${this.url} closed`;
        this.connection = undefined;
        this.responseHandlers.forEach((handleResponse, requestId) =>
          handleResponse({ requestId, errorMessage }),
        );
        reject(new Error(errorMessage));
      };
    });
  }

  private handleMessage(message: string | ArrayBuffer): void {
    if (typeof message === 'string') {
      const response: RelayResponse = JSON.parse(message);
      this.responseHandlers.get(response.requestId)?.(response);
      return;
    }
    const { socketId, datagrams } = decodeBatch(message);
    this.receivers.get(socketId)?.(
      datagrams.map((bytes) => ({ bytes, sourceAddress: LOOPBACK_ADDRESS })),
    );
  }
}
