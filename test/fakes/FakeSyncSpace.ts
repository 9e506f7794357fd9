import { randomUUID } from 'node:crypto';
import type { components } from '../../src/sync/generated/api';

export type ServerRecord =
  components['schemas']['PushRequest']['records'][number];

function getVersion({ updatedAt, updatedBy }: ServerRecord) {
  return `${updatedAt} ${updatedBy}`;
}

/** One space of `FakeSyncServer`: its records, commit log and files. */
export class FakeSyncSpace {
  readonly id = randomUUID();
  entries = new Map<string, { record: ServerRecord; committedAt: string }>();
  commits = [new Date().toISOString()];
  files = new Map<string, Uint8Array>();

  get latestCommit() {
    return this.commits[this.commits.length - 1];
  }

  get records() {
    return [...this.entries.values()].map(({ record }) => record);
  }

  push(records: ServerRecord[]) {
    const committedAt = new Date(
      Math.max(Date.now(), Date.parse(this.latestCommit) + 1),
    ).toISOString();
    const winners = records.filter((record) => {
      const stored = this.entries.get(record.id)?.record;
      return !stored || getVersion(record) > getVersion(stored);
    });
    for (const record of winners) {
      // Re-inserting keeps the map in commit order.
      this.entries.delete(record.id);
      this.entries.set(record.id, { record, committedAt });
    }
    if (winners.length > 0) {
      this.commits.push(committedAt);
    }
    const missingFileIds = records
      .filter((record) => 'fileSha256' in record)
      .map(({ id }) => id)
      .filter(
        (id) => !this.entries.get(id)?.record.deleted && !this.files.has(id),
      );
    return { spaceId: this.id, committedAt: this.latestCommit, missingFileIds };
  }

  /** Returns whole commits, until the page has at least `pageSize` records. */
  pull(since: string, pageSize: number) {
    const newer = [...this.entries.values()].filter(
      ({ committedAt }) => committedAt > since,
    );
    const nextSince = newer[pageSize - 1]?.committedAt ?? this.latestCommit;
    const records = newer
      .filter(({ committedAt }) => committedAt <= nextSince)
      .map(({ record }) => record);
    return {
      spaceId: this.id,
      records,
      nextSince,
      hasMore: records.length < newer.length,
    };
  }

  /** Does what the server does 30 days after a tombstone arrives. */
  purgeDeleted() {
    for (const record of this.records.filter(({ deleted }) => deleted)) {
      this.files.delete(record.id);
      for (const name of ['name', 'title', 'notes', 'details', 'text'].filter(
        (field) => field in record,
      )) {
        Object.assign(record, { [name]: '' });
      }
    }
  }

  /** Returns a function that restores the space to its present content. */
  createBackup() {
    const backup = {
      entries: new Map(this.entries),
      commits: [...this.commits],
      files: new Map(this.files),
    };
    return () => Object.assign(this, backup);
  }
}
