import { when } from 'mobx';
import { v4 as createUuid } from 'uuid';
import { readNarrationSource } from '../../../src/stores/narration/narrationSource';
import { NarrationStore } from '../../../src/stores/narration/NarrationStore';
import { FeatureLockedError } from '../../../src/stores/subscription/tiers';
import { buildJpeg } from '../../builders/buildJpeg';
import { createFakeVideo } from '../../fakes/FakeVideoCodec';
import { getColorName } from '../../support/pixelColors';
import { silenceWarnings } from '../../support/silenceWarnings';
import { setUpVoice } from '../voice/setUpVoice';
import type { SlideshowStore } from '../../../src/stores/narration/SlideshowStore';
import type { PlaybackStore } from '../../../src/stores/records/PlaybackStore';

/** The Check has a red and a blue right photo, a lime left one, and a video. */
async function setUpNarration(type: 'photo' | 'video') {
  const context = await setUpVoice();
  const { stores, library, checkId } = context;
  const addPhoto = (color: string, side: 'left' | 'right', minute: number) =>
    library.addPhoto({
      checkId,
      side,
      bytes: buildJpeg({ width: 64, height: 32, color }),
      capturedAt: `2027-01-10T10:0${minute}:00.000Z`,
    });
  const photo = await addPhoto('red', 'right', 1);
  await addPhoto('lime', 'left', 2);
  await addPhoto('blue', 'right', 3);
  const path = stores.mediaFiles.createTemporaryPath('mp4');
  await stores.fileStorage.writeFile(
    path,
    createFakeVideo({ durationMs: 5000 }),
  );
  const video = await library.addVideo({ checkId, path });
  const mediaId = type === 'photo' ? photo.id : video.id;
  const source = await readNarrationSource(stores.database, mediaId);
  const store = new NarrationStore(stores, source!);

  const startNarration = (durationMs: number) =>
    context.startRecording(store.record, durationMs);
  async function recordNarration(durationMs: number) {
    const { completion } = await startNarration(durationMs);
    stores.microphoneStore.stop();
    await completion;
  }
  function getFrameColors(x: number, y: number) {
    const [{ frames, width, height }] = stores.videoCodec.encodings;
    return frames.map(({ rgba }) =>
      getColorName({ rgba, width, height }, x, y),
    );
  }
  return {
    ...context,
    ...stores,
    photo,
    store,
    slideshow: store.picture as SlideshowStore,
    playback: store.picture as PlaybackStore,
    close: store.open(),
    startNarration,
    recordNarration,
    getFrameColors,
  };
}

describe('slideshow', () => {
  it('chooses the photos of the opened side, oldest first', async () => {
    const { slideshow } = await setUpNarration('photo');
    const { photos, slides } = slideshow;
    expect(photos.map(({ side }) => side)).toEqual(['right', 'left', 'right']);
    expect(slides).toEqual([photos[0], photos[2]]);
  });

  it('cannot record without a chosen photo', async () => {
    const { slideshow, store } = await setUpNarration('photo');
    slideshow.slides.forEach(slideshow.togglePhoto);
    expect(store.canRecord).toBe(false);
  });

  it('shows each photo from the moment the user stepped to it', async () => {
    const context = await setUpNarration('photo');
    const { slideshow } = context;
    const readClock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    slideshow.togglePhoto(slideshow.photos[1]);
    const { completion } = await context.startNarration(1250);
    for (const distance of [1, 1, -1]) {
      readClock.mockReturnValue(Date.now() + 250);
      slideshow.step(distance);
    }
    context.microphoneStore.stop();
    await completion;
    expect(context.getFrameColors(0.5, 0.45).join(' ')).toBe(
      'red lime blue lime lime',
    );
    expect(context.store.preview?.durationMs).toBe(1250);
  });

  it('letterboxes a photo and draws its annotations on it', async () => {
    const { database, photo, recordNarration, getFrameColors } =
      await setUpNarration('photo');
    await database.annotations.replaceForMedia(photo.id, [
      {
        id: createUuid(),
        kind: 'rect',
        points: [0.25, 0.25, 0.75, 0.75],
        color: '#FFFFFF',
        text: null,
      },
    ]);
    await recordNarration(500);
    expect(getFrameColors(0.5, 0.1)[0]).toBe('black');
    // A quarter down a 360-pixel photo that starts at 180, of 800 pixels.
    expect(getFrameColors(0.5, 270 / 800)[0]).toBe('white');
  });

  it('keeps only the narration after a cancellation', async () => {
    const context = await setUpNarration('photo');
    const { store, taskStore } = context;
    when(() => taskStore.fraction > 0, taskStore.cancel);
    await context.recordNarration(2000);
    expect(store.phase).toBe('recorded');
    expect(context.listTemporaryFiles()).toEqual([store.narration?.path]);
  });

  it('creates the video on a retry after the encoder failed', async () => {
    const { store, configure, recordNarration, snackbarStore } =
      await setUpNarration('photo');
    silenceWarnings();
    configure({ isFailingVideoEncoder: true });
    await recordNarration(500);
    expect(snackbarStore.message?.text).toContain('Couldn’t create the video');
    configure({ isFailingVideoEncoder: false });
    await store.createVideo();
    expect(store.phase).toBe('preview');
  });
});

describe('video', () => {
  it('ends the narration with the video, and copies the video', async () => {
    const { store, playback, startNarration, videoCodec } =
      await setUpNarration('video');
    const { completion } = await startNarration(5000);
    expect(playback.isPlaying).toBe(true);
    playback.handleEnd();
    await completion;
    expect(videoCodec.encodings).toEqual([]);
    expect(videoCodec.remuxCalls).toEqual([
      {
        videoPath: playback.videoPath,
        audioPath: store.narration?.path,
        outputPath: store.preview?.videoPath,
      },
    ]);
  });

  it('keeps a backgrounded narration without starting the export', async () => {
    const { store, playback, startNarration, configure } =
      await setUpNarration('video');
    const { completion } = await startNarration(2000);
    configure({ isForeground: false });
    await completion;
    expect(store.phase).toBe('recorded');
    expect(playback.isPlaying).toBe(false);
  });

  it('rewinds and deletes both files before another attempt', async () => {
    const { store, playback, recordNarration, listTemporaryFiles } =
      await setUpNarration('video');
    playback.seek(2000);
    await recordNarration(2000);
    await store.discard();
    expect([store.phase, playback.positionMs]).toEqual(['ready', 0]);
    expect(listTemporaryFiles()).toEqual([]);
  });

  it('releases the microphone and keeps no file when it is closed', async () => {
    const context = await setUpNarration('video');
    const { completion } = await context.startNarration(2000);
    context.close();
    await completion;
    expect(context.audioRecorder.recording).toBeUndefined();
    expect(context.listTemporaryFiles()).toEqual([]);
  });

  it.each(['share', 'saveToFiles'] as const)(
    'counts as sent after %s',
    async (method) => {
      const { store, recordNarration } = await setUpNarration('video');
      await recordNarration(2000);
      await store.send(method);
      expect(store.hasUnsentNarration).toBe(false);
    },
  );

  it('stays unsent after a cancelled share sheet', async () => {
    const { store, recordNarration, shareSheet } =
      await setUpNarration('video');
    await recordNarration(2000);
    shareSheet.shareFiles.mockResolvedValueOnce('cancelled');
    await store.send('share');
    expect(store.hasUnsentNarration).toBe(true);
  });
});

describe('tier', () => {
  it('refuses to start after a lapse', async () => {
    const { store, expireSubscription } = await setUpNarration('video');
    await expireSubscription();
    await expect(store.record()).rejects.toThrow(FeatureLockedError);
  });

  it('finishes a narration that started before a lapse', async () => {
    const context = await setUpNarration('video');
    const { completion } = await context.startNarration(2000);
    await context.expireSubscription();
    context.microphoneStore.stop();
    await completion;
    await context.store.send('share');
    expect(context.shareSheet.receivedFiles).toHaveLength(1);
  });
});
