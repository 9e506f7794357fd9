import { flattenAnnotations } from '../annotations/flattenAnnotations';
import { describeMediaFile, type ExportFile } from './ExportFile';
import type { Database } from '../../database/Database';
import type { Services } from '../../services/Services';
import type { MediaSummary } from '../../types/summaries';

type Dependencies = Pick<Services, 'fileStorage' | 'systemFonts'> & {
  database: Database;
};

/** Returns a copy of the photo at `photoPath` with its marks and their notes. */
export function createMarkedPhotoFile(
  { database, fileStorage, systemFonts }: Dependencies,
  media: MediaSummary,
  photoPath: string,
): ExportFile {
  const { fileName, mimeType } = describeMediaFile(media);
  return {
    fileName: fileName.replace(/\.jpg$/, '_marked.jpg'),
    mimeType,
    createBytes: async () =>
      flattenAnnotations(
        await fileStorage.readFile(photoPath),
        await database.annotations.listByMedia(media.id),
        systemFonts,
        { includesLegend: true },
      ),
  };
}
