import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { connect } from 'node:net';
import type { Sockets, TransportSocket } from './SocketTransport';
import type {
  Datagram,
  TcpProbeOptions,
  UdpSocketOptions,
} from '../../src/services/WifiNetwork';

const RECEIVE_BUFFER_SIZE = 4 * 1024 * 1024;

async function openUdpSocket(
  localAddress: string | undefined,
  { localPort, onDatagrams }: UdpSocketOptions,
): Promise<TransportSocket> {
  const socket = createSocket({
    type: 'udp4',
    recvBufferSize: RECEIVE_BUFFER_SIZE,
  });
  const batch: Datagram[] = [];
  let pendingFlush: ReturnType<typeof setImmediate> | undefined;
  socket.on('message', (bytes, source) => {
    if (batch.push({ bytes, sourceAddress: source.address }) === 1) {
      pendingFlush = setImmediate(() => onDatagrams(batch.splice(0)));
    }
  });
  try {
    await once(socket.bind(localPort, localAddress), 'listening');
  } catch (error) {
    socket.close();
    throw error;
  }
  return {
    localPort: socket.address().port,
    // The callback discards a send error, like a lost datagram.
    send: (bytes, host, port) => socket.send(bytes, port, host, () => {}),
    close: () => {
      clearImmediate(pendingFlush);
      socket.close();
    },
  };
}

async function probeTcp({
  host,
  port,
  request,
  timeoutMs,
}: TcpProbeOptions): Promise<Uint8Array> {
  const connection = connect(port, host);
  try {
    connection.write(request);
    const [bytes] = await once(connection, 'data', {
      signal: AbortSignal.timeout(timeoutMs),
    });
    return bytes;
  } catch {
    return new Uint8Array();
  } finally {
    connection.destroy();
  }
}

/** Real sockets, bound to `localAddress` or else to every interface. */
export function createNodeSockets(localAddress?: string): Sockets {
  return {
    openUdpSocket: (options) => openUdpSocket(localAddress, options),
    probeTcp,
  };
}
