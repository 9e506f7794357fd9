import { stageFiles, type StagedFiles } from '../../media/export/stageFiles';
import { CancelledError, throwIfCancelled } from '../../utils/cancellation';
import { formatCount } from '../../utils/formatting';
import { logHandledError } from '../../utils/logging';
import type { ExportFile } from '../../media/export/ExportFile';
import type { AppStores } from '../createAppStores';

/** Share targets fail or stall on more files. */
export const MAX_SHARED_FILE_COUNT = 100;

const FAILURE_ADVICE = 'Free some storage and try again.';

export type SendMethod = 'share' | 'saveToPhotos' | 'saveToFiles';

export type ExportDependencies = Pick<
  AppStores,
  | 'documentPicker'
  | 'fileStorage'
  | 'mediaFiles'
  | 'permissions'
  | 'photoLibrary'
  | 'shareSheet'
  | 'snackbarStore'
  | 'taskStore'
>;

/**
 * Sends files out of the app. Each method shows its own progress and outcome,
 * and resolves to whether it completed.
 */
export class ExportStore {
  constructor(private readonly dependencies: ExportDependencies) {}

  async share(files: ExportFile[]): Promise<boolean> {
    const { shareSheet, snackbarStore } = this.dependencies;
    if (files.length > MAX_SHARED_FILE_COUNT) {
      snackbarStore.showError(
        `Share up to ${MAX_SHARED_FILE_COUNT} items at a time, or use Export.`,
      );
      return false;
    }
    return snackbarStore.runOrReport(
      `Couldn’t share. ${FAILURE_ADVICE}`,
      async () => {
        // The copies stay, because the receiving app may read them later.
        const staged = await this.stageWithProgress(files);
        if ((await shareSheet.shareFiles(staged.files)) === 'cancelled') {
          throw new CancelledError();
        }
      },
    );
  }

  saveToFiles(files: ExportFile[]): Promise<boolean> {
    const { snackbarStore } = this.dependencies;
    return this.withStagedFiles(files, async (staged) => {
      await this.saveDocuments(staged);
      snackbarStore.showMessage(
        `Saved ${formatCount(files.length, 'item')} to Files`,
      );
    });
  }

  /** Falls back to Files when access to Photos is refused. */
  saveToPhotos(files: ExportFile[]): Promise<boolean> {
    const { permissions, snackbarStore } = this.dependencies;
    const items = formatCount(files.length, 'item');
    return this.withStagedFiles(files, async (staged) => {
      if ((await permissions.request('photoLibraryAdd')) === 'granted') {
        await this.saveMedia(staged);
        snackbarStore.showMessage(`Saved ${items} to Photos`);
        return;
      }
      const settingsAction = {
        label: 'Settings',
        onPress: () => permissions.openSettings().catch(logHandledError),
      };
      snackbarStore.showMessage(
        'Photos access is off. Choose a place in Files instead.',
        settingsAction,
      );
      await this.saveDocuments(staged);
      snackbarStore.showMessage(
        `Saved ${items} to Files, because Photos access is off`,
        settingsAction,
      );
    });
  }

  private stageWithProgress(files: ExportFile[]): Promise<StagedFiles> {
    return this.dependencies.taskStore.run(
      `Preparing ${formatCount(files.length, 'item')}`,
      (options) => stageFiles(this.dependencies, files, options),
    );
  }

  private withStagedFiles(
    files: ExportFile[],
    save: (staged: StagedFiles) => Promise<void>,
  ): Promise<boolean> {
    const { fileStorage, snackbarStore } = this.dependencies;
    return snackbarStore.runOrReport(
      `Couldn’t finish the export. ${FAILURE_ADVICE}`,
      async () => {
        const staged = await this.stageWithProgress(files);
        try {
          await save(staged);
        } finally {
          await fileStorage
            .deletePath(staged.directoryPath)
            .catch(logHandledError);
        }
      },
    );
  }

  private async saveDocuments({ files }: StagedFiles): Promise<void> {
    const outcome = await this.dependencies.documentPicker.saveDocuments(files);
    if (outcome === 'cancelled') {
      throw new CancelledError();
    }
  }

  private saveMedia({ files }: StagedFiles): Promise<void> {
    const { photoLibrary, taskStore } = this.dependencies;
    return taskStore.run('Saving to Photos', async ({ signal, onProgress }) => {
      for (const [index, { path, mimeType }] of files.entries()) {
        throwIfCancelled(signal);
        const type = mimeType.startsWith('video/') ? 'video' : 'photo';
        await photoLibrary.saveMedia(path, type);
        onProgress((index + 1) / files.length);
      }
    });
  }
}
