import { resolve } from 'node:path';
import { concurrently } from 'concurrently';
import { startRelay } from './relay/startRelay';
import { startSimulator } from './simulator/startSimulator';
import {
  PREVIEW_URL,
  RELAY_PORT,
  SYNC_SERVER_PORTS,
} from './tooling/addresses';
import { reportFailure } from './tooling/commandLine';
import {
  DEVELOPMENT_POSTGRESQL_URL,
  getSyncServerEnvironment,
} from './tooling/syncServerEnvironment';

const SYNC_UNAVAILABLE_MESSAGE = `
The sync server is not running. The app works without it, except for sync.
It needs its packages (poetry -C server install) and PostgreSQL at DATABASE_URL.
`;

async function startDevelopment(): Promise<void> {
  const simulator = await startSimulator({});
  const relay = await startRelay(simulator, RELAY_PORT).catch(async (error) => {
    await simulator.close();
    throw new Error(`${error.message}. Set PREVIEW_PORT to use other ports.`);
  });
  const { commands, result } = concurrently([
    {
      name: 'preview',
      command: 'vite dev ./dev --logLevel warn',
      env: { VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true' },
    },
    {
      name: 'server',
      command: 'npm run --silent server',
      env: getSyncServerEnvironment({
        databaseUrl:
          process.env.DATABASE_URL ??
          `${DEVELOPMENT_POSTGRESQL_URL}/otolog_development`,
        mediaDirectory: resolve('.cache/media'),
        port: SYNC_SERVER_PORTS[0],
      }),
    },
  ]);
  const [preview, server] = commands;
  preview.close.subscribe(() => server.kill());
  server.close.subscribe(({ killed }) => {
    if (!killed) {
      console.warn(SYNC_UNAVAILABLE_MESSAGE);
    }
  });
  console.log(`\nOtolog: ${PREVIEW_URL}\n`);

  await result.catch(() => {
    process.exitCode = 1;
  });
  await relay.close();
  await simulator.close();
}

startDevelopment().catch(reportFailure);
