import dayjs from 'dayjs';
import { RECORD_TYPES } from '../database/tables';
import { getLibraryPath } from '../media/library/libraryPaths';
import {
  backupRecordSchema,
  isFileRecord,
  type BackupRecord,
} from '../types/backupRecords';
import { throwIfCancelled } from '../utils/cancellation';
import {
  encodeJson,
  getFileKind,
  MANIFEST_NAME,
  RECORDS_PER_PAGE,
  type Manifest,
} from './backupFormat';
import {
  countRecord,
  createRecordCounts,
  type RecordCounts,
} from './recordCounts';
import { RecordIndex } from './RecordIndex';
import { scaleProgress } from './scaleProgress';
import { assertFreeSpace, hasIntactFile } from './storageChecks';
import type { BackupDependencies } from './BackupDependencies';
import type { ExchangedRecord } from '../database/sync/exchangedRecords';
import type { TaskOptions } from '../types/tasks';

export interface CreatedBackup {
  /** A temporary directory that holds the archive. The caller may delete it. */
  directory: string;
  archivePath: string;
  counts: RecordCounts;
  /** Records left out, as for a file that is not downloaded or is corrupt. */
  omittedCount: number;
}

/** Collects the pages and files of one backup. It holds one page at a time. */
class BackupWriter {
  readonly counts = createRecordCounts();
  readonly filePaths: string[] = [];
  omittedCount = 0;
  private readonly pages: Manifest['pages'] = [];
  private readonly index = new RecordIndex();
  private verifiedBytes = 0;

  constructor(
    private readonly dependencies: BackupDependencies,
    private readonly directory: string,
    private readonly totalBytes: number,
    private readonly options: TaskOptions,
  ) {}

  async writeLibrary(): Promise<void> {
    const { database, appInfo } = this.dependencies;
    for (const recordType of RECORD_TYPES) {
      let afterId = '';
      for (;;) {
        const records = await database.backups.listPage(
          recordType,
          afterId,
          RECORDS_PER_PAGE,
        );
        if (records.length === 0) {
          break;
        }
        await this.writePage(records);
        afterId = records[records.length - 1].id;
      }
    }
    await this.writeJson(MANIFEST_NAME, {
      createdAt: new Date().toISOString(),
      appVersion: appInfo.version,
      pages: this.pages,
    } satisfies Manifest);
  }

  /** Omits each record that would fail the validation of a restore. */
  private async writePage(candidates: ExchangedRecord[]): Promise<void> {
    const records: BackupRecord[] = [];
    for (const candidate of candidates) {
      throwIfCancelled(this.options.signal);
      const record = backupRecordSchema.safeParse(candidate).data;
      if (record && this.index.canAdd(record) && (await this.addFile(record))) {
        this.index.add(record);
        countRecord(this.counts, record);
        records.push(record);
      } else {
        this.omittedCount += 1;
      }
    }
    const fileName = `records-${this.pages.length + 1}.json`;
    const path = await this.writeJson(fileName, records);
    const sha256 = await this.dependencies.fileStorage.computeSha256(path);
    this.pages.push({ fileName, sha256 });
  }

  /** Returns false when `record` should have a file but has no intact one. */
  private async addFile(record: BackupRecord): Promise<boolean> {
    if (!isFileRecord(record)) {
      return true;
    }
    const { fileStorage, mediaFiles } = this.dependencies;
    const path = mediaFiles.getPath(
      getLibraryPath(getFileKind(record), record.id),
    );
    if (!(await hasIntactFile(fileStorage, path, record))) {
      return false;
    }
    this.filePaths.push(path);
    this.verifiedBytes += record.fileSize;
    this.options.onProgress?.(
      this.verifiedBytes / Math.max(1, this.totalBytes),
    );
    return true;
  }

  private async writeJson(fileName: string, value: unknown): Promise<string> {
    const path = `${this.directory}/${fileName}`;
    await this.dependencies.fileStorage.writeFile(path, encodeJson(value));
    this.filePaths.push(path);
    return path;
  }
}

/** Writes the live records and their files to an archive in the cache. */
export async function createBackup(
  dependencies: BackupDependencies,
  options: TaskOptions = {},
): Promise<CreatedBackup> {
  const { archive, database, fileStorage, mediaFiles } = dependencies;
  const { totalBytes } = await database.media.getStorageUsage();
  await assertFreeSpace(fileStorage, totalBytes);

  const directory = mediaFiles.createTemporaryPath('backup');
  const pageDirectory = `${directory}/pages`;
  const archivePath = `${directory}/Otolog-backup_${dayjs().format('YYYY-MM-DD_HHmm')}.zip`;
  try {
    await fileStorage.createDirectory(pageDirectory);
    const writer = new BackupWriter(
      dependencies,
      pageDirectory,
      totalBytes,
      scaleProgress(options, 0, 0.3),
    );
    await writer.writeLibrary();
    const { filePaths, counts, omittedCount } = writer;
    await archive.createArchive({
      filePaths,
      archivePath,
      ...scaleProgress(options, 0.3, 1),
    });
    await fileStorage.deletePath(pageDirectory);
    return { directory, archivePath, counts, omittedCount };
  } catch (error) {
    await fileStorage.deletePath(directory);
    throw error;
  }
}
