import { LiveQuery } from '../queries/LiveQuery';
import type { Annotation } from '../../types/records';
import type { AppStores } from '../createAppStores';

export function createAnnotationQuery(
  { database }: Pick<AppStores, 'database'>,
  mediaId: string,
): LiveQuery<Annotation[]> {
  return new LiveQuery(database, () =>
    database.annotations.listByMedia(mediaId),
  );
}
