import { formatCount } from './formatting';
import type { ProfileCounts } from '../types/summaries';

/** Returns "2 Checks, 5 photos", omitting zeros, or `''` when all are zero. */
export function formatRecordCounts(
  counts: ProfileCounts & { profileCount?: number; annotationCount?: number },
): string {
  const countsByNoun = {
    profile: counts.profileCount ?? 0,
    Check: counts.checkCount,
    photo: counts.photoCount,
    video: counts.videoCount,
    'voice note': counts.voiceNoteCount,
    mark: counts.annotationCount ?? 0,
  };
  return Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(', ');
}
