import { NativeModules } from 'react-native';
import { createNativeSqlDatabase } from '../../src/platform/nativeSqlDatabase';
import { createSqlitePlugin } from './support/sqlitePlugin';

// The library's JavaScript is real, and keeps one connection per process.
const plugin = createSqlitePlugin();
NativeModules.SQLite = plugin;
const database = createNativeSqlDatabase();

beforeAll(() => {
  jest.spyOn(console, 'log').mockImplementation(() => {});
});

it('reports a failed open and retries it on the next call', async () => {
  plugin.open.mockImplementationOnce(async (_options, _onSuccess, onError) => {
    await Promise.resolve();
    onError('disk I/O error');
  });

  await expect(database.query({ sql: 'SELECT 1' })).rejects.toThrow(
    'Could not open database',
  );
  expect(await database.query({ sql: 'SELECT 1 AS one' })).toEqual([
    { one: 1 },
  ]);
});

it('commits a batch with its parameters', async () => {
  await database.executeBatch([
    { sql: 'CREATE TABLE committed (name TEXT, size INTEGER, note TEXT)' },
    {
      sql: 'INSERT INTO committed VALUES (?, ?, ?)',
      parameters: ['Mia', 3, null],
    },
  ]);

  expect(await database.query({ sql: 'SELECT * FROM committed' })).toEqual([
    { name: 'Mia', size: 3, note: null },
  ]);
});

it('rolls back a batch in which one statement fails', async () => {
  await database.executeBatch([{ sql: 'CREATE TABLE reverted (id UNIQUE)' }]);
  const insert = { sql: 'INSERT INTO reverted VALUES (1)' };

  await expect(database.executeBatch([insert, insert])).rejects.toThrow(
    'UNIQUE',
  );
  expect(await database.query({ sql: 'SELECT * FROM reverted' })).toEqual([]);
});

it('passes an empty string as text', async () => {
  await database.executeBatch([
    { sql: 'CREATE TABLE titled (title TEXT NOT NULL)' },
    { sql: 'INSERT INTO titled VALUES (?)', parameters: [''] },
  ]);

  expect(await database.query({ sql: 'SELECT * FROM titled' })).toEqual([
    { title: '' },
  ]);
});

describe('when a full disk makes SQLite roll back by itself', () => {
  const insertSmallRow = { sql: "INSERT INTO limited VALUES ('small')" };
  const insertLargeRow = { sql: 'INSERT INTO limited VALUES (zeroblob(1e6))' };
  const selectRows = { sql: 'SELECT * FROM limited' };

  beforeEach(async () => {
    await database.executeBatch([{ sql: 'CREATE TABLE limited (content)' }]);
    await database.query({ sql: 'PRAGMA max_page_count = 50' });
    await expect(
      database.executeBatch([insertSmallRow, insertLargeRow, insertSmallRow]),
    ).rejects.toThrow('SQLite');
  });

  afterEach(() => database.executeBatch([{ sql: 'DROP TABLE limited' }]));

  it('keeps no statement of the batch', async () => {
    expect(await database.query(selectRows)).toEqual([]);
  });

  it('commits the next batch', async () => {
    await database.executeBatch([insertSmallRow]);

    expect(await database.query(selectRows)).toEqual([{ content: 'small' }]);
  });
});

it('rejects an invalid query with the reason', async () => {
  await expect(
    database.query({ sql: 'SELECT * FROM missing' }),
  ).rejects.toThrow('no such table');
});
