import { AppState } from 'react-native';
import { createNativeSystemControls } from '../../src/platform/nativeSystemControls';

jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));

const LIVE_URL = 'otolog://live';

function createControls() {
  const pendingUrls: string[] = [];
  const setPendingUrlListener = jest.fn();
  const controls = createNativeSystemControls({
    consumePendingUrl: () => pendingUrls.pop(),
    setKeepAwake: () => {},
    setPendingUrlListener,
  });
  function publishUrl() {
    pendingUrls.push(LIVE_URL);
    setPendingUrlListener.mock.lastCall[0]();
  }
  return { controls, publishUrl };
}

it('returns the URL of a cold start once', async () => {
  const { controls, publishUrl } = createControls();

  publishUrl();

  expect(await controls.consumeLaunchUrl()).toBe(LIVE_URL);
  expect(await controls.consumeLaunchUrl()).toBeNull();
});

it('delivers a URL to the listener of a running app', () => {
  const { controls, publishUrl } = createControls();
  const listener = jest.fn();
  controls.addUrlListener(listener);

  publishUrl();

  expect(listener.mock.calls).toEqual([[LIVE_URL]]);
});

it('delivers a URL that arrived between the launch and the subscription', async () => {
  const { controls, publishUrl } = createControls();
  const listener = jest.fn();
  await controls.consumeLaunchUrl();
  publishUrl();

  controls.addUrlListener(listener);

  expect(listener.mock.calls).toEqual([[LIVE_URL]]);
});

it('reports the background and the return, but not a system prompt', () => {
  const listener = jest.fn();
  createControls().controls.addForegroundListener(listener);
  const [, changeState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  for (const state of [
    'inactive',
    'active',
    'inactive',
    'background',
    'active',
  ] as const) {
    changeState(state);
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
