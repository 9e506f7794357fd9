import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import {
  MediaImporter,
  type ImportResult,
  type ImportTarget,
} from '../../media/import/MediaImporter';
import { formatCount } from '../../utils/formatting';
import type { AppStores } from '../createAppStores';

type Dependencies = Pick<
  AppStores,
  | 'fileStorage'
  | 'mediaFiles'
  | 'photoLibrary'
  | 'snackbarStore'
  | 'taskStore'
  | 'videoCodec'
>;

/** Imports from the phone's photo library. */
export class ImportStore {
  /** The last import in which a file failed, until the user dismisses it. */
  failedResult: ImportResult | null = null;

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies'>(
      this,
      { dependencies: false, failedResult: observableRef },
      { autoBind: true },
    );
  }

  async pickAndImport(target: ImportTarget): Promise<void> {
    const { photoLibrary, snackbarStore, taskStore } = this.dependencies;
    await snackbarStore.runOrReport(
      'Couldn’t open your photos. Try again.',
      async () => {
        const files = await photoLibrary.pickMedia();
        const importer = new MediaImporter(this.dependencies);
        const result = await taskStore.run(
          `Importing ${formatCount(files.length, 'item')}`,
          (options) => importer.importFiles(files, target, options),
        );
        if (result.failures.length > 0) {
          runInAction(() => {
            this.failedResult = result;
          });
        } else if (result.importedCount > 0) {
          snackbarStore.showMessage(
            `Imported ${formatCount(result.importedCount, 'item')}`,
          );
        }
      },
    );
  }

  dismissFailures(): void {
    this.failedResult = null;
  }
}
