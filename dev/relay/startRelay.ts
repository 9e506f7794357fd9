import { once } from 'node:events';
import { WebSocketServer } from 'ws';
import { LOOPBACK_ADDRESS } from '../simulator/loopback';
import { createSimulatorTransport } from './createSimulatorTransport';
import { encodeBatch } from './relayMessages';
import type {
  RelayMethods,
  RelayRequest,
  RelayResponse,
} from './relayMessages';
import type { TransportSocket } from './SocketTransport';
import type { Simulator } from '../simulator/startSimulator';
import type { AddressInfo } from 'node:net';
import type { WebSocket } from 'ws';

/** Beyond this backlog, datagrams are dropped as a full receive buffer would. */
const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;
const INVALID_PAYLOAD_CLOSE_CODE = 1007;

export interface Relay {
  url: string;
  close(): Promise<void>;
}

function createMethods(simulator: Simulator, client: WebSocket): RelayMethods {
  const transport = createSimulatorTransport(simulator);
  const sockets = new Map<number, TransportSocket>();
  client.on('close', () => sockets.forEach((socket) => socket.close()));

  return {
    getEndpoint: transport.getEndpoint,
    async openSocket(socketId, localPort) {
      const socket = await transport.openUdpSocket({
        localPort,
        onDatagrams: (batch) => {
          if (client.bufferedAmount < MAX_BUFFERED_BYTES) {
            const datagrams = batch.map((datagram) => datagram.bytes);
            client.send(encodeBatch({ socketId, datagrams }));
          }
        },
      });
      if (client.readyState === client.CLOSED) {
        socket.close();
      } else {
        sockets.set(socketId, socket);
      }
      return socket.localPort;
    },
    async sendDatagram(socketId, bytes, host, port) {
      sockets.get(socketId)?.send(Uint8Array.from(bytes), host, port);
    },
    async closeSocket(socketId) {
      sockets.get(socketId)?.close();
      sockets.delete(socketId);
    },
    async probeTcp(bytes, host, port, timeoutMs) {
      const request = Uint8Array.from(bytes);
      return [
        ...(await transport.probeTcp({ request, host, port, timeoutMs })),
      ];
    },
    configureSimulator: async (changes) =>
      simulator.otoscope.configure(changes),
    pressButton: async () => simulator.otoscope.pressButton(),
  };
}

async function answerRequest(
  methods: RelayMethods,
  text: string,
): Promise<RelayResponse> {
  const { requestId, method, parameters }: RelayRequest = JSON.parse(text);
  try {
    return {
      requestId,
      result: await Reflect.apply(methods[method], methods, parameters),
    };
  } catch (error) {
    return { requestId, errorMessage: String(error) };
  }
}

/** Gives a browser real UDP sockets to `simulator` through a WebSocket. */
export async function startRelay(
  simulator: Simulator,
  port = 0,
): Promise<Relay> {
  const server = new WebSocketServer({ host: LOOPBACK_ADDRESS, port });
  server.on('connection', (client) => {
    const methods = createMethods(simulator, client);
    client.on('error', () => client.terminate());
    client.on('message', (message) =>
      answerRequest(methods, message.toString()).then(
        (response) => client.send(JSON.stringify(response)),
        () =>
          client.close(INVALID_PAYLOAD_CLOSE_CODE, 'Expected a JSON request'),
      ),
    );
  });
  await once(server, 'listening');
  return {
    url: `ws://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.clients.forEach((client) => client.terminate());
      server.close();
      await once(server, 'close');
    },
  };
}
