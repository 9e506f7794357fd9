import { v4 as createUuid } from 'uuid';
import { ensureLiveParent, restoreRecords } from '../ancestors';
import { matchId, narrowCondition } from '../statements';
import { createTombstone, restoreDeletion } from '../tombstones';
import { insertCheck, type NewCheck } from './CheckRepository';
import { moveMedia } from './MediaRepository';
import type { Media, Side } from '../../types/records';
import type { DatabaseConnection } from '../DatabaseConnection';

export type MediaLocation = Pick<Media, 'id' | 'checkId' | 'side'>;

const IS_EMPTY_CHECK = `deleted = 0 AND title = '' AND notes = '' AND details = ''
  AND NOT EXISTS (SELECT 1 FROM media WHERE checkId = check_record.id AND media.isPurged = 0)
  AND NOT EXISTS (SELECT 1 FROM voice_note WHERE checkId = check_record.id AND voice_note.isPurged = 0)
  AND NOT EXISTS (SELECT 1 FROM pending_recording WHERE checkId = check_record.id)`;

/** Edits that span a Check and its media, each in one transaction. */
export class FilingRepository {
  constructor(private readonly connection: DatabaseConnection) {}

  /** Returns the new Check's id. Without `side`, each item keeps its own. */
  async moveToNewCheck(
    mediaIds: string[],
    newCheck: NewCheck,
    side?: Side,
  ): Promise<string> {
    const checkId = createUuid();
    await this.connection.write(async (transaction) => {
      await insertCheck(this.connection, transaction, checkId, newCheck);
      moveMedia(transaction, mediaIds, { checkId, side });
    });
    return checkId;
  }

  /** Returns each item to the Check and side that it had before a move. */
  async restoreLocations(locations: MediaLocation[]): Promise<void> {
    await this.connection.write(async (transaction) => {
      for (const id of new Set(locations.map(({ checkId }) => checkId))) {
        await ensureLiveParent(
          this.connection,
          transaction,
          'check_record',
          id,
        );
      }
      for (const { id, checkId, side } of locations) {
        moveMedia(transaction, [id], { checkId, side });
      }
    });
  }

  /** Deletes a Check that holds nothing, bypassing Recently deleted. */
  async discardEmptyCheck(checkId: string): Promise<void> {
    const tombstone = { ...createTombstone(), isPurged: true };
    await this.connection.write((transaction) =>
      transaction.updateRecords(
        'check_record',
        tombstone,
        narrowCondition(matchId(checkId), IS_EMPTY_CHECK),
      ),
    );
  }

  /** Restores a Check, even a purged one, and what was deleted with it. */
  async restoreCheck(checkId: string): Promise<void> {
    await this.connection.write(async (transaction) => {
      const rows = await this.connection.query(
        'SELECT deletionId FROM check_record WHERE id = ? AND deletionId IS NOT NULL',
        [checkId],
      );
      for (const { deletionId } of rows) {
        restoreDeletion(transaction, String(deletionId));
      }
      restoreRecords(transaction, 'check_record', matchId(checkId));
    });
  }
}
