import { buildFileName, getMediaSubject } from './fileNames';
import type { MediaType } from '../../types/records';
import type { MediaSummary } from '../../types/summaries';

/** A file that leaves the app, with the name that its receiver sees. */
export type ExportFile = { fileName: string; mimeType: string } & (
  { sourcePath: string } | { createBytes: () => Promise<Uint8Array> }
);

const FORMATS: Record<MediaType, { extension: string; mimeType: string }> = {
  photo: { extension: 'jpg', mimeType: 'image/jpeg' },
  video: { extension: 'mp4', mimeType: 'video/mp4' },
};

/** Returns the `fileName` and `mimeType` under which `media` is exported. */
export function describeMediaFile(
  media: MediaSummary,
): Pick<ExportFile, 'fileName' | 'mimeType'> {
  const { extension, mimeType } = FORMATS[media.type];
  const fileName = buildFileName({
    profileName: media.profileName,
    subject: getMediaSubject(media),
    timestamp: media.capturedAt,
    extension,
  });
  return { fileName, mimeType };
}
