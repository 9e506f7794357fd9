import { render, screen, userEvent } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { hybridObjects } from './support/nitroModules';
import { createSqlitePlugin } from './support/sqlitePlugin';

jest.mock('react-native-nitro-modules', () =>
  require('./support/nitroModules'),
);
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  exists: async () => false,
  mkdir: async () => {},
  readDir: async () => [],
  unlink: async () => {},
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-camera-roll/camera-roll', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => {}) }));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: () => {} }));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({}));

NativeModules.SQLite = createSqlitePlugin();
for (const name of ['BinaryFileSystem', 'CloudSecret', 'MovieCodec', 'Sound']) {
  hybridObjects.set(name, {});
}
hybridObjects.set('NativeApplication', {
  serverUrl: '',
  consumePendingUrl: () => undefined,
  setAudioInterruptionListener: () => {},
  setPendingUrlListener: () => {},
});
hybridObjects.set('SubscriptionStore', {
  getSubscriptions: async () => [],
  setPurchaseListener: () => {},
});
hybridObjects.set('WifiInterface', {
  getConnection: async () => undefined,
  setConnectionListener: () => {},
});
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

// Loaded last, because it creates the adapters at once.
require('../../index');

it('starts from index.js and stores the first profile', async () => {
  const [name, getComponent] = registerComponent.mock.lastCall!;
  const NativeApp = getComponent();
  render(<NativeApp />);
  await userEvent.press(
    await screen.findByRole(
      'button',
      { name: /understand/ },
      { timeout: 10_000 },
    ),
  );
  await userEvent.type(await screen.findByLabelText('Name'), 'Mia', {
    submitEditing: true,
  });

  expect(name).toBe('Otolog');
  expect(await screen.findByText(/No checks yet/)).toBeVisible();
  expect(BootSplash.hide).toHaveBeenCalled();
});
