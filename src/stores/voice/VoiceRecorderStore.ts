import { compareStructural, makeAutoObservable, observableRef } from 'mobx';
import { logHandledError } from '../../utils/logging';
import {
  END_EXPLANATIONS,
  MIN_AUDIO_DURATION_MS,
  RECORDING_FAILURE_TEXT,
  TOO_SHORT_TEXT,
} from './audioEndings';
import { UnsavedVoiceFiles } from './UnsavedVoiceFiles';
import type { VoiceNoteOwner } from '../../database/repositories/VoiceNoteRepository';
import type { AppStores } from '../createAppStores';
import type { AudioRecording } from './MicrophoneStore';

export type UnsavedVoiceNote = AudioRecording & { owner: VoiceNoteOwner };

type Dependencies = Pick<
  AppStores,
  | 'fileStorage'
  | 'mediaFiles'
  | 'microphoneStore'
  | 'snackbarStore'
  | 'subscriptionStore'
>;

/** Records and saves voice notes. It outlives screens, so leaving loses none. */
export class VoiceRecorderStore {
  private unsavedNotes: UnsavedVoiceNote[] = [];
  private readonly unsavedFiles: UnsavedVoiceFiles;

  constructor(private readonly dependencies: Dependencies) {
    this.unsavedFiles = new UnsavedVoiceFiles(dependencies.fileStorage);
    makeAutoObservable<this, 'dependencies' | 'unsavedFiles' | 'unsavedNotes'>(
      this,
      { dependencies: false, unsavedFiles: false, unsavedNotes: observableRef },
      { autoBind: true },
    );
  }

  /** Runs at launch, and saves the recordings that an earlier run could not. */
  async recoverUnsaved(): Promise<void> {
    for (const note of await this.unsavedFiles.list()) {
      await this.saveNote({ ...note, endReason: 'stopped' });
    }
  }

  /** Lists the recordings of `owner` whose save failed. */
  listUnsaved(owner: VoiceNoteOwner): UnsavedVoiceNote[] {
    return this.unsavedNotes.filter((note) =>
      compareStructural(note.owner, owner),
    );
  }

  /** Resolves after the recording has ended, for any reason, and is saved. */
  async record(owner: VoiceNoteOwner): Promise<void> {
    const { microphoneStore, snackbarStore, subscriptionStore } =
      this.dependencies;
    subscriptionStore.assertAllowed('voiceNote');
    await snackbarStore.runOrReport(RECORDING_FAILURE_TEXT, async () => {
      const recording = await microphoneStore.record();
      if (recording) {
        await this.saveNote({ ...recording, owner });
      }
    });
  }

  async retrySave(note: UnsavedVoiceNote): Promise<void> {
    if (this.unsavedNotes.includes(note)) {
      this.removeUnsaved(note);
      await this.saveNote(note);
    }
  }

  async discard(note: UnsavedVoiceNote): Promise<void> {
    this.removeUnsaved(note);
    await this.dependencies.fileStorage
      .deletePath(note.path)
      .catch(logHandledError);
  }

  private async saveNote(note: UnsavedVoiceNote): Promise<void> {
    const { mediaFiles, snackbarStore } = this.dependencies;
    if (note.durationMs < MIN_AUDIO_DURATION_MS) {
      snackbarStore.showMessage(TOO_SHORT_TEXT);
      await this.discard(note);
      return;
    }
    try {
      await mediaFiles.addVoiceNote(note);
      const explanation = END_EXPLANATIONS[note.endReason];
      snackbarStore.showMessage(
        explanation ? `Voice note saved. ${explanation}` : 'Voice note saved',
      );
    } catch (error) {
      logHandledError(error);
      const path = await this.unsavedFiles.add(note).catch(logHandledError);
      const unsavedNote = { ...note, path: path ?? note.path };
      this.addUnsaved(unsavedNote);
      snackbarStore.showError('Couldn’t save the voice note.', {
        label: 'Retry',
        onPress: () => this.retrySave(unsavedNote),
      });
    }
  }

  private addUnsaved(note: UnsavedVoiceNote): void {
    this.unsavedNotes = [...this.unsavedNotes, note];
  }

  private removeUnsaved(note: UnsavedVoiceNote): void {
    this.unsavedNotes = this.unsavedNotes.filter((other) => other !== note);
  }
}
