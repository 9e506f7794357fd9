import { z } from 'zod';
import { createNodeSockets } from '../relay/createNodeSockets';
import { StandInWifiNetwork } from '../relay/StandInWifiNetwork';
import { LOOPBACK_ADDRESS, STANDARD_PORTS } from '../simulator/loopback';
import {
  createCommand,
  createNumberOption,
  createOption,
  portSchema,
  reportFailure,
} from '../tooling/commandLine';
import { captureFrames } from './captureFrames';
import type { OtoscopeEndpoint } from '../../src/services/WifiNetwork';

interface CaptureArguments extends OtoscopeEndpoint {
  frameCount: number;
  outputDirectory: string;
}

function parseCaptureArguments(): CaptureArguments {
  return createCommand('capture')
    .description("Runs the app's connection check, then saves frames.")
    .addOption(
      createOption(
        '--host <address>',
        "the otoscope's IPv4 address (required)",
        z.ipv4(),
      ).makeOptionMandatory(),
    )
    .addOption(
      createNumberOption(
        '--control-port <port>',
        'on the otoscope',
        portSchema.min(1),
        STANDARD_PORTS.controlPort,
      ),
    )
    .addOption(
      createNumberOption(
        '--video-port <port>',
        'on the otoscope',
        portSchema.min(1),
        STANDARD_PORTS.videoPort,
      ),
    )
    .addOption(
      createNumberOption(
        '--status-port <port>',
        'on this computer',
        portSchema,
        STANDARD_PORTS.statusPort,
      ),
    )
    .addOption(
      createNumberOption(
        '--frame-count <count>',
        '0 only runs the check',
        z.int().min(0),
        100,
      ),
    )
    .option('--output-directory <path>', 'for numbered .jpg files', 'captures')
    .parse()
    .opts<CaptureArguments>();
}

async function runCapture(): Promise<void> {
  const { frameCount, outputDirectory, ...endpoint } = parseCaptureArguments();
  const localAddress =
    endpoint.host === LOOPBACK_ADDRESS ? LOOPBACK_ADDRESS : undefined;
  const wifiNetwork = new StandInWifiNetwork(
    { ...createNodeSockets(localAddress), getEndpoint: async () => endpoint },
    { isSsidKnown: false, isInternetStatusKnown: false },
  );
  const writtenCount = await captureFrames({
    wifiNetwork,
    frameCount,
    outputDirectory,
    printLine: console.log,
  });
  if (writtenCount === undefined) {
    process.exitCode = 1;
  } else if (writtenCount < frameCount) {
    console.error(`Disconnected after ${writtenCount} of ${frameCount} frames`);
  }
}

runCapture().catch(reportFailure);
