import { StandInWifiNetwork } from '../../dev/relay/StandInWifiNetwork';
import { loadFrames } from '../../dev/simulator/loadFrames';
import { LOOPBACK_ADDRESS, STANDARD_PORTS } from '../../dev/simulator/loopback';
import { SimulatedOtoscope } from '../../dev/simulator/SimulatedOtoscope';
import type { SocketTransport } from '../../dev/relay/SocketTransport';
import type { WifiSwitches } from '../../dev/relay/wifiSwitches';
import type { SimulatorSettings } from '../../dev/simulator/simulatorSettings';
import type { UdpSocketOptions } from '../../src/services/WifiNetwork';

export interface FakeOtoscopeOptions {
  frames?: Uint8Array[];
  settings?: Partial<SimulatorSettings>;
  switches?: Partial<WifiSwitches>;
  /** Delay of each reply. */
  roundTripMs?: number;
}

/**
 * An in-memory otoscope that replays JPEG files to a `WifiNetwork`, and can
 * drop packets or stall. It opens no socket and works with fake timers.
 */
export function createFakeOtoscope(options: FakeOtoscopeOptions = {}) {
  const {
    frames = loadFrames(),
    settings,
    switches,
    roundTripMs = 0,
  } = options;
  const receivers = new Map<number, UdpSocketOptions['onDatagrams']>();
  const sentDatagrams: { bytes: Uint8Array; port: number; sentAtMs: number }[] =
    [];
  let nextEphemeralPort = 40000;

  function deliverDatagrams(
    datagrams: Uint8Array[],
    port: number,
    sourceAddress = LOOPBACK_ADDRESS,
  ) {
    receivers.get(port)?.(datagrams.map((bytes) => ({ bytes, sourceAddress })));
  }

  const otoscope = new SimulatedOtoscope({
    frames,
    settings,
    sendDatagrams: deliverDatagrams,
  });
  otoscope.statusPort = STANDARD_PORTS.statusPort;

  function answerRequest(bytes: Uint8Array, port: number) {
    if (port === STANDARD_PORTS.controlPort) {
      return otoscope.handleControlRequest(bytes);
    }
    if (port === STANDARD_PORTS.videoPort) {
      return otoscope.handleVideoRequest(bytes);
    }
    return port === otoscope.getProbePort('udp')
      ? otoscope.handleProbe(bytes)
      : undefined;
  }

  const transport: SocketTransport = {
    getEndpoint: async () => ({ host: LOOPBACK_ADDRESS, ...STANDARD_PORTS }),
    async openUdpSocket(socketOptions) {
      const localPort = socketOptions.localPort || nextEphemeralPort++;
      if (receivers.has(localPort)) {
        throw new Error(`localPort ${localPort} is already bound`);
      }
      receivers.set(localPort, socketOptions.onDatagrams);
      return {
        localPort,
        send(bytes, _host, port) {
          sentDatagrams.push({ bytes, port, sentAtMs: Date.now() });
          setTimeout(() => {
            const reply =
              receivers.has(localPort) && answerRequest(bytes, port);
            if (reply) {
              deliverDatagrams([reply], localPort);
            }
          }, roundTripMs);
        },
        close() {
          receivers.delete(localPort);
          // Leaves no timer running once the client has gone.
          if (receivers.size === 0) {
            otoscope.reset();
          }
        },
      };
    },
    async probeTcp({ port, request }) {
      const isListening = port === otoscope.getProbePort('tcp');
      return (isListening && otoscope.handleProbe(request)) || new Uint8Array();
    },
  };

  return {
    wifiNetwork: new StandInWifiNetwork(transport, switches),
    otoscope,
    frames,
    sentDatagrams,
    deliverDatagrams,
    listOpenPorts: () => [...receivers.keys()],
  };
}
