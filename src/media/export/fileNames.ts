import dayjs from 'dayjs';
import type { Side, Timestamp } from '../../types/records';
import type { MediaSummary } from '../../types/summaries';

/** At 4 bytes each, this leaves room in a 255-byte file name. */
const MAX_PART_CODE_POINTS = 40;
const FALLBACK_PART = 'Otolog';

/** Control characters but whitespace, bidirectional controls, apostrophes. */
const REMOVED_CHARACTERS =
  /(?!\s)\p{Cc}|[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069'‘’`]/gu;
/** Whitespace, and what a file system or a `file://` URL gives a meaning. */
const SEPARATOR_RUNS = /[\s/\\:*?"“”<>|%#&+;,.^[\]{}-]+/g;

const SIDE_PARTS: Record<Side, string> = {
  left: 'left-ear',
  right: 'right-ear',
  other: 'other',
};

interface FileNameParts {
  profileName: string;
  /** What the file shows, such as `right-ear` or `report`. */
  subject: string;
  timestamp: Timestamp;
  extension: string;
}

/** Keeps the letters of every script and emoji. Never returns ''. */
export function sanitizeFileNamePart(text: string): string {
  const joinedText = text
    .normalize('NFC')
    .replace(REMOVED_CHARACTERS, '')
    .replace(SEPARATOR_RUNS, '-');
  const part = Array.from(joinedText).slice(0, MAX_PART_CODE_POINTS).join('');
  return part.replace(/^-|-$/g, '') || FALLBACK_PART;
}

/** Returns a name such as `Mia_right-ear_2027-01-10_1920.jpg`, in local time. */
export function buildFileName(parts: FileNameParts): string {
  const name = sanitizeFileNamePart(parts.profileName);
  const time = dayjs(parts.timestamp).format('YYYY-MM-DD_HHmm');
  return `${name}_${parts.subject}_${time}.${parts.extension}`;
}

/** Names a mirrored capture as such, because it can pass for the other ear. */
export function getMediaSubject(
  media: Pick<MediaSummary, 'side' | 'isMirrored'>,
): string {
  return `${SIDE_PARTS[media.side]}${media.isMirrored ? '-mirrored' : ''}`;
}

/** Numbers repeated names from `_2`, ignoring case as file systems do. */
export function makeFileNamesUnique(fileNames: string[]): string[] {
  const countsByName = new Map<string, number>();
  return fileNames.map((fileName) => {
    const key = fileName.toLowerCase();
    const count = (countsByName.get(key) ?? 0) + 1;
    countsByName.set(key, count);
    return count === 1 ? fileName : fileName.replace(/(?=\.\w+$)/, `_${count}`);
  });
}
