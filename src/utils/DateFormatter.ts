import dayjs from 'dayjs';
import type { AppInfo } from '../services/AppInfo';

type DateInput = string | number | Date;

const OPTIONS_BY_STYLE = {
  /** 10 January */
  day: { day: 'numeric', month: 'long' },
  /** Sunday 10 January */
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Sun 10 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 10 January 2027, with the year even when it is the current one */
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  /** January */
  month: { month: 'long' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof OPTIONS_BY_STYLE;

/** Formats dates in the phone's locale and its 12- or 24-hour setting. */
export class DateFormatter {
  /** Creating an `Intl.DateTimeFormat` is slow in Hermes. */
  private readonly formatsByKey = new Map<string, Intl.DateTimeFormat>();

  constructor(
    private readonly appInfo: Pick<AppInfo, 'locale' | 'uses24HourClock'>,
  ) {}

  /** Adds the year when it is not the current one. */
  formatDate(date: DateInput, style: DateStyle = 'day'): string {
    const yearOptions = dayjs(date).isSame(dayjs(), 'year')
      ? {}
      : { year: 'numeric' as const };
    return this.format(date, { ...OPTIONS_BY_STYLE[style], ...yearOptions });
  }

  /** Returns "Today", "Yesterday" or the date. */
  formatRelativeDate(date: DateInput, style: DateStyle = 'day'): string {
    if (dayjs(date).isSame(dayjs(), 'day')) {
      return 'Today';
    }
    if (dayjs(date).isSame(dayjs().subtract(1, 'day'), 'day')) {
      return 'Yesterday';
    }
    return this.formatDate(date, style);
  }

  formatTime(date: DateInput): string {
    const time = this.format(date, {
      hour: this.appInfo.uses24HourClock ? '2-digit' : 'numeric',
      minute: '2-digit',
      hourCycle: this.appInfo.uses24HourClock ? 'h23' : 'h12',
    });
    // Hermes on Android formats `h23` as `h24`, which makes 00:05 "24:05".
    return time.replace(/^24/, '00');
  }

  formatDateTime(date: DateInput, style: DateStyle = 'day'): string {
    return `${this.formatDate(date, style)}, ${this.formatTime(date)}`;
  }

  private format(date: DateInput, options: Intl.DateTimeFormatOptions): string {
    // A format keeps the time zone in which it was created.
    const key = JSON.stringify([options, new Date().getTimezoneOffset()]);
    const dateFormat =
      this.formatsByKey.get(key) ??
      new Intl.DateTimeFormat(this.appInfo.locale, options);
    this.formatsByKey.set(key, dateFormat);
    return dateFormat.format(new Date(date));
  }
}
