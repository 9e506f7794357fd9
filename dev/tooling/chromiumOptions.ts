import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { LOOPBACK_ADDRESS } from '../simulator/loopback';
import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) =>
      EXECUTABLE_NAMES.map((name) => join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH');
  }
  return executablePath;
}

/** Returns options for a Chromium that reaches only the loopback address. */
export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: [
      '--disable-background-networking',
      '--no-proxy-server',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_ADDRESS}`,
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--autoplay-policy=no-user-gesture-required',
      '--enable-unsafe-swiftshader',
    ],
  };
}
