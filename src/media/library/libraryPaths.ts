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

export function getFileName(kind: FileKind, id: string): string {
  return `${id}.${LOCATIONS[kind].extension}`;
}

/** Returns a path relative to the media directory. */
export function getLibraryPath(kind: FileKind, id: string): string {
  return `${LOCATIONS[kind].directory}/${getFileName(kind, id)}`;
}

/** Returns the paths of a record's file and, if it has one, its thumbnail. */
export function listLibraryPaths(kind: StoredFileKind, id: string): string[] {
  const filePath = getLibraryPath(kind, id);
  return kind === 'voiceNote'
    ? [filePath]
    : [filePath, getLibraryPath('thumbnail', id)];
}
