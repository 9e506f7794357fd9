import { createSimulatorTransport } from '../../dev/relay/createSimulatorTransport';
import { decodeBatch, encodeBatch } from '../../dev/relay/relayMessages';
import { startTestSimulator } from '../otoscope/startTestSimulator';

const request = Uint8Array.of(1);

async function createTransportOnMockSockets() {
  const send = jest.fn();
  const probeTcp = jest.fn();
  const simulator = await startTestSimulator({ family: 'earFairy' });
  const transport = createSimulatorTransport(simulator, {
    openUdpSocket: async () => ({ localPort: 1, send, close() {} }),
    probeTcp,
  });
  const socket = await transport.openUdpSocket({
    localPort: 0,
    onDatagrams() {},
  });
  return { simulator, transport, socket, send, probeTcp };
}

it('refuses any destination but 127.0.0.1', async () => {
  const { simulator, transport, socket, send, probeTcp } =
    await createTransportOnMockSockets();
  const host = 'another-host';

  expect(() => socket.send(request, host, simulator.controlPort)).toThrow(
    'host must be 127.0.0.1',
  );
  await expect(
    transport.probeTcp({ host, port: 7070, request, timeoutMs: 1 }),
  ).rejects.toThrow('host must be 127.0.0.1');
  expect(send).not.toHaveBeenCalled();
  expect(probeTcp).not.toHaveBeenCalled();
});

it("drops datagrams for a port that is not the simulator's", async () => {
  const { socket, send } = await createTransportOnMockSockets();

  socket.send(request, '127.0.0.1', 1);

  expect(send).not.toHaveBeenCalled();
});

it('keeps datagram boundaries in a relayed batch', () => {
  const batch = {
    socketId: 7,
    datagrams: [Uint8Array.of(1, 2), new Uint8Array(), Uint8Array.of(3)],
  };

  expect(decodeBatch(encodeBatch(batch).buffer)).toEqual(batch);
});
