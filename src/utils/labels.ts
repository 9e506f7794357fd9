import dayjs from 'dayjs';
import { SIDES, type Check, type MediaType, type Side } from '../types/records';

export const SIDE_NAMES: Record<Side, string> = {
  left: 'Left',
  right: 'Right',
  other: 'Other',
};

/** The segments of a control that selects a side. */
export const SIDE_SEGMENTS = SIDES.map((value) => ({
  value,
  label: SIDE_NAMES[value],
}));

export const SIDE_TITLES: Record<Side, string> = {
  left: 'Left ear',
  right: 'Right ear',
  other: 'Other',
};

/** For the middle of a sentence. */
export const SIDE_PHRASES: Record<Side, string> = {
  left: 'left ear',
  right: 'right ear',
  other: 'other area',
};

export const MEDIA_TYPE_NAMES: Record<MediaType, string> = {
  photo: 'Photo',
  video: 'Video',
};

const DAY_PERIODS = [
  { endHour: 5, title: 'Night check' },
  { endHour: 12, title: 'Morning check' },
  { endHour: 17, title: 'Afternoon check' },
  { endHour: 22, title: 'Evening check' },
];

/** Returns the title, or the time of day when the title is blank. */
export function getCheckTitle({
  title,
  checkedAt,
}: Pick<Check, 'title' | 'checkedAt'>): string {
  const hour = dayjs(checkedAt).hour();
  const period =
    DAY_PERIODS.find(({ endHour }) => hour < endHour) ?? DAY_PERIODS[0];
  return title.trim() || period.title;
}
