import { useMediaUri } from '../../hooks/storeHooks';
import { StoredAnnotationOverlay } from '../annotations/StoredAnnotationOverlay';
import { VideoPicture } from '../video/VideoPicture';
import { PhotoImage } from './PhotoImage';
import type { PlaybackStore } from '../../stores/records/PlaybackStore';
import type { Size } from '../../types/geometry';
import type { MediaSummary } from '../../types/summaries';
import type { JSX } from 'react';

interface MediaLayersProps {
  media: MediaSummary;
  size: Size;
  /** Without it a video shows its thumbnail. */
  playback?: PlaybackStore;
  showsMarks: boolean;
  onStillError: () => void;
}

/** A photo with its marks, or a video over its thumbnail. */
export function MediaLayers({
  media,
  size,
  playback,
  showsMarks,
  onStillError,
}: MediaLayersProps): JSX.Element {
  const stillUri = useMediaUri(
    media.type === 'photo' ? media.filePath : media.thumbPath,
  );
  return (
    <>
      {stillUri !== null && (
        <PhotoImage uri={stillUri} size={size} onError={onStillError} />
      )}
      {playback && <VideoPicture playback={playback} />}
      {showsMarks && media.hasAnnotations && (
        <StoredAnnotationOverlay mediaId={media.id} size={size} />
      )}
    </>
  );
}
