import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { checkConnection } from '../../src/otoscope/checkConnection';
import { StartRequestHistory } from '../../src/otoscope/StartRequestHistory';
import { WifiFrameSource } from '../../src/otoscope/WifiFrameSource';
import type { FrameSource } from '../../src/otoscope/FrameSource';
import type { WifiNetwork } from '../../src/services/WifiNetwork';

const MIN_FILE_NUMBER_WIDTH = 6;

export interface CaptureOptions {
  wifiNetwork: WifiNetwork;
  frameCount: number;
  outputDirectory: string;
  printLine: (line: string) => void;
}

/** Resolves with the number of files once `frameCount` is met or the stream ends. */
function writeFrames(
  source: FrameSource,
  { frameCount, outputDirectory }: CaptureOptions,
): Promise<number> {
  let writtenCount = 0;
  return new Promise((resolve, reject) => {
    source.events.on('state', ({ status }) => {
      if (status === 'disconnected') {
        source.close();
        resolve(writtenCount);
      }
    });
    source.events.on('frame', ({ jpeg }) => {
      const fileNumber = String(++writtenCount).padStart(
        MIN_FILE_NUMBER_WIDTH,
        '0',
      );
      try {
        writeFileSync(path.join(outputDirectory, `${fileNumber}.jpg`), jpeg);
      } catch (error) {
        source.close();
        reject(error);
      }
      if (writtenCount === frameCount) {
        source.close();
        resolve(writtenCount);
      }
    });
  });
}

/**
 * Prints the connection check's result as one JSON line, then writes frames.
 * Returns the number written, or `undefined` when the check did not pass.
 */
export async function captureFrames(
  options: CaptureOptions,
): Promise<number | undefined> {
  const dependencies = {
    wifiNetwork: options.wifiNetwork,
    startHistory: new StartRequestHistory(),
  };
  mkdirSync(options.outputDirectory, { recursive: true });
  const result = await checkConnection(dependencies);
  const identity = 'identity' in result ? result.identity : undefined;
  options.printLine(
    JSON.stringify({
      result: result.kind,
      model: identity?.model ?? null,
      firmware: identity?.firmware ?? null,
      family: 'familyName' in result ? result.familyName : undefined,
    }),
  );
  if (result.kind !== 'compatible') {
    return undefined;
  }
  return options.frameCount === 0
    ? 0
    : writeFrames(new WifiFrameSource(dependencies), options);
}
