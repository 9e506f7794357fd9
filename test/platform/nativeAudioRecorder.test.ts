import { Platform } from 'react-native';
import { createNativeAudioRecorder } from '../../src/platform/nativeAudioRecorder';
import { hybridObjects } from './support/nitroModules';

jest.mock('react-native-nitro-modules', () =>
  require('./support/nitroModules'),
);

async function startRecording() {
  const addRecordBackListener = jest.fn();
  const setAudioInterruptionListener = jest.fn();
  const startRecorder = jest.fn();
  hybridObjects.set('Sound', {
    addRecordBackListener,
    removeRecordBackListener: () => {},
    startRecorder,
    stopRecorder: async () => {},
  });
  const recorder = createNativeAudioRecorder({ setAudioInterruptionListener });
  const listeners = { onProgress: jest.fn(), onInterrupted: jest.fn() };
  await recorder.start({ outputPath: '/cache/note.m4a', ...listeners });
  return {
    recorder,
    startRecorder,
    ...listeners,
    reportProgress: addRecordBackListener.mock.lastCall[0],
    interrupt: setAudioInterruptionListener.mock.lastCall[0],
  };
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', undefined],
  ['android', expect.objectContaining({ AudioChannels: 1 })],
] as const)(
  'passes only settings that %s reads intact',
  async (os, expected) => {
    jest.replaceProperty(Platform, 'OS', os);

    const { startRecorder } = await startRecording();

    expect(startRecorder).toHaveBeenCalledWith(
      '/cache/note.m4a',
      expected,
      true,
    );
  },
);

it.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
])('reports %d dB as level %d', async (currentMetering, level) => {
  const { reportProgress, onProgress } = await startRecording();

  reportProgress({ currentPosition: 100, currentMetering });

  expect(onProgress).toHaveBeenCalledWith({ durationMs: 100, level });
});

it('keeps the duration when an interrupted recorder reports position 0', async () => {
  const { recorder, reportProgress } = await startRecording();

  reportProgress({ currentPosition: 4200.4 });
  reportProgress({ currentPosition: 0 });

  expect(await recorder.stop()).toEqual({ durationMs: 4200 });
});

it('reports an interruption once', async () => {
  const { interrupt, onInterrupted } = await startRecording();

  interrupt();
  interrupt();

  expect(onInterrupted).toHaveBeenCalledTimes(1);
});
