import {
  isDownloaded,
  type Downloaded,
  type MediaSummary,
} from '../types/summaries';
import type { Database } from '../database/Database';
import type { Annotation, Check, Media } from '../types/records';

export const MAX_REPORT_IMAGE_COUNT = 100;

/** A Check and its media, oldest first. */
export interface CheckWithMedia {
  check: Check;
  media: MediaSummary[];
}

export interface ReportImage {
  /** Counted from 1 through the whole report. */
  number: number;
  media: Downloaded<Media>;
  annotations: Annotation[];
}

/** `notes` and `details` are empty when the report leaves them out. */
export interface ReportCheck extends Pick<
  Check,
  'title' | 'checkedAt' | 'notes' | 'details'
> {
  images: ReportImage[];
}

export interface ReportContent {
  profileName: string;
  createdAt: string;
  /** Oldest first. */
  checks: ReportCheck[];
}

/** What the user chose in the builder. */
export interface ReportRequest {
  profileName: string;
  /** Oldest first. */
  checks: CheckWithMedia[];
  mediaIds: ReadonlySet<string>;
  includesNotes: boolean;
  includesDetails: boolean;
}

/** Drops what `request` leaves out, then every Check that has nothing left. */
export function filterChecks(
  request: ReportRequest,
): { check: Check; media: Downloaded<Media>[] }[] {
  return request.checks
    .map(({ check, media }) => ({
      check: {
        ...check,
        notes: request.includesNotes ? check.notes.trim() : '',
        details: request.includesDetails ? check.details.trim() : '',
      },
      media: media
        .filter(isDownloaded)
        .filter(({ id }) => request.mediaIds.has(id)),
    }))
    .filter(
      ({ check, media }) => media.length > 0 || check.notes || check.details,
    );
}

export async function readReportContent(
  database: Pick<Database, 'annotations'>,
  request: ReportRequest,
): Promise<ReportContent> {
  if (request.mediaIds.size > MAX_REPORT_IMAGE_COUNT) {
    throw new RangeError(
      `mediaIds must have at most ${MAX_REPORT_IMAGE_COUNT} items, got ${request.mediaIds.size}`,
    );
  }
  const checks: ReportCheck[] = [];
  let imageCount = 0;
  for (const { check, media: mediaItems } of filterChecks(request)) {
    const images: ReportImage[] = [];
    for (const media of mediaItems) {
      imageCount += 1;
      const annotations = await database.annotations.listByMedia(media.id);
      images.push({ number: imageCount, media, annotations });
    }
    checks.push({ ...check, images });
  }
  const createdAt = new Date().toISOString();
  return { profileName: request.profileName, createdAt, checks };
}

export function listImages(content: ReportContent): ReportImage[] {
  return content.checks.flatMap(({ images }) => images);
}
