import { PlaybackStore } from '../../../src/stores/records/PlaybackStore';
import { setUpRecords } from './setUpRecords';

/** The video lasts 1 s and has frames of 40 ms. */
async function setUpPlayback() {
  const { stores, addVideo } = await setUpRecords();
  const path = stores.mediaFiles.getPath((await addVideo()).filePath!);
  const playback = new PlaybackStore(stores, path, 1000);
  const player = { seek: jest.fn(), getCurrentPosition: async () => 0.51 };
  playback.attachPlayer(player);
  await playback.loadFrameRate();
  return { playback, player };
}

it('pauses on the position of the player, not of its last report', async () => {
  const { playback } = await setUpPlayback();
  playback.play();
  playback.handleProgress({ currentTime: 0.4 });

  await playback.pause();

  expect(playback.frameTimeMs).toBe(510);
});

it('steps to the middle of the next frame', async () => {
  const { playback, player } = await setUpPlayback();

  await playback.stepFrames(1);

  expect(player.seek).toHaveBeenLastCalledWith(0.06, 0);
});

it('steps back from the end to the frame before the last', async () => {
  const { playback } = await setUpPlayback();
  playback.handleEnd();

  await playback.stepFrames(-1);

  expect(playback.frameTimeMs).toBe(940);
});

it('does not step before the start', async () => {
  const { playback } = await setUpPlayback();

  await playback.stepFrames(-1);

  expect(playback.positionMs).toBe(0);
});

it('plays from the start after the end', async () => {
  const { playback } = await setUpPlayback();
  playback.handleEnd();

  playback.play();

  expect(playback).toMatchObject({ isPlaying: true, positionMs: 0 });
});
