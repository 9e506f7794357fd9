import { makeAutoObservable, observableRef } from 'mobx';
import { BACKUP_MIME_TYPE } from '../../backup/backupFormat';
import { createBackup, type CreatedBackup } from '../../backup/createBackup';
import { restoreBackup } from '../../backup/restoreBackup';
import { CancelledError } from '../../utils/cancellation';
import { logHandledError } from '../../utils/logging';
import {
  describeCreatedBackup,
  describeFailure,
  describeRestore,
  type BackupReport,
} from './backupReports';
import type { BackupDependencies } from '../../backup/BackupDependencies';
import type { Services } from '../../services/Services';
import type { TaskStore } from '../TaskStore';

type Dependencies = BackupDependencies &
  Pick<Services, 'documentPicker' | 'shareSheet' | 'systemControls'> & {
    taskStore: TaskStore;
  };

/**
 * Backup files, which every tier may make and restore. It is app-wide because
 * a restore at first run replaces the screen that started it.
 */
export class BackupStore {
  report: BackupReport | null = null;
  /** Also true while the picker copies a file, before any progress is known. */
  isBusy = false;

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies'>(
      this,
      { dependencies: false, report: observableRef },
      { autoBind: true },
    );
  }

  saveBackup(): Promise<void> {
    const { documentPicker, fileStorage } = this.dependencies;
    return this.runOperation('Couldn’t save the backup', async () => {
      const backup = await this.createArchive();
      try {
        const outcome = await documentPicker.saveDocuments([
          { path: backup.archivePath, mimeType: BACKUP_MIME_TYPE },
        ]);
        return outcome === 'saved' ? describeCreatedBackup(backup) : null;
      } finally {
        await fileStorage.deletePath(backup.directory).catch(logHandledError);
      }
    });
  }

  /** Leaves the archive in the cache, because the receiver may read it later. */
  shareBackup(): Promise<void> {
    return this.runOperation('Couldn’t share the backup', async () => {
      const backup = await this.createArchive();
      await this.dependencies.shareSheet.shareFiles([
        { path: backup.archivePath, mimeType: BACKUP_MIME_TYPE },
      ]);
      return backup.omittedCount > 0 ? describeCreatedBackup(backup) : null;
    });
  }

  pickAndRestoreBackup(): Promise<void> {
    const { documentPicker, fileStorage, taskStore } = this.dependencies;
    return this.runOperation('Couldn’t restore the backup', async () => {
      const picked = await documentPicker.pickDocument();
      if (!picked) {
        return null;
      }
      try {
        return describeRestore(
          await taskStore.run('Restoring backup…', (options) =>
            restoreBackup(this.dependencies, picked.path, options),
          ),
        );
      } finally {
        await fileStorage.deletePath(picked.path).catch(logHandledError);
      }
    });
  }

  dismissReport(): void {
    this.report = null;
  }

  private createArchive(): Promise<CreatedBackup> {
    return this.dependencies.taskStore.run('Creating backup…', (options) =>
      createBackup(this.dependencies, options),
    );
  }

  /** Keeps the screen awake, because locking the phone suspends the work. */
  private async runOperation(
    failureTitle: string,
    operation: () => Promise<BackupReport | null>,
  ): Promise<void> {
    if (this.isBusy) {
      return;
    }
    this.isBusy = true;
    this.dependencies.systemControls.setKeepAwake(true);
    try {
      this.finishOperation(await operation());
    } catch (error) {
      if (error instanceof CancelledError) {
        this.finishOperation(null);
      } else {
        logHandledError(error);
        this.finishOperation(describeFailure(failureTitle, error));
      }
    }
  }

  private finishOperation(report: BackupReport | null): void {
    this.dependencies.systemControls.setKeepAwake(false);
    this.isBusy = false;
    this.report = report;
  }
}
