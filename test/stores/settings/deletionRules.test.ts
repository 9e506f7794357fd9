import dayjs from 'dayjs';
import { isSameName } from '../../../src/stores/settings/ProfileRecordsStore';
import { countRemainingDays } from '../../../src/stores/settings/RecentlyDeletedStore';

describe('isSameName', () => {
  it.each([
    [' mia ', 'Mia'],
    ['ZOE\u0308', 'Zoë'],
    ['D’Arcy', "D'Arcy"],
    ['mary  ann', 'Mary Ann'],
  ])('accepts %j for %j', (typedName, profileName) => {
    expect(isSameName(typedName, profileName)).toBe(true);
  });

  it.each(['', 'Mi', 'Mia 2'])('rejects %j for "Mia"', (typedName) => {
    expect(isSameName(typedName, 'Mia')).toBe(false);
  });
});

describe('countRemainingDays', () => {
  it.each([
    [0, 30],
    [23, 30],
    [25, 29],
    [29 * 24 + 1, 1],
    [40 * 24, 1],
    [-48, 30],
  ])(
    '%i hours after the deletion returns %i',
    (hourCount, expectedDayCount) => {
      const deletedAt = dayjs().subtract(hourCount, 'hour').toISOString();

      expect(countRemainingDays(deletedAt)).toBe(expectedDayCount);
    },
  );
});
