import dayjs from 'dayjs';
import { load, type Tags } from 'exifreader';
import type { Timestamp } from '../../types/records';

const EXIF_DATE_TIME = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/;
const EXIF_OFFSET = /^[+-]\d\d:\d\d/;

interface PhotoMetadata {
  capturedAt: Timestamp | null;
  /** 0 when the header does not state the size. */
  pixelCount: number;
}

/** Returns `null` for an invalid date, or the epoch of an unset clock. */
export function parseCaptureTime(text: string | null): Timestamp | null {
  const time = dayjs(text);
  return time.year() > 1970 && time.year() < 9999 ? time.toISOString() : null;
}

/** A time without an offset is read in the phone's time zone. */
function readCaptureTime(tags: Tags): Timestamp | null {
  const match = EXIF_DATE_TIME.exec(tags.DateTimeOriginal?.description ?? '');
  if (!match) {
    return null;
  }
  const [, year, month, day, time] = match;
  const [offset] = EXIF_OFFSET.exec(
    tags.OffsetTimeOriginal?.description ?? '',
  ) ?? [''];
  return parseCaptureTime(`${year}-${month}-${day}T${time}${offset}`);
}

export function readPhotoMetadata(bytes: Uint8Array): PhotoMetadata {
  try {
    const tags = load(bytes, { excludeTags: { xmp: true, icc: true } });
    const width = tags['Image Width']?.value ?? 0;
    const height = tags['Image Height']?.value ?? 0;
    return { capturedAt: readCaptureTime(tags), pixelCount: width * height };
  } catch {
    // Damaged or absent metadata does not make the picture unreadable.
    return { capturedAt: null, pixelCount: 0 };
  }
}
