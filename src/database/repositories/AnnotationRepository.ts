import {
  annotationDraftSchema,
  type AnnotationDraft,
} from '../../types/schemas';
import { ensureLiveParent, LIVE_COLUMNS } from '../ancestors';
import { readAnnotation } from '../rows';
import { matchId, matchIds } from '../statements';
import type { Annotation } from '../../types/records';
import type { DatabaseConnection } from '../DatabaseConnection';

function serializeContent({
  kind,
  points,
  color,
  text,
}: AnnotationDraft): string {
  return JSON.stringify([kind, points, color, text]);
}

function isEdited(draft: AnnotationDraft, original?: AnnotationDraft): boolean {
  return !original || serializeContent(original) !== serializeContent(draft);
}

/** An annotation that the editor removes gets no `deletionId`. */
function isDeletedWithPhoto(annotation: Annotation): boolean {
  return annotation.deletionId !== null;
}

export class AnnotationRepository {
  constructor(private readonly connection: DatabaseConnection) {}

  /** In drawing order. */
  async listByMedia(mediaId: string): Promise<Annotation[]> {
    const rows = await this.connection.query(
      'SELECT * FROM annotation WHERE mediaId = ? AND deleted = 0 ORDER BY "order", id',
      [mediaId],
    );
    return rows.map(readAnnotation);
  }

  /**
   * Stores `drafts` as the photo's annotations, writing only what differs.
   * `baseline` is the list that the editor opened with: only differences from
   * it are written, so what sync changed in the meantime is kept. A photo that
   * was deleted in the meantime is restored with all of `drafts`.
   */
  async replaceForMedia(
    mediaId: string,
    drafts: AnnotationDraft[],
    baseline?: AnnotationDraft[],
  ): Promise<void> {
    const validDrafts = annotationDraftSchema.array().parse(drafts);
    await this.connection.write(async (transaction) => {
      const previous = baseline ?? (await this.listByMedia(mediaId));
      const rows = await this.connection.query(
        'SELECT * FROM annotation WHERE mediaId = ?',
        [mediaId],
      );
      const storedById = new Map(
        rows.map(readAnnotation).map((stored) => [stored.id, stored]),
      );

      validDrafts.forEach((draft, order) => {
        const stored = storedById.get(draft.id);
        const original = previous.find(({ id }) => id === draft.id);
        if (!stored) {
          transaction.insertRecord('annotation', { ...draft, mediaId, order });
        } else if (isEdited(draft, original) || isDeletedWithPhoto(stored)) {
          const columns = { ...draft, order, ...LIVE_COLUMNS };
          transaction.updateRecords('annotation', columns, matchId(draft.id));
        } else if (!stored.deleted && stored.order !== order) {
          transaction.updateRecords('annotation', { order }, matchId(draft.id));
        }
      });
      if (transaction.statements.length > 0) {
        await ensureLiveParent(this.connection, transaction, 'media', mediaId);
      }

      const removedIds = previous
        .map(({ id }) => id)
        .filter(
          (id) =>
            !validDrafts.some((draft) => draft.id === id) &&
            !storedById.get(id)?.deleted,
        );
      for (const where of matchIds(removedIds)) {
        transaction.updateRecords(
          'annotation',
          { deleted: true, deletedAt: new Date().toISOString() },
          where,
        );
      }
    });
  }
}
