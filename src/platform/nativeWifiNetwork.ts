import { Linking, Platform } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';
import { convertToArrayBuffer } from './conversions';
import { shareNativeListener } from './nativeEvents';
import { createAndroidWifiJoiner } from './wifi/androidWifiJoiner';
import { createIosWifiJoiner } from './wifi/iosWifiJoiner';
import type {
  WifiConnection,
  WifiInterface,
} from '../../modules/otolog-native/src/WifiInterface.nitro';
import type {
  Datagram,
  WifiNetwork,
  WifiStatus,
} from '../services/WifiNetwork';

/** The otoscope is its network's router, but some do not advertise one. */
const USUAL_OTOSCOPE_ADDRESS = '192.168.1.1';
const OTOSCOPE_PORTS = {
  controlPort: 10005,
  videoPort: 10006,
  statusPort: 10007,
};

function convertConnection(connection: WifiConnection | undefined): WifiStatus {
  return {
    isConnected: connection !== undefined,
    ssid: connection?.ssid ?? null,
    hasInternet: connection?.hasInternet ?? null,
    gatewayAddress: connection?.gatewayAddress ?? null,
    otoscopeEndpoint: connection
      ? {
          host: connection.gatewayAddress ?? USUAL_OTOSCOPE_ADDRESS,
          ...OTOSCOPE_PORTS,
        }
      : null,
  };
}

function splitBatch(
  buffer: ArrayBuffer,
  byteLengths: number[],
  sourceAddresses: string[],
): Datagram[] {
  let offset = 0;
  return byteLengths.map((byteLength, index) => {
    const bytes = new Uint8Array(buffer, offset, byteLength);
    offset += byteLength;
    return { bytes, sourceAddress: sourceAddresses[index] };
  });
}

export function createNativeWifiNetwork(): WifiNetwork {
  const wifi = NitroModules.createHybridObject<WifiInterface>('WifiInterface');
  return {
    ...(Platform.OS === 'ios'
      ? createIosWifiJoiner(async () => (await wifi.getConnection())?.ssid)
      : createAndroidWifiJoiner()),

    getStatus: async () => convertConnection(await wifi.getConnection()),

    addStatusListener: shareNativeListener((listener) =>
      wifi.setConnectionListener(listener),
    ),

    requestLocalNetworkAccess: async (host) =>
      (await wifi.requestLocalNetworkAccess(host)) ? 'granted' : 'denied',

    // iOS has no public link to its Wi-Fi page.
    openWifiSettings: () =>
      Platform.OS === 'ios'
        ? Linking.openSettings()
        : Linking.sendIntent('android.settings.WIFI_SETTINGS'),

    async openUdpSocket({ localPort, onDatagrams }) {
      let isOpen = true;
      const socket = await wifi.openUdpSocket(localPort, (...batch) => {
        if (isOpen) {
          onDatagrams(splitBatch(...batch));
        }
      });
      return {
        localPort: socket.localPort,
        isBindingBlockedByVpn: socket.isBindingBlockedByVpn,
        send: (bytes, host, port) =>
          socket.send(convertToArrayBuffer(bytes), host, port),
        close() {
          isOpen = false;
          socket.close();
        },
      };
    },

    async probeTcp({ host, port, request, timeoutMs }) {
      const requestBuffer = convertToArrayBuffer(request);
      return new Uint8Array(
        await wifi.probeTcp(host, port, requestBuffer, timeoutMs),
      );
    },
  };
}
