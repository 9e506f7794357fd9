import { LOOPBACK_ADDRESS, STANDARD_PORTS } from '../simulator/loopback';
import { createNodeSockets } from './createNodeSockets';
import type { Sockets, SocketTransport } from './SocketTransport';
import type { Simulator } from '../simulator/startSimulator';

function assertLoopback(host: string): void {
  if (host !== LOOPBACK_ADDRESS) {
    throw new Error(`host must be ${LOOPBACK_ADDRESS}, got ${host}`);
  }
}

/**
 * Sockets that reach `simulator` and nothing else. Well-known ports are mapped
 * to ephemeral ones, so that any number of simulators can run at once.
 */
export function createSimulatorTransport(
  simulator: Simulator,
  sockets: Sockets = createNodeSockets(LOOPBACK_ADDRESS),
): SocketTransport {
  const { otoscope, controlPort, videoPort } = simulator;
  const { statusPort } = STANDARD_PORTS;

  return {
    getEndpoint: async () => ({
      host: LOOPBACK_ADDRESS,
      controlPort,
      videoPort,
      statusPort,
    }),

    async openUdpSocket({ localPort, onDatagrams }) {
      const socket = await sockets.openUdpSocket({ localPort: 0, onDatagrams });
      if (localPort === statusPort) {
        otoscope.statusPort = socket.localPort;
      }
      return {
        localPort: socket.localPort,
        send(bytes, host, port) {
          assertLoopback(host);
          if (port === controlPort || port === videoPort) {
            socket.send(bytes, host, port);
          } else if (port === otoscope.getProbePort('udp')) {
            socket.send(bytes, host, simulator.udpProbePort);
          }
        },
        close() {
          if (otoscope.statusPort === socket.localPort) {
            otoscope.statusPort = undefined;
          }
          socket.close();
        },
      };
    },

    async probeTcp(options) {
      assertLoopback(options.host);
      return options.port === otoscope.getProbePort('tcp')
        ? sockets.probeTcp({ ...options, port: simulator.tcpProbePort })
        : new Uint8Array();
    },
  };
}
