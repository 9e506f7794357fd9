import { v4 as createUuid } from 'uuid';
import { profileNameSchema } from '../../types/schemas';
import { readProfile } from '../rows';
import { matchId, narrowCondition } from '../statements';
import type { Profile } from '../../types/records';
import type { ProfileCounts } from '../../types/summaries';
import type { DatabaseConnection } from '../DatabaseConnection';

export class ProfileRepository {
  constructor(private readonly connection: DatabaseConnection) {}

  /** Oldest first. */
  async listLive(): Promise<Profile[]> {
    const rows = await this.connection.query(
      'SELECT * FROM profile WHERE deleted = 0 ORDER BY createdAt, rowid',
    );
    return rows.map(readProfile);
  }

  async get(id: string): Promise<Profile | null> {
    const [row] = await this.connection.query(
      'SELECT * FROM profile WHERE id = ? AND deleted = 0',
      [id],
    );
    return row ? readProfile(row) : null;
  }

  async create(name: string): Promise<Profile> {
    const id = createUuid();
    const columns = {
      id,
      name: profileNameSchema.parse(name),
      createdAt: new Date().toISOString(),
    };
    await this.connection.write((transaction) =>
      transaction.insertRecord('profile', columns),
    );
    const [row] = await this.connection.query(
      'SELECT * FROM profile WHERE id = ?',
      [id],
    );
    return readProfile(row);
  }

  async rename(id: string, name: string): Promise<void> {
    const columns = { name: profileNameSchema.parse(name) };
    await this.connection.write((transaction) =>
      transaction.updateRecords(
        'profile',
        columns,
        narrowCondition(matchId(id), 'deleted = 0'),
      ),
    );
  }

  async getCounts(id: string): Promise<ProfileCounts> {
    const fromChecks =
      'FROM check_record WHERE profileId = profile.id AND deleted = 0';
    const fromMedia = 'FROM media WHERE liveProfileId = profile.id';
    const [row] = await this.connection.query(
      `SELECT
        (SELECT count(*) ${fromChecks}) AS checkCount,
        (SELECT count(*) ${fromMedia} AND type = 'photo') AS photoCount,
        (SELECT count(*) ${fromMedia} AND type = 'video') AS videoCount,
        (SELECT count(*) FROM voice_note WHERE deleted = 0
          AND (checkId IN (SELECT id ${fromChecks}) OR mediaId IN (SELECT id ${fromMedia}))) AS voiceNoteCount
      FROM (SELECT ? AS id) AS profile`,
      [id],
    );
    return {
      checkCount: Number(row.checkCount),
      photoCount: Number(row.photoCount),
      videoCount: Number(row.videoCount),
      voiceNoteCount: Number(row.voiceNoteCount),
    };
  }
}
