import { createNativeWifiNetwork } from '../../src/platform/nativeWifiNetwork';
import { hybridObjects } from './support/nitroModules';

jest.mock('react-native-nitro-modules', () =>
  require('./support/nitroModules'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

function createNetwork(wifiInterface: object) {
  hybridObjects.set('WifiInterface', {
    setConnectionListener: () => {},
    ...wifiInterface,
  });
  return createNativeWifiNetwork();
}

async function openSocket() {
  const openUdpSocket = jest.fn().mockResolvedValue({ close: () => {} });
  const onDatagrams = jest.fn();
  const network = createNetwork({ openUdpSocket });
  const socket = await network.openUdpSocket({ localPort: 0, onDatagrams });
  return { socket, onDatagrams, deliverBatch: openUdpSocket.mock.lastCall[1] };
}

it('has no otoscope endpoint without Wi-Fi', async () => {
  const network = createNetwork({ getConnection: async () => undefined });

  expect(await network.getStatus()).toMatchObject({
    isConnected: false,
    otoscopeEndpoint: null,
  });
});

it.each([
  ['127.0.0.1', '127.0.0.1'],
  [undefined, '192.168.1.1'],
])(
  'with gateway %s expects the otoscope at %s',
  async (gatewayAddress, host) => {
    const network = createNetwork({
      getConnection: async () => ({ gatewayAddress }),
    });

    expect((await network.getStatus()).otoscopeEndpoint?.host).toBe(host);
  },
);

it('splits a batch into its datagrams', async () => {
  const { onDatagrams, deliverBatch } = await openSocket();

  deliverBatch(new Uint8Array([1, 2, 3]).buffer, [1, 2], ['first', 'second']);

  expect(onDatagrams).toHaveBeenCalledWith([
    { bytes: new Uint8Array([1]), sourceAddress: 'first' },
    { bytes: new Uint8Array([2, 3]), sourceAddress: 'second' },
  ]);
});

it('drops a batch that arrives after close', async () => {
  const { socket, onDatagrams, deliverBatch } = await openSocket();

  socket.close();
  deliverBatch(new ArrayBuffer(1), [1], ['first']);

  expect(onDatagrams).not.toHaveBeenCalled();
});
