import { observer } from 'mobx-react-lite';
import { useAnnotations } from '../../hooks/useAnnotations';
import { AnnotationOverlay } from './AnnotationOverlay';
import type { Size } from '../../types/geometry';
import type { JSX } from 'react';

/** Draws a photo's saved annotations, in every tier. */
export const StoredAnnotationOverlay = observer(
  function StoredAnnotationOverlay({
    mediaId,
    size,
  }: {
    mediaId: string;
    size: Size;
  }): JSX.Element {
    return (
      <AnnotationOverlay annotations={useAnnotations(mediaId)} size={size} />
    );
  },
);
