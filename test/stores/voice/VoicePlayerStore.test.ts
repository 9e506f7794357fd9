import { silenceWarnings } from '../../support/silenceWarnings';
import { setUpVoice } from './setUpVoice';

async function setUpPlayer() {
  const context = await setUpVoice();
  const { stores, library, checkId } = context;
  return {
    ...context,
    ...stores,
    player: stores.voicePlayerStore,
    note: await library.addVoiceNote({ checkId }),
    otherNote: await library.addVoiceNote({ checkId }),
  };
}

it('resumes a paused note at its position', async () => {
  const { player, note, audioPlayer } = await setUpPlayer();
  await player.play(note);
  audioPlayer.playback!.onProgress(1500);
  await player.pause();
  expect(audioPlayer.status).toBe('paused');
  await player.play(note);
  expect(audioPlayer.status).toBe('playing');
  expect(player.getPositionMs(note)).toBe(1500);
});

it('starts at the position that was scrubbed to before playing', async () => {
  const { player, note, audioPlayer } = await setUpPlayer();
  await player.seek(note, 2500);
  await player.play(note);
  expect(audioPlayer.positionMs).toBe(2500);
});

it('rewinds at the end', async () => {
  const { player, note, audioPlayer } = await setUpPlayer();
  await player.play(note);
  audioPlayer.playback!.onProgress(3900);
  audioPlayer.playback!.onEnd();
  expect(player.isNotePlaying(note)).toBe(false);
  expect(player.getPositionMs(note)).toBe(0);
});

it('plays only the latest of two notes', async () => {
  const { player, note, otherNote, audioPlayer } = await setUpPlayer();
  await Promise.all([player.play(note), player.play(otherNote)]);
  expect([note, otherNote].map(player.isNotePlaying)).toEqual([false, true]);
  expect(audioPlayer.playback?.path).toContain(otherNote.id);
});

it('stops when a recording starts', async () => {
  const context = await setUpPlayer();
  const { player, note, checkId, voiceRecorderStore } = context;
  await player.play(note);
  await context.startRecording(() => voiceRecorderStore.record({ checkId }));
  expect(context.audioPlayer.status).toBe('stopped');
});

it('pauses in the background', async () => {
  const { player, note, configure } = await setUpPlayer();
  await player.play(note);
  configure({ isForeground: false });
  expect(player.isNotePlaying(note)).toBe(false);
});

it('does not play a note whose file has not arrived', async () => {
  const { player, note, audioPlayer } = await setUpPlayer();
  await player.play({ ...note, filePath: null });
  expect(audioPlayer.status).toBe('stopped');
});

it('reports a file that cannot be played', async () => {
  const { player, note, audioPlayer, snackbarStore } = await setUpPlayer();
  silenceWarnings();
  jest.spyOn(audioPlayer, 'play').mockRejectedValue(new Error('bad file'));
  await player.play(note);
  expect(player.isNotePlaying(note)).toBe(false);
  expect(snackbarStore.message?.text).toContain('Couldn’t play');
});
