import dayjs from 'dayjs';

/** A time of day as typed. `period` is `null` on a 24-hour clock. */
export interface ClockTime {
  hour: string;
  minute: string;
  period: 'AM' | 'PM' | null;
}

export function getClockTime(
  date: dayjs.ConfigType,
  uses24HourClock: boolean,
): ClockTime {
  const time = dayjs(date);
  const period = time.hour() < 12 ? 'AM' : 'PM';
  return {
    hour: time.format(uses24HourClock ? 'HH' : 'h'),
    minute: time.format('mm'),
    period: uses24HourClock ? null : period,
  };
}

function getRangeError(
  text: string,
  min: number,
  max: number,
): string | undefined {
  const isValid =
    /^\d{1,2}$/.test(text.trim()) && Number(text) >= min && Number(text) <= max;
  return isValid ? undefined : `Use ${min} to ${max}.`;
}

export function getClockTimeErrors({ hour, minute, period }: ClockTime): {
  hour?: string;
  minute?: string;
} {
  return {
    hour: period ? getRangeError(hour, 1, 12) : getRangeError(hour, 0, 23),
    minute: getRangeError(minute, 0, 59),
  };
}

/** Returns `day` at `time`, which must have no errors. */
export function applyClockTime(day: dayjs.ConfigType, time: ClockTime): Date {
  const hour = time.period
    ? (Number(time.hour) % 12) + (time.period === 'PM' ? 12 : 0)
    : Number(time.hour);
  return dayjs(day)
    .startOf('day')
    .hour(hour)
    .minute(Number(time.minute))
    .toDate();
}
