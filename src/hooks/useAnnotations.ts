import { useMemo } from 'react';
import { LiveQuery } from '../stores/queries/LiveQuery';
import { useAppStores } from './useAppStores';
import type { Annotation } from '../types/records';

/**
 * Returns a photo's saved annotations, or none while they load. The calling
 * component must be an `observer`.
 */
export function useAnnotations(mediaId: string): Annotation[] {
  const { database } = useAppStores();
  const query = useMemo(
    () =>
      new LiveQuery(database, () => database.annotations.listByMedia(mediaId)),
    [database, mediaId],
  );
  return query.value ?? [];
}
