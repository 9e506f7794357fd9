import type { StoredFileKind } from '../../database/tables';

type FileKind = StoredFileKind | 'thumbnail';

const LOCATIONS: Record<FileKind, { directory: string; extension: string }> = {
  photo: { directory: 'photos', extension: 'jpg' },
  video: { directory: 'videos', extension: 'mp4' },
  voiceNote: { directory: 'voice-notes', extension: 'm4a' },
  thumbnail: { directory: 'thumbnails', extension: 'jpg' },
};

/** Directories inside the media directory. */
export const LIBRARY_DIRECTORIES = Object.values(LOCATIONS).map(
  ({ directory }) => directory,
);

/** Returns a path relative to the media directory. */
export function getLibraryPath(kind: FileKind, id: string): string {
  const { directory, extension } = LOCATIONS[kind];
  return `${directory}/${id}.${extension}`;
}
