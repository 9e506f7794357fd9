import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, type JSX } from 'react';
import {
  useMicrophoneStore,
  useVoicePlayerStore,
  useVoiceRecorderStore,
} from '../../hooks/storeHooks';
import { useScreenStore } from '../../hooks/useScreenStore';
import { VoiceNoteListStore } from '../../stores/voice/VoiceNoteListStore';
import { QueryFallback } from '../QueryFallback';
import { UnsavedVoiceNoteCard } from './UnsavedVoiceNoteCard';
import { VoiceNoteCard } from './VoiceNoteCard';
import type { VoiceNoteOwner } from '../../database/repositories/VoiceNoteRepository';

/**
 * One card per voice note of `owner`; it needs a `key` when `owner` can change.
 * Leaving its screen stops playback, and stops and saves a recording.
 */
export const VoiceNoteList = observer(function VoiceNoteList({
  owner,
}: {
  owner: VoiceNoteOwner;
}): JSX.Element {
  const store = useScreenStore(
    (stores) => new VoiceNoteListStore(stores, owner),
  );
  const microphone = useMicrophoneStore();
  const player = useVoicePlayerStore();
  const unsavedNotes = useVoiceRecorderStore().listUnsaved(owner);
  const notes = store.notes.value;

  useFocusEffect(
    useCallback(
      () => () => {
        microphone.stop();
        void player.stop();
      },
      [microphone, player],
    ),
  );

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
