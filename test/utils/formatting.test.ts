import {
  countCharacters,
  formatByteCount,
  formatMinutesAndSeconds,
} from '../../src/utils/formatting';
import { getCheckTitle } from '../../src/utils/labels';

it('counts an emoji as one character', () => {
  expect(countCharacters('Mia 🦄')).toBe(5);
});

it.each([
  [0, '0:00'],
  [12_900, '0:12'],
  [4_503_000, '75:03'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatMinutesAndSeconds(durationMs)).toBe(expected);
});

it.each([
  [0, '0 KB'],
  [24_100, '25 KB'],
  [999_900, '1 MB'],
  [412_300_000, '412 MB'],
  [2_000_000_000, '2 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

it.each([
  [2, 'Night check'],
  [8, 'Morning check'],
  [12, 'Afternoon check'],
  [19, 'Evening check'],
  [23, 'Night check'],
])('titles an untitled Check at hour %d "%s"', (hour, expected) => {
  const checkedAt = new Date(2027, 0, 10, hour).toISOString();

  expect(getCheckTitle({ title: ' ', checkedAt })).toBe(expected);
});
