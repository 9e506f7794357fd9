import { buildFileName } from '../../media/export/fileNames';
import { LiveQuery } from '../queries/LiveQuery';
import { ExportStore, type ExportDependencies } from '../records/ExportStore';
import { showUndoMessage } from '../records/showUndoMessage';
import type { VoiceNoteOwner } from '../../database/repositories/VoiceNoteRepository';
import type { VoiceNote } from '../../types/records';
import type { AppStores } from '../createAppStores';

type Dependencies = ExportDependencies &
  Pick<AppStores, 'database' | 'voicePlayerStore'>;

/** The voice notes of one Check or media item. Its actions need no tier. */
export class VoiceNoteListStore {
  readonly notes: LiveQuery<VoiceNote[]>;

  constructor(
    private readonly dependencies: Dependencies,
    readonly owner: VoiceNoteOwner,
  ) {
    const { database } = dependencies;
    this.notes = new LiveQuery(database, () =>
      database.voiceNotes.listByOwner(owner),
    );
  }

  async send(note: VoiceNote, method: 'share' | 'saveToFiles'): Promise<void> {
    const { mediaFiles, snackbarStore, voicePlayerStore } = this.dependencies;
    const { filePath, createdAt } = note;
    if (filePath === null) {
      return;
    }
    await voicePlayerStore.pause();
    await snackbarStore.runOrReport(
      'Couldn’t read the voice note. Try again.',
      async () => {
        const fileName = buildFileName({
          profileName: (await this.readProfileName()) ?? '',
          subject: 'voice-note',
          timestamp: createdAt,
          extension: 'm4a',
        });
        const sourcePath = mediaFiles.getPath(filePath);
        await new ExportStore(this.dependencies)[method]([
          { fileName, mimeType: 'audio/mp4', sourcePath },
        ]);
      },
    );
  }

  async deleteNote(note: VoiceNote): Promise<void> {
    const { database, snackbarStore } = this.dependencies;
    await snackbarStore.runOrReport(
      'Couldn’t delete the voice note. Nothing was changed.',
      async () => {
        const deletionId = await database.deletions.deleteVoiceNote(note.id);
        showUndoMessage(snackbarStore, 'Voice note deleted', () =>
          database.deletions.restore(deletionId),
        );
      },
    );
  }

  private async readProfileName(): Promise<string | undefined> {
    const { media, checks, profiles } = this.dependencies.database;
    if ('mediaId' in this.owner) {
      return (await media.get(this.owner.mediaId))?.profileName;
    }
    const check = await checks.get(this.owner.checkId);
    return check ? (await profiles.get(check.profileId))?.name : undefined;
  }
}
