import {
  applyClockTime,
  getClockTime,
  getClockTimeErrors,
} from '../../src/utils/clockTime';

it.each([true, false])(
  'keeps every hour of the day when uses24HourClock is %s',
  (uses24HourClock) => {
    for (let hour = 0; hour < 24; hour += 1) {
      const date = new Date(2027, 0, 10, hour, 5);

      expect(applyClockTime(date, getClockTime(date, uses24HourClock))).toEqual(
        date,
      );
    }
  },
);

it.each([
  [{ hour: '24', minute: '00', period: null }, { hour: 'Use 0 to 23.' }],
  [{ hour: '0', minute: '00', period: 'AM' }, { hour: 'Use 1 to 12.' }],
  [{ hour: '7', minute: '', period: null }, { minute: 'Use 0 to 59.' }],
  [{ hour: '7', minute: '1.5', period: null }, { minute: 'Use 0 to 59.' }],
] as const)('refuses %j', (time, expectedErrors) => {
  expect(getClockTimeErrors(time)).toEqual(expectedErrors);
});
