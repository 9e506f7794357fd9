import { PagedQuery } from '../queries/PagedQuery';
import type { Database } from '../../database/Database';
import type { MediaFilter, MediaSummary } from '../../types/summaries';

export function createMediaQuery(
  database: Database,
  filter: MediaFilter,
  pageSize?: number,
): PagedQuery<MediaSummary> {
  return new PagedQuery(
    database,
    (request) => database.media.listPage({ ...filter, ...request }),
    pageSize,
  );
}
