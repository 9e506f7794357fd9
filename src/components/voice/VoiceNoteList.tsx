import { observer } from 'mobx-react-lite';
import { useVoiceRecorderStore } from '../../hooks/storeHooks';
import { useScreenStore } from '../../hooks/useScreenStore';
import { VoiceNoteListStore } from '../../stores/voice/VoiceNoteListStore';
import { QueryFallback } from '../status/QueryFallback';
import { UnsavedVoiceNoteCard } from './UnsavedVoiceNoteCard';
import { VoiceNoteCard } from './VoiceNoteCard';
import type { VoiceNoteOwner } from '../../database/repositories/VoiceNoteRepository';
import type { JSX } from 'react';

/**
 * One card per voice note of `owner`; it needs a `key` when `owner` can change.
 * Its screen calls `useStopAudioOnLeave`.
 */
export const VoiceNoteList = observer(function VoiceNoteList({
  owner,
}: {
  owner: VoiceNoteOwner;
}): JSX.Element {
  const store = useScreenStore(
    (stores) => new VoiceNoteListStore(stores, owner),
  );
  const unsavedNotes = useVoiceRecorderStore().listUnsaved(owner);
  const notes = store.notes.value;

  return (
    <>
      {!notes && store.notes.hasFailed && (
        <QueryFallback query={store.notes} subject="the voice notes" />
      )}
      {notes?.map((note, index) => (
        <VoiceNoteCard
          key={note.id}
          note={note}
          title={notes.length > 1 ? `Voice note ${index + 1}` : 'Voice note'}
          store={store}
        />
      ))}
      {unsavedNotes.map((note) => (
        <UnsavedVoiceNoteCard key={note.path} note={note} />
      ))}
    </>
  );
});
