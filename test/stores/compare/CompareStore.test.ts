import { when } from 'mobx';
import { CompareStore } from '../../../src/stores/compare/CompareStore';
import { countDaysBetween } from '../../../src/stores/compare/comparisonRules';
import {
  findLatestComparison,
  findPair,
} from '../../../src/stores/compare/findPairs';
import { createTestLibrary } from '../../builders/createTestLibrary';
import { createTestStores } from '../../support/createTestStores';
import type { CheckPair } from '../../../src/stores/compare/comparisonRules';
import type { Side } from '../../../src/types/records';

const RIGHT: Side[] = ['right'];
const LEFT: Side[] = ['left'];

/** Adds one Check a day, oldest first, titled with its index. */
async function createChecks(
  sidesByCheck: Side[][],
  tier: 'free' | 'paid' | 'lapsed' = 'paid',
) {
  const stores = await createTestStores({ tier });
  const library = await createTestLibrary(stores);
  const checks = [];
  for (const [index, sides] of sidesByCheck.entries()) {
    const checkedAt = new Date(2027, 0, index + 1).toISOString();
    const { id } = await library.addCheck({ title: `${index}`, checkedAt });
    for (const side of sides) {
      await library.addPhoto({ checkId: id, side });
    }
    checks.push((await stores.database.checks.getSummary(id))!);
  }
  const scope = { profileId: stores.profile.id, side: 'right' as const };
  return { stores, database: stores.database, checks, scope };
}

function getIndexes(pair?: CheckPair | null) {
  return pair?.map(({ title }) => Number(title));
}

describe('findPair', () => {
  it.each([
    ['the latest two by default', [], [2, 4]],
    ['a Check and the one before it', [2], [0, 2]],
    ['the oldest Check and the one after it', [0], [0, 2]],
    ['two chosen Checks, the earlier first', [4, 0], [0, 4]],
    ['a neighbor instead of the same Check twice', [4, 4], [2, 4]],
    ['the latest two instead of a Check without the side', [1], [2, 4]],
  ])('returns %s', async (_title, preferredIndexes, expected) => {
    const { database, checks, scope } = await createChecks([
      RIGHT,
      LEFT,
      RIGHT,
      [],
      RIGHT,
      LEFT,
    ]);
    const preferredIds = preferredIndexes.map((index) => checks[index].id);

    const pair = await findPair(database, scope, preferredIds);

    expect(getIndexes(pair)).toEqual(expected);
  });

  it('ignores a chosen Check that moved to another profile', async () => {
    const { database, checks, scope } = await createChecks([RIGHT, RIGHT]);
    const other = await database.profiles.create('Leo');
    await database.checks.moveToProfile(checks[0].id, other.id);

    const pair = await findPair(database, scope, [checks[0].id, checks[1].id]);

    expect(pair).toBeNull();
  });
});

describe('findLatestComparison', () => {
  it('returns nothing until two Checks share a side', async () => {
    const { database, scope } = await createChecks([
      LEFT,
      RIGHT,
      ['other'],
      [],
    ]);

    expect(await findLatestComparison(database, scope.profileId)).toBeNull();
  });

  it('looks past more than a page of empty Checks', async () => {
    const emptyChecks = Array(10).fill([]);
    const { database, scope } = await createChecks([
      RIGHT,
      LEFT,
      LEFT,
      ...emptyChecks,
      RIGHT,
    ]);

    const comparison = await findLatestComparison(database, scope.profileId);

    expect(comparison?.side).toBe('left');
    expect(getIndexes(comparison?.pair)).toEqual([1, 2]);
  });

  it('chooses the preferred side when the Checks share both', async () => {
    const { database, scope } = await createChecks([
      [...LEFT, ...RIGHT],
      [...LEFT, ...RIGHT],
    ]);

    const comparison = await findLatestComparison(
      database,
      scope.profileId,
      'right',
    );

    expect(comparison?.side).toBe('right');
  });

  it('reads one page however many Checks there are', async () => {
    const { database, scope } = await createChecks(Array(20).fill(RIGHT));
    const listSummaries = jest.spyOn(database.checks, 'listSummaries');

    await findLatestComparison(database, scope.profileId);

    expect(listSummaries).toHaveBeenCalledTimes(1);
  });
});

describe('CompareStore', () => {
  it.each(['free', 'lapsed'] as const)(
    'yields no pair in the %s tier',
    async (tier) => {
      const { stores, scope } = await createChecks([RIGHT, RIGHT], tier);
      const store = new CompareStore(stores, scope);

      await when(() => store.selection.value !== undefined);

      expect(store.isLocked).toBe(true);
      expect(store.selection.value?.pair).toBeNull();
    },
  );

  it('refuses a Check without the side, and the opposite Check', async () => {
    const { stores, checks, scope } = await createChecks([RIGHT, RIGHT, LEFT]);
    const store = new CompareStore(stores, scope);

    expect(() => store.selectCheck(checks[2], checks[0].id)).toThrow(
      'missingSide',
    );
    expect(() => store.selectCheck(checks[0], checks[0].id)).toThrow(
      'sameCheck',
    );
  });

  it('replaces a Check that is deleted while it is shown', async () => {
    const { stores, database, checks, scope } = await createChecks([
      RIGHT,
      RIGHT,
      RIGHT,
    ]);
    const store = new CompareStore(stores, scope);
    await when(() => store.selection.value !== undefined);

    await database.deletions.deleteCheck(checks[2].id);
    await when(() => store.selection.value?.pair?.[1].id !== checks[2].id);

    expect(getIndexes(store.selection.value?.pair)).toEqual([0, 1]);
  });
});

it('counts calendar days, not periods of 24 hours', () => {
  const buildTime = (day: number, hour: number) => ({
    checkedAt: new Date(2027, 0, day, hour).toISOString(),
  });

  expect(countDaysBetween(buildTime(1, 23), buildTime(2, 1))).toBe(1);
  expect(countDaysBetween(buildTime(1, 1), buildTime(1, 23))).toBe(0);
});
