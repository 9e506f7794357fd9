import { ensureLiveParent } from '../ancestors';
import { buildDelete, buildInsert, matchId } from '../statements';
import { insertCheck, type NewCheck } from './CheckRepository';
import type { SqlRow } from '../../services/SqlDatabase';
import type { PendingRecording, Side } from '../../types/records';
import type { DatabaseConnection } from '../DatabaseConnection';

function readPendingRecording(row: SqlRow): PendingRecording {
  return {
    mediaId: String(row.mediaId),
    checkId: String(row.checkId),
    side: row.side as Side,
    width: Number(row.width),
    height: Number(row.height),
    capturedAt: String(row.capturedAt),
  };
}

/** `MediaFiles.addVideo` replaces a row. Only a purge of its Check removes it earlier. */
export class PendingRecordingRepository {
  constructor(private readonly connection: DatabaseConnection) {}

  /** With `newCheck`, also creates the Check whose id is `recording.checkId`. */
  async create(
    recording: PendingRecording,
    newCheck?: NewCheck,
  ): Promise<void> {
    const { mediaId, checkId, side, width, height, capturedAt } = recording;
    await this.connection.write(async (transaction) => {
      if (newCheck) {
        await insertCheck(this.connection, transaction, checkId, {
          checkedAt: capturedAt,
          ...newCheck,
        });
      } else {
        await ensureLiveParent(
          this.connection,
          transaction,
          'check_record',
          checkId,
        );
      }
      transaction.add(
        buildInsert('pending_recording', {
          mediaId,
          checkId,
          side,
          width,
          height,
          capturedAt,
        }),
      );
    });
  }

  /** Oldest first. */
  async listAll(): Promise<PendingRecording[]> {
    const rows = await this.connection.query(
      'SELECT * FROM pending_recording ORDER BY capturedAt',
    );
    return rows.map(readPendingRecording);
  }

  async listByCheck(checkId: string): Promise<PendingRecording[]> {
    return (await this.listAll()).filter(
      (recording) => recording.checkId === checkId,
    );
  }

  async get(mediaId: string): Promise<PendingRecording | null> {
    return (
      (await this.listAll()).find(
        (recording) => recording.mediaId === mediaId,
      ) ?? null
    );
  }

  /** Discards a recording that has no frame to encode. */
  async remove(mediaId: string): Promise<void> {
    await this.connection.write((transaction) =>
      transaction.add(
        buildDelete('pending_recording', matchId(mediaId, 'mediaId')),
      ),
    );
  }
}
