import { SIDES, type MediaType, type Side } from '../../types/records';
import { ensureLiveParent } from '../ancestors';
import {
  buildLimitClause,
  buildPage,
  matchAfterCursor,
  type Page,
  type PageRequest,
} from '../paging';
import { MEDIA_COLUMNS, readMedia } from '../rows';
import {
  joinConditions,
  matchIds,
  matchOptional,
  narrowCondition,
  type Condition,
} from '../statements';
import type { SqlRow } from '../../services/SqlDatabase';
import type {
  MediaFilter,
  MediaSummary,
  StorageUsage,
} from '../../types/summaries';
import type { DatabaseConnection, Transaction } from '../DatabaseConnection';

export interface MediaDestination {
  checkId: string;
  /** When omitted, each item keeps its side. */
  side?: Side;
}

const MEDIA_TYPES: MediaType[] = ['photo', 'video'];

const SELECT_SUMMARIES = `SELECT ${MEDIA_COLUMNS}, profile.name AS profileName,
    EXISTS (SELECT 1 FROM annotation WHERE mediaId = media.id AND annotation.deleted = 0) AS hasAnnotations,
    EXISTS (SELECT 1 FROM voice_note WHERE mediaId = media.id AND voice_note.deleted = 0) AS hasVoiceNotes
  FROM media CROSS JOIN profile ON profile.id = media.liveProfileId`;

function readSummary(row: SqlRow): MediaSummary {
  return {
    ...readMedia(row),
    profileId: String(row.liveProfileId),
    profileName: String(row.profileName),
    hasAnnotations: Boolean(row.hasAnnotations),
    hasVoiceNotes: Boolean(row.hasVoiceNotes),
  };
}

function getIndexName(filter: MediaFilter): string {
  if (filter.checkId !== undefined) {
    return 'media_by_check';
  }
  return filter.profileId === undefined ? 'media_by_time' : 'media_by_profile';
}

/**
 * Selects the sort keys of the matching media, newest first. Each pair of
 * side and type is one ordered index range, and SQLite merges the ranges
 * lazily, so a page costs the same however rare its matches are.
 */
function selectSortKeys(filter: MediaFilter, after?: Condition): Condition {
  const ranges = (filter.side ? [filter.side] : SIDES).flatMap((side) =>
    (filter.type ? [filter.type] : MEDIA_TYPES).map((type) =>
      joinConditions([
        {
          sql: 'liveProfileId IS NOT NULL AND side = ? AND type = ?',
          parameters: [side, type],
        },
        matchOptional('liveProfileId = ?', filter.profileId),
        matchOptional('checkId = ?', filter.checkId),
        after,
        matchOptional('capturedAt >= ?', filter.capturedFrom),
        matchOptional('capturedAt < ?', filter.capturedBefore),
      ]),
    ),
  );
  const selects = ranges.map(
    (range) =>
      `SELECT capturedAt, id FROM media INDEXED BY ${getIndexName(filter)} WHERE ${range.sql}`,
  );
  return {
    sql: `${selects.join(' UNION ALL ')} ORDER BY capturedAt DESC, id DESC`,
    parameters: ranges.flatMap((range) => range.parameters),
  };
}

export function moveMedia(
  transaction: Transaction,
  ids: string[],
  { checkId, side }: MediaDestination,
): void {
  for (const where of matchIds(ids)) {
    transaction.updateRecords(
      'media',
      { checkId, side },
      narrowCondition(where, 'deleted = 0'),
    );
  }
}

/** Rows are inserted through `MediaFiles`, which stores their files first. */
export class MediaRepository {
  constructor(private readonly connection: DatabaseConnection) {}

  /** Newest first. */
  async listPage({
    cursor,
    limit,
    ...filter
  }: MediaFilter & PageRequest): Promise<Page<MediaSummary>> {
    const keys = selectSortKeys(
      filter,
      cursor ? matchAfterCursor('capturedAt', cursor) : undefined,
    );
    const rows = await this.connection.query(
      `${SELECT_SUMMARIES}
      WHERE media.id IN (SELECT id FROM (${keys.sql} ${buildLimitClause(limit)}))
      ORDER BY media.capturedAt DESC, media.id DESC`,
      keys.parameters,
    );
    return buildPage(rows.map(readSummary), limit, (media) => media.capturedAt);
  }

  /** Newest first. */
  async listIds(filter: MediaFilter): Promise<string[]> {
    const keys = selectSortKeys(filter);
    const rows = await this.connection.query(keys.sql, keys.parameters);
    return rows.map((row) => String(row.id));
  }

  count(filter: MediaFilter): Promise<number> {
    const keys = selectSortKeys(filter);
    return this.connection.queryNumber(
      `SELECT count(*) FROM (${keys.sql})`,
      keys.parameters,
    );
  }

  async countBySide(checkId: string): Promise<Record<Side, number>> {
    const [left, right, other] = await Promise.all(
      SIDES.map((side) => this.count({ checkId, side })),
    );
    return { left, right, other };
  }

  async get(id: string): Promise<MediaSummary | null> {
    const [media] = await this.getByIds([id]);
    return media ?? null;
  }

  /** Keeps the order of `ids` and omits those that are not live. */
  async getByIds(ids: string[]): Promise<MediaSummary[]> {
    const rows = await this.connection.queryByIds(
      SELECT_SUMMARIES,
      ids,
      'media.id',
    );
    const mediaById = new Map(
      rows.map(readSummary).map((media) => [media.id, media]),
    );
    return ids.flatMap((id) => mediaById.get(id) ?? []);
  }

  /** Moves all items in one transaction. Their children follow by id. */
  async move(
    ids: string[],
    { checkId, side }: MediaDestination,
  ): Promise<void> {
    await this.connection.write(async (transaction) => {
      await ensureLiveParent(
        this.connection,
        transaction,
        'check_record',
        checkId,
      );
      moveMedia(transaction, ids, { checkId, side });
    });
  }

  async getStorageUsage(): Promise<StorageUsage> {
    const rows = await this.connection.query(
      `SELECT CASE deleted WHEN 1 THEN 'deleted' ELSE type END AS category, sum(fileSize) AS byteCount
      FROM (
        SELECT deleted, type, fileSize FROM media WHERE filePath IS NOT NULL
        UNION ALL
        SELECT deleted, 'voiceNote', fileSize FROM voice_note WHERE filePath IS NOT NULL
      ) GROUP BY category`,
    );
    const [photoBytes, videoBytes, voiceNoteBytes, deletedBytes] = [
      'photo',
      'video',
      'voiceNote',
      'deleted',
    ].map((category) =>
      Number(rows.find((row) => row.category === category)?.byteCount ?? 0),
    );
    const totalBytes = photoBytes + videoBytes + voiceNoteBytes;
    return { photoBytes, videoBytes, voiceNoteBytes, totalBytes, deletedBytes };
  }
}
