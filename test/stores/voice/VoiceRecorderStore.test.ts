import { when } from 'mobx';
import { FeatureLockedError } from '../../../src/stores/subscription/tiers';
import { VoiceRecorderStore } from '../../../src/stores/voice/VoiceRecorderStore';
import { silenceWarnings } from '../../support/silenceWarnings';
import { setUpVoice } from './setUpVoice';

async function setUpRecorder() {
  const context = await setUpVoice();
  const { stores, checkId } = context;
  const owner = { checkId };
  const record = () => stores.voiceRecorderStore.record(owner);
  const startNote = (durationMs: number) =>
    context.startRecording(record, durationMs);
  async function recordNote(durationMs: number) {
    const { completion } = await startNote(durationMs);
    stores.microphoneStore.stop();
    await completion;
  }
  async function listDurations() {
    const notes = await stores.database.voiceNotes.listByOwner(owner);
    return notes.map((note) => note.durationMs);
  }
  return {
    ...context,
    ...stores,
    owner,
    record,
    startNote,
    recordNote,
    listDurations,
  };
}

type Context = Awaited<ReturnType<typeof setUpRecorder>>;

it('saves a stopped recording under its owner', async () => {
  const { recordNote, listDurations, snackbarStore } = await setUpRecorder();
  await recordNote(4000);
  expect(await listDurations()).toEqual([4000]);
  expect(snackbarStore.message?.text).toBe('Voice note saved');
});

it('reports the duration and the input levels while recording', async () => {
  const { startNote, audioRecorder, microphoneStore } = await setUpRecorder();
  await startNote(100);
  audioRecorder.advanceTo(200, 0.9);
  expect(microphoneStore.durationMs).toBe(200);
  expect(microphoneStore.levels).toEqual([0.5, 0.9]);
});

it('keeps the screen awake only while recording', async () => {
  const { startNote, microphoneStore, systemControls } = await setUpRecorder();
  const { completion } = await startNote(1000);
  expect(systemControls.isKeepAwakeEnabled).toBe(true);
  microphoneStore.stop();
  await completion;
  expect(systemControls.isKeepAwakeEnabled).toBe(false);
});

it.each([
  [
    'the 5-minute limit',
    (context: Context) => context.audioRecorder.advanceTo(300_040),
    300_000,
    '5-minute limit',
  ],
  [
    'an interruption',
    (context: Context) => context.audioRecorder.interrupt(),
    299_999,
    'interrupted',
  ],
  [
    'backgrounding',
    (context: Context) => context.configure({ isForeground: false }),
    299_999,
    'left Otolog',
  ],
])('saves and explains after %s', async (_, end, durationMs, explanation) => {
  const context = await setUpRecorder();
  const { completion } = await context.startNote(299_999);
  end(context);
  await completion;
  expect(await context.listDurations()).toEqual([durationMs]);
  expect(context.snackbarStore.message?.text).toContain(explanation);
});

it('ignores a second start during a recording', async () => {
  const context = await setUpRecorder();
  const { completion } = await context.startNote(2000);
  await context.record();
  context.microphoneStore.stop();
  await completion;
  expect(await context.listDurations()).toEqual([2000]);
});

it('does not start when it is stopped during the permission prompt', async () => {
  const { record, microphoneStore, audioRecorder } = await setUpRecorder();
  const start = jest.spyOn(audioRecorder, 'start');
  const completion = record();
  microphoneStore.stop();
  await completion;
  expect(start).not.toHaveBeenCalled();
});

it('keeps no note and no file after a double tap', async () => {
  const context = await setUpRecorder();
  await context.recordNote(120);
  expect(await context.listDurations()).toEqual([]);
  expect(context.listTemporaryFiles()).toEqual([]);
});

it('can record again after the recorder failed to start', async () => {
  const context = await setUpRecorder();
  silenceWarnings();
  jest
    .spyOn(context.audioRecorder, 'start')
    .mockRejectedValueOnce(new Error('the microphone is in use'));
  await context.record();
  expect(context.snackbarStore.message?.text).toContain('Couldn’t record');
  await context.recordNote(1000);
  expect(await context.listDurations()).toEqual([1000]);
});

describe('after a failed save', () => {
  async function setUpFailedSave() {
    const context = await setUpRecorder();
    silenceWarnings();
    context.configure({ isFailingDatabaseWrites: true });
    await context.recordNote(3000);
    context.configure({ isFailingDatabaseWrites: false });
    const [note] = context.voiceRecorderStore.listUnsaved(context.owner);
    return { ...context, note };
  }

  it('saves the recording once, however often it is retried', async () => {
    const { voiceRecorderStore, note, owner, listDurations } =
      await setUpFailedSave();
    await Promise.all([note, note].map(voiceRecorderStore.retrySave));
    expect(await listDurations()).toEqual([3000]);
    expect(voiceRecorderStore.listUnsaved(owner)).toEqual([]);
  });

  it('saves the recording at the next launch, even without the cache', async () => {
    const { stores, fileStorage, listDurations } = await setUpFailedSave();
    await fileStorage.deletePath(`${fileStorage.cacheDirectory}/temporary`);
    await new VoiceRecorderStore(stores).recoverUnsaved();
    expect(await listDurations()).toEqual([3000]);
  });

  it('deletes the file of a discarded recording', async () => {
    const { voiceRecorderStore, note, fileStorage } = await setUpFailedSave();
    await voiceRecorderStore.discard(note);
    expect(await fileStorage.hasFile(note.path)).toBe(false);
  });
});

describe('tier', () => {
  it('refuses to start after a lapse', async () => {
    const { expireSubscription, record } = await setUpRecorder();
    await expireSubscription();
    await expect(record()).rejects.toThrow(FeatureLockedError);
  });

  it('saves a recording that started before a lapse', async () => {
    const context = await setUpRecorder();
    const { completion } = await context.startNote(2000);
    await context.expireSubscription();
    context.microphoneStore.stop();
    await completion;
    expect(await context.listDurations()).toEqual([2000]);
  });
});

it('recovers from a refusal on return from system Settings', async () => {
  const { configure, record, microphoneStore, recordNote, listDurations } =
    await setUpRecorder();
  configure({ microphone: 'blocked' });
  await record();
  expect(microphoneStore.isRefused).toBe(true);

  configure({ isForeground: false, microphone: 'granted' });
  configure({ isForeground: true });
  await when(() => !microphoneStore.isRefused);
  await recordNote(1000);
  expect(await listDurations()).toEqual([1000]);
});
