import { LeaveOtoscopeWifiLink } from '../LeaveOtoscopeWifiLink';
import { MenuSheet } from '../modals/MenuSheet';
import type { VoiceNoteListStore } from '../../stores/voice/VoiceNoteListStore';
import type { VoiceNote } from '../../types/records';
import type { JSX } from 'react';

interface VoiceNoteMenuProps {
  title: string;
  note: VoiceNote;
  store: VoiceNoteListStore;
  onClose: () => void;
}

export function VoiceNoteMenu({
  note,
  store,
  ...sheetProps
}: VoiceNoteMenuProps): JSX.Element {
  const isDownloading = note.filePath === null;
  return (
    <MenuSheet
      {...sheetProps}
      items={[
        {
          title: 'Share voice note',
          icon: 'share-variant-outline',
          isDisabled: isDownloading,
          onPress: () => store.send(note, 'share'),
        },
        {
          title: 'Save to Files',
          icon: 'folder-outline',
          isDisabled: isDownloading,
          onPress: () => store.send(note, 'saveToFiles'),
        },
        {
          title: 'Delete voice note',
          icon: 'trash-can-outline',
          isDanger: true,
          onPress: () => store.deleteNote(note),
        },
      ]}
      footer={<LeaveOtoscopeWifiLink />}
    />
  );
}
