import { v4 as createUuid } from 'uuid';
import {
  SIDES,
  type Check,
  type Side,
  type Timestamp,
} from '../../types/records';
import { checkFieldsSchema, type CheckFields } from '../../types/schemas';
import { ensureLiveParent } from '../ancestors';
import {
  buildLimitClause,
  buildPage,
  matchAfterCursor,
  type Page,
  type PageRequest,
} from '../paging';
import { readCheck, readOptionalText } from '../rows';
import {
  buildUpdate,
  joinConditions,
  matchId,
  matchIds,
  matchOptional,
  narrowCondition,
} from '../statements';
import type { SqlRow } from '../../services/SqlDatabase';
import type { CheckSummary } from '../../types/summaries';
import type { DatabaseConnection, Transaction } from '../DatabaseConnection';

export interface NewCheck {
  profileId: string;
  title?: string;
  checkedAt?: Timestamp;
}

export interface CheckPageRequest extends PageRequest {
  profileId: string;
  /** Only Checks with media on this side, whose `thumbPath` then shows it. */
  side?: Side;
  /** Inclusive lower bound of `checkedAt`. */
  checkedFrom?: Timestamp;
  /** Exclusive upper bound of `checkedAt`. */
  checkedBefore?: Timestamp;
}

const IS_VISIBLE = `deleted = 0 AND EXISTS (
  SELECT 1 FROM profile WHERE profile.id = profileId AND profile.deleted = 0)`;

/** Its one parameter is the side whose thumbnail is preferred, or ''. */
const SUMMARY_COLUMNS = `*, (
  SELECT thumbPath FROM media INDEXED BY media_by_check
  WHERE checkId = check_record.id AND media.deleted = 0 AND thumbPath IS NOT NULL
  ORDER BY side = ? DESC, capturedAt DESC LIMIT 1) AS thumbPath`;

const editedFieldsSchema = checkFieldsSchema.partial();

function readSummary(row: SqlRow): CheckSummary {
  const getCount = (side: Side): number => Number(row[`${side}Count`]);
  return {
    ...readCheck(row),
    mediaCount: SIDES.reduce((sum, side) => sum + getCount(side), 0),
    sides: SIDES.filter((side) => getCount(side) > 0),
    thumbPath: readOptionalText(row.thumbPath),
  };
}

export async function insertCheck(
  connection: DatabaseConnection,
  transaction: Transaction,
  id: string,
  { profileId, title = '', checkedAt = new Date().toISOString() }: NewCheck,
): Promise<void> {
  const fields = checkFieldsSchema.parse({
    title,
    checkedAt,
    notes: '',
    details: '',
  });
  await ensureLiveParent(connection, transaction, 'profile', profileId);
  transaction.insertRecord('check_record', { id, profileId, ...fields });
}

export class CheckRepository {
  constructor(private readonly connection: DatabaseConnection) {}

  /** Newest first. */
  async listSummaries(request: CheckPageRequest): Promise<Page<CheckSummary>> {
    const { side, cursor, limit } = request;
    const where = joinConditions([
      {
        sql: `profileId = ? AND ${IS_VISIBLE}`,
        parameters: [request.profileId],
      },
      side && { sql: `${side}Count > 0`, parameters: [] },
      matchOptional('checkedAt >= ?', request.checkedFrom),
      matchOptional('checkedAt < ?', request.checkedBefore),
      cursor ? matchAfterCursor('checkedAt', cursor) : undefined,
    ]);
    const indexName = side ? `check_with_${side}` : 'check_by_profile';
    const rows = await this.connection.query(
      `SELECT ${SUMMARY_COLUMNS} FROM check_record INDEXED BY ${indexName}
      WHERE ${where.sql}
      ORDER BY checkedAt DESC, id DESC ${buildLimitClause(limit)}`,
      [side ?? '', ...where.parameters],
    );
    return buildPage(rows.map(readSummary), limit, (check) => check.checkedAt);
  }

  async get(id: string): Promise<Check | null> {
    const [row] = await this.connection.query(
      `SELECT * FROM check_record WHERE id = ? AND ${IS_VISIBLE}`,
      [id],
    );
    return row ? readCheck(row) : null;
  }

  async getSummary(id: string): Promise<CheckSummary | null> {
    const [row] = await this.connection.query(
      `SELECT ${SUMMARY_COLUMNS} FROM check_record WHERE id = ? AND ${IS_VISIBLE}`,
      ['', id],
    );
    return row ? readSummary(row) : null;
  }

  async create(check: NewCheck): Promise<Check> {
    const id = createUuid();
    await this.connection.write((transaction) =>
      insertCheck(this.connection, transaction, id, check),
    );
    const [row] = await this.connection.query(
      'SELECT * FROM check_record WHERE id = ?',
      [id],
    );
    return readCheck(row);
  }

  /** Writes nothing when the Check is deleted or no field differs. */
  async update(id: string, fields: Partial<CheckFields>): Promise<void> {
    const columns = editedFieldsSchema.parse(fields);
    await this.connection.write(async (transaction) => {
      const check = await this.get(id);
      const names = Object.keys(columns) as (keyof CheckFields)[];
      if (
        check &&
        names.some(
          (name) =>
            columns[name] !== undefined && columns[name] !== check[name],
        )
      ) {
        transaction.updateRecords('check_record', columns, matchId(id));
      }
    });
  }

  async moveToProfile(id: string, profileId: string): Promise<void> {
    await this.connection.write(async (transaction) => {
      await ensureLiveParent(
        this.connection,
        transaction,
        'profile',
        profileId,
      );
      transaction.updateRecords(
        'check_record',
        { profileId },
        narrowCondition(matchId(id), 'deleted = 0'),
      );
    });
  }

  /**
   * Swaps left and right. Pending recordings and restorable deleted media
   * follow, so that they do not return on the wrong side.
   */
  async swapSides(id: string): Promise<void> {
    const where = {
      sql: "checkId = ? AND side IN ('left', 'right')",
      parameters: [id],
    };
    await this.connection.write(async (transaction) => {
      const rows = await this.connection.query(
        `SELECT id, side FROM media WHERE ${where.sql} AND isPurged = 0`,
        where.parameters,
      );
      for (const side of ['left', 'right']) {
        const ids = rows
          .filter((row) => row.side !== side)
          .map((row) => String(row.id));
        matchIds(ids).forEach((chunk) =>
          transaction.updateRecords('media', { side }, chunk),
        );
      }
      transaction.add(
        buildUpdate('pending_recording', {}, where, [
          "side = CASE side WHEN 'left' THEN 'right' ELSE 'left' END",
        ]),
      );
    });
  }
}
