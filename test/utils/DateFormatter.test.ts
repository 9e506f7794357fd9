import { DateFormatter } from '../../src/utils/DateFormatter';

const EVENING = new Date(2027, 0, 10, 19, 20);
const britishFormatter = new DateFormatter({
  locale: 'en-GB',
  uses24HourClock: true,
});

beforeEach(() => jest.useFakeTimers({ now: EVENING }));
afterEach(() => jest.useRealTimers());

it('follows the order of the locale', () => {
  const americanFormatter = new DateFormatter({
    locale: 'en-US',
    uses24HourClock: false,
  });

  expect(americanFormatter.formatDate(EVENING)).toBe('January 10');
});

it('follows the 12-hour setting against the default of the locale', () => {
  const formatter = new DateFormatter({
    locale: 'en-GB',
    uses24HourClock: false,
  });

  expect(formatter.formatTime(EVENING)).toMatch(/^7:20\spm$/);
});

it('adds the year to a date of another year', () => {
  expect(britishFormatter.formatDate(new Date(2026, 11, 24))).toBe(
    '24 December 2026',
  );
});

it('calls the previous calendar day Yesterday', () => {
  expect(
    britishFormatter.formatRelativeDate(new Date(2027, 0, 9, 23, 59)),
  ).toBe('Yesterday');
});

it('shows midnight as 00 when the engine formats h23 as h24', () => {
  const h24Format = new Intl.DateTimeFormat('en-GB', {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: 'h24',
  });
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValueOnce(h24Format);
  const formatter = new DateFormatter({
    locale: 'en-GB',
    uses24HourClock: true,
  });

  expect(formatter.formatTime(new Date(2027, 0, 10, 0, 5))).toBe('00:05');
});
