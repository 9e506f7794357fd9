import dayjs from 'dayjs';
import type { Timestamp } from '../../types/records';
import type { DateFormatter } from '../../utils/DateFormatter';

const RECENT_DAY_COUNT = 7;

/** Returns the heading under which Home lists a Check of `checkedAt`. */
export function getCheckGroupTitle(
  checkedAt: Timestamp,
  dateFormatter: DateFormatter,
): string {
  const today = dayjs().startOf('day');
  const day = dayjs(checkedAt).startOf('day');
  if (today.diff(day, 'day') < RECENT_DAY_COUNT) {
    return 'This week';
  }
  const month = dateFormatter.formatDate(checkedAt, 'month');
  return day.isSame(today, 'month') ? `Earlier in ${month}` : month;
}
