import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { expect } from '@playwright/test';
import { LOOPBACK_ADDRESS } from '../../../dev/simulator/loopback';
import {
  DEVELOPMENT_POSTGRESQL_URL,
  getSyncServerEnvironment,
} from '../../../dev/tooling/syncServerEnvironment';
import type { ChildProcess } from 'node:child_process';

function getDatabaseUrl(databaseName: string) {
  const url = new URL(
    process.env.TEST_DATABASE_URL ?? DEVELOPMENT_POSTGRESQL_URL,
  );
  url.pathname = databaseName;
  return url.href;
}

/** The real sync server, on a database of its own. */
export class TestSyncServer {
  readonly url: string;
  private readonly databaseName = `otolog_e2e_${randomBytes(8).toString('hex')}`;
  private child?: ChildProcess;

  constructor(
    private readonly port: number,
    private readonly mediaDirectory: string,
  ) {
    this.url = `http://${LOOPBACK_ADDRESS}:${port}`;
  }

  /** `environment` overrides settings such as `MAX_SPACE_SIZE`. */
  async start(environment: Record<string, string> = {}) {
    const child = spawn(
      'poetry',
      ['-C', 'server', 'run', 'otolog-server', 'serve'],
      {
        env: {
          ...process.env,
          ...getSyncServerEnvironment({
            databaseUrl: getDatabaseUrl(this.databaseName),
            mediaDirectory: this.mediaDirectory,
            port: this.port,
          }),
          ...environment,
        },
        stdio: ['ignore', 'ignore', 'inherit'],
      },
    );
    this.child = child;
    await expect
      .poll(async () => child.exitCode !== null || (await this.isHealthy()), {
        intervals: [200],
        timeout: 60_000,
      })
      .toBe(true);
    expect(child.exitCode, 'exit code of the sync server').toBeNull();
  }

  async stop() {
    if (this.child?.kill()) {
      await once(this.child, 'exit');
    }
  }

  /** Stops the server and drops its database; `start` then begins empty. */
  async erase() {
    await this.stop();
    execFileSync('psql', [
      '--quiet',
      `--command=DROP DATABASE IF EXISTS ${this.databaseName} WITH (FORCE)`,
      getDatabaseUrl('postgres'),
    ]);
  }

  private isHealthy() {
    return fetch(`${this.url}/health`).then(
      (response) => response.ok,
      () => false,
    );
  }
}
