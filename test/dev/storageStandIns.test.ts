import { createTestSqlDatabase } from '../fakes/createTestSqlDatabase';
import { FakeFileStorage } from '../fakes/FakeFileStorage';

describe('SqlJsDatabase', () => {
  it('rolls a batch back when one statement fails', async () => {
    const database = await createTestSqlDatabase();
    await database.executeBatch([{ sql: 'CREATE TABLE item (id UNIQUE)' }]);
    const insert = { sql: 'INSERT INTO item VALUES (?)', parameters: [1] };

    await expect(database.executeBatch([insert, insert])).rejects.toThrow();

    expect(await database.query({ sql: 'SELECT * FROM item' })).toEqual([]);
  });

  it('binds the parameters of a query as text, as Android does', async () => {
    const database = await createTestSqlDatabase();

    const rows = await database.query({
      sql: 'SELECT ? AS first, ? AS second',
      parameters: [1, null],
    });

    expect(rows).toEqual([{ first: '1', second: '' }]);
  });
});

describe('MemoryFileStorage', () => {
  it('fails only the write that callNumber selects', async () => {
    const storage = new FakeFileStorage();
    storage.faults.add({ callNumber: 2 });

    await Promise.allSettled(
      [1, 2, 3].map((byte) =>
        storage.appendFile('/media/spool', Uint8Array.of(byte)),
      ),
    );

    expect(await storage.readFile('/media/spool')).toEqual(Uint8Array.of(1, 3));
  });

  it('rejects a write into a missing directory', async () => {
    const storage = new FakeFileStorage();

    await expect(
      storage.writeFile('/media/missing/photo.jpg', Uint8Array.of(1)),
    ).rejects.toThrow('ENOENT');
  });
});
