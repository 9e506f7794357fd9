import { when } from 'mobx';
import { VoiceNoteListStore } from '../../../src/stores/voice/VoiceNoteListStore';
import { setUpVoice } from './setUpVoice';

async function setUpLapsedList(ownerType: 'check' | 'media' = 'check') {
  const { stores, library, checkId, expireSubscription } = await setUpVoice();
  const { id: mediaId } = await library.addPhoto({ checkId });
  const owner = ownerType === 'check' ? { checkId } : { mediaId };
  const note = await library.addVoiceNote(owner);
  await expireSubscription();
  return { ...stores, note, list: new VoiceNoteListStore(stores, owner) };
}

it.each(['check', 'media'] as const)(
  'shares the note of a %s under a descriptive name after a lapse',
  async (ownerType) => {
    const { list, note, shareSheet } = await setUpLapsedList(ownerType);
    await list.send(note, 'share');
    expect(shareSheet.receivedFiles).toMatchObject([
      {
        name: expect.stringMatching(/^Mia_voice-note_[\d-]{10}_\d{4}\.m4a$/),
      },
    ]);
  },
);

it('deletes a note after a lapse, and Undo restores it', async () => {
  const { list, note, snackbarStore, database } = await setUpLapsedList();
  await list.deleteNote(note);
  expect(await database.voiceNotes.get(note.id)).toBeNull();
  snackbarStore.runAction();
  await when(() => list.notes.value?.length === 1);
  expect(list.notes.value?.[0].id).toBe(note.id);
});
