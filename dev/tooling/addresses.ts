import { LOOPBACK_ADDRESS } from '../simulator/loopback';

/** The other development ports follow this one. */
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);
export const PREVIEW_URL = `http://${LOOPBACK_ADDRESS}:${PREVIEW_PORT}`;

/** The preview proxies `/api/<index>` to one sync server per test worker. */
export const SYNC_SERVER_PORTS = [1, 2, 3, 4].map(
  (offset) => PREVIEW_PORT + offset,
);

export const RELAY_PORT = PREVIEW_PORT + 5;
