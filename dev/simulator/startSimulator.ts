import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { loadFrames } from './loadFrames';
import { LOOPBACK_ADDRESS } from './loopback';
import { SimulatedOtoscope } from './SimulatedOtoscope';
import type { SimulatorSettings } from './simulatorSettings';
import type { Socket } from 'node:dgram';
import type { AddressInfo, Server } from 'node:net';

export interface SimulatorOptions {
  /** Ports default to ephemeral ones. */
  controlPort?: number;
  videoPort?: number;
  udpProbePort?: number;
  tcpProbePort?: number;
  frames?: Uint8Array[];
  settings?: Partial<SimulatorSettings>;
}

export interface Simulator {
  otoscope: SimulatedOtoscope;
  controlPort: number;
  videoPort: number;
  /** Where another family's probes are answered. */
  udpProbePort: number;
  tcpProbePort: number;
  close(): Promise<void>;
}

async function bindUdpSocket(
  socket: Socket,
  port: number | undefined,
  handleRequest: (bytes: Uint8Array) => Uint8Array | undefined,
): Promise<number> {
  socket.on('message', (bytes, source) => {
    const reply = handleRequest(bytes);
    if (reply) {
      socket.send(reply, source.port, LOOPBACK_ADDRESS);
    }
  });
  await once(socket.bind(port ?? 0, LOOPBACK_ADDRESS), 'listening');
  return socket.address().port;
}

function createProbeServer(otoscope: SimulatedOtoscope): Server {
  return createServer((connection) => {
    const answerRequest = (bytes: Uint8Array): void => {
      const reply = otoscope.handleProbe(bytes);
      if (reply && connection.writable) {
        connection.end(reply);
      }
    };
    connection.on('error', () => connection.destroy());
    connection.on('data', answerRequest);
    // One family sends without being asked.
    answerRequest(new Uint8Array());
  });
}

/** Serves a simulated otoscope on real loopback sockets. */
export async function startSimulator(
  options: SimulatorOptions = {},
): Promise<Simulator> {
  const otoscope = new SimulatedOtoscope({
    frames: options.frames ?? loadFrames(),
    settings: options.settings,
    // Video and status leave from an ephemeral port, as on a real device.
    sendDatagrams: (datagrams, port) =>
      datagrams.forEach((bytes) => sender.send(bytes, port, LOOPBACK_ADDRESS)),
  });
  const sockets = Array.from({ length: 4 }, () => createSocket('udp4'));
  const [sender, control, video, probe] = sockets;
  const probeServer = createProbeServer(otoscope);

  async function close(): Promise<void> {
    otoscope.configure({ isPoweredOn: false });
    await Promise.all(
      [...sockets, probeServer].map((socket) => once(socket.close(), 'close')),
    );
  }

  try {
    await bindUdpSocket(sender, 0, () => undefined);
    await once(
      probeServer.listen(options.tcpProbePort ?? 0, LOOPBACK_ADDRESS),
      'listening',
    );
    return {
      otoscope,
      controlPort: await bindUdpSocket(control, options.controlPort, (bytes) =>
        otoscope.handleControlRequest(bytes),
      ),
      videoPort: await bindUdpSocket(video, options.videoPort, (bytes) =>
        otoscope.handleVideoRequest(bytes),
      ),
      udpProbePort: await bindUdpSocket(probe, options.udpProbePort, (bytes) =>
        otoscope.handleProbe(bytes),
      ),
      tcpProbePort: (probeServer.address() as AddressInfo).port,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
