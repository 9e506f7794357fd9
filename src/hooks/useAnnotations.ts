import { useMemo } from 'react';
import { createAnnotationQuery } from '../stores/annotations/createAnnotationQuery';
import { useAppStores } from './useAppStores';
import type { Annotation } from '../types/records';

/**
 * Returns a photo's saved annotations, or none while they load. The calling
 * component must be an `observer`.
 */
export function useAnnotations(mediaId: string): Annotation[] {
  const stores = useAppStores();
  const query = useMemo(
    () => createAnnotationQuery(stores, mediaId),
    [stores, mediaId],
  );
  return query.value ?? [];
}
