import dayjs from 'dayjs';
import type { DateFormatter } from './DateFormatter';
import type { Timestamp } from '../types/records';

/** Whole local days: `from` is inclusive and `before` is exclusive. */
export interface DateRange {
  from: Timestamp;
  before: Timestamp;
}

export function createDateRange(
  firstDay: dayjs.ConfigType,
  lastDay: dayjs.ConfigType,
): DateRange {
  return {
    from: dayjs(firstDay).startOf('day').toISOString(),
    before: dayjs(lastDay).add(1, 'day').startOf('day').toISOString(),
  };
}

/** Returns the range of `dayCount` days that ends with today. */
export function createRecentRange(dayCount: number): DateRange {
  return createDateRange(dayjs().subtract(dayCount - 1, 'day'), dayjs());
}

export function getLastDay(range: DateRange): Date {
  return dayjs(range.before).subtract(1, 'day').toDate();
}

export function formatDateRange(
  range: DateRange,
  dateFormatter: DateFormatter,
): string {
  const first = dateFormatter.formatRelativeDate(range.from);
  const last = dateFormatter.formatRelativeDate(getLastDay(range));
  return first === last ? first : `${first} – ${last}`;
}
