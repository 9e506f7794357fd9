import { readVoiceNote } from '../rows';
import type { VoiceNote } from '../../types/records';
import type { DatabaseConnection } from '../DatabaseConnection';

export type VoiceNoteOwner = { mediaId: string } | { checkId: string };

/** Rows are inserted through `MediaFiles`, which stores their files first. */
export class VoiceNoteRepository {
  constructor(private readonly connection: DatabaseConnection) {}

  /** Oldest first. A Check's list excludes the notes of its media. */
  async listByOwner(owner: VoiceNoteOwner): Promise<VoiceNote[]> {
    const [column, id] =
      'mediaId' in owner
        ? ['mediaId', owner.mediaId]
        : ['checkId', owner.checkId];
    const rows = await this.connection.query(
      `SELECT * FROM voice_note WHERE ${column} = ? AND deleted = 0 ORDER BY createdAt, id`,
      [id],
    );
    return rows.map(readVoiceNote);
  }

  async get(id: string): Promise<VoiceNote | null> {
    const [row] = await this.connection.query(
      'SELECT * FROM voice_note WHERE id = ? AND deleted = 0',
      [id],
    );
    return row ? readVoiceNote(row) : null;
  }
}
