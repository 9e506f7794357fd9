import WifiManager from 'react-native-wifi-reborn';
import { createIosWifiJoiner } from '../../../src/platform/wifi/iosWifiJoiner';

jest.mock('react-native-wifi-reborn', () => ({
  connectToSSIDPrefix: jest.fn(),
  disconnectFromSSID: jest.fn(),
}));
jest.useFakeTimers();

async function joinByPrefix(getSsid: () => Promise<string | undefined>) {
  const outcome = createIosWifiJoiner(getSsid).joinNetwork({
    ssid: 'Soulear-',
    isPrefix: true,
  });
  await jest.runAllTimersAsync();
  return outcome;
}

function failNextJoin(code: string) {
  jest.mocked(WifiManager.connectToSSIDPrefix).mockRejectedValueOnce({ code });
}

it('waits for the association after the join request resolves', async () => {
  const getSsid = jest
    .fn()
    .mockResolvedValueOnce(undefined)
    .mockResolvedValue('Soulear-1');

  expect(await joinByPrefix(getSsid)).toBe('joined');
});

it('reports a network that never associates', async () => {
  expect(await joinByPrefix(async () => undefined)).toBe('notFound');
});

it('treats a network that was already associated as joined', async () => {
  failNextJoin('unableToConnect');

  expect(await joinByPrefix(async () => 'Soulear-1')).toBe('joined');
});

it('reports a dismissed prompt', async () => {
  failNextJoin('userDenied');

  expect(await joinByPrefix(async () => undefined)).toBe('cancelled');
});

it('leaves a network that an earlier launch joined', async () => {
  await createIosWifiJoiner(async () => 'Soulear-1').leaveNetwork();

  expect(WifiManager.disconnectFromSSID).toHaveBeenCalledWith('Soulear-1');
});
