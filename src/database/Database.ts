import { v4 as createUuid } from 'uuid';
import { DatabaseConnection } from './DatabaseConnection';
import { migrateDatabase } from './migrations/migrateDatabase';
import { AnnotationRepository } from './repositories/AnnotationRepository';
import { BackupRepository } from './repositories/BackupRepository';
import { CheckRepository } from './repositories/CheckRepository';
import { DeletionRepository } from './repositories/DeletionRepository';
import { DeviceRepository } from './repositories/DeviceRepository';
import { EntitlementRepository } from './repositories/EntitlementRepository';
import { FileRepository } from './repositories/FileRepository';
import { FilingRepository } from './repositories/FilingRepository';
import { MediaRepository } from './repositories/MediaRepository';
import { PendingRecordingRepository } from './repositories/PendingRecordingRepository';
import { ProfileRepository } from './repositories/ProfileRepository';
import { VoiceNoteRepository } from './repositories/VoiceNoteRepository';
import { SyncRepository } from './sync/SyncRepository';
import { TransferRepository } from './sync/TransferRepository';
import type { SqlDatabase } from '../services/SqlDatabase';
import type { Unsubscribe } from '../types/tasks';

/** The local library. Reads return live records whose ancestors are live. */
export class Database {
  readonly installationId: string;
  readonly profiles: ProfileRepository;
  readonly checks: CheckRepository;
  readonly media: MediaRepository;
  readonly annotations: AnnotationRepository;
  readonly voiceNotes: VoiceNoteRepository;
  readonly devices: DeviceRepository;
  readonly pendingRecordings: PendingRecordingRepository;
  readonly deletions: DeletionRepository;
  readonly entitlements: EntitlementRepository;
  readonly filing: FilingRepository;
  readonly files: FileRepository;
  readonly backups: BackupRepository;
  readonly sync: SyncRepository;
  readonly transfers: TransferRepository;

  constructor(readonly connection: DatabaseConnection) {
    this.installationId = connection.installationId;
    this.profiles = new ProfileRepository(connection);
    this.checks = new CheckRepository(connection);
    this.media = new MediaRepository(connection);
    this.annotations = new AnnotationRepository(connection);
    this.voiceNotes = new VoiceNoteRepository(connection);
    this.devices = new DeviceRepository(connection);
    this.pendingRecordings = new PendingRecordingRepository(connection);
    this.deletions = new DeletionRepository(connection);
    this.entitlements = new EntitlementRepository(connection);
    this.filing = new FilingRepository(connection);
    this.files = new FileRepository(connection);
    this.backups = new BackupRepository(connection);
    this.sync = new SyncRepository(connection);
    this.transfers = new TransferRepository(connection);
  }

  /** Calls `listener` after each committed write that a screen can show. */
  addChangeListener(listener: () => void): Unsubscribe {
    return this.connection.addChangeListener(() => listener());
  }
}

/** Migrates the database. Rejects with `DatabaseTooNewError` if it cannot. */
export async function openDatabase(
  sqlDatabase: SqlDatabase,
): Promise<Database> {
  await migrateDatabase(sqlDatabase);
  await sqlDatabase.executeBatch([
    {
      sql: 'INSERT INTO installation (id) SELECT ? WHERE NOT EXISTS (SELECT 1 FROM installation)',
      parameters: [createUuid()],
    },
  ]);
  const [row] = await sqlDatabase.query({ sql: 'SELECT id FROM installation' });
  return new Database(new DatabaseConnection(sqlDatabase, String(row.id)));
}
