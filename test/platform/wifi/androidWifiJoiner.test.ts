import { requestMultiple } from 'react-native-permissions';
import WifiManager from 'react-native-wifi-reborn';
import { createAndroidWifiJoiner } from '../../../src/platform/wifi/androidWifiJoiner';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-wifi-reborn', () => ({
  connectToProtectedWifiSSID: jest.fn(),
  forceWifiUsageWithOptions: jest.fn(),
  isEnabled: jest.fn(async () => true),
  isRemoveWifiNetwork: jest.fn(),
  loadWifiList: async () => [{ SSID: 'Soulear-1' }, { SSID: 'Soulear-1' }],
  reScanAndLoadWifiList: async () => 'The scan was throttled',
}));

const REQUEST = { ssid: 'Soulear-1', isPrefix: false };
const joiner = createAndroidWifiJoiner();

beforeEach(() => jest.clearAllMocks());

it('lists the cached networks once each when the scan is throttled', async () => {
  expect(await joiner.scanNetworks()).toEqual({
    outcome: 'scanned',
    ssids: ['Soulear-1'],
  });
});

it("releases the library's process binding after a join", async () => {
  expect(await joiner.joinNetwork(REQUEST)).toBe('joined');
  expect(WifiManager.forceWifiUsageWithOptions).toHaveBeenCalledWith(
    false,
    expect.anything(),
  );
});

it.each([
  ['locationServicesOff', 'locationOff'],
  ['didNotFindNetwork', 'notFound'],
])('reports the error %s as %s', async (code, expected) => {
  jest
    .mocked(WifiManager.connectToProtectedWifiSSID)
    .mockRejectedValueOnce({ code });

  expect(await joiner.joinNetwork(REQUEST)).toBe(expected);
});

it('leaves a network whose join the library reported as failed', async () => {
  jest
    .mocked(WifiManager.connectToProtectedWifiSSID)
    .mockRejectedValueOnce({ code: 'android10ImmediatelyDroppedConnection' });
  await joiner.joinNetwork({ ssid: 'Soulear-2', isPrefix: false });

  await joiner.leaveNetwork();

  expect(WifiManager.isRemoveWifiNetwork).toHaveBeenCalledWith('Soulear-2');
});

it('does not ask for location while Wi-Fi is off', async () => {
  jest.mocked(WifiManager.isEnabled).mockResolvedValueOnce(false);

  expect(await joiner.joinNetwork(REQUEST)).toBe('wifiOff');
  expect(requestMultiple).not.toHaveBeenCalled();
});

it('needs the precise location', async () => {
  (requestMultiple as jest.Mock).mockResolvedValueOnce({
    'android.permission.ACCESS_COARSE_LOCATION': 'granted',
    'android.permission.ACCESS_FINE_LOCATION': 'denied',
  });

  expect(await joiner.scanNetworks()).toEqual({ outcome: 'permissionDenied' });
});
