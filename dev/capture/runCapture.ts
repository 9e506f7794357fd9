import { parseArgs } from 'node:util';
import { z } from 'zod';
import { createNodeSockets } from '../relay/createNodeSockets';
import { StandInWifiNetwork } from '../relay/StandInWifiNetwork';
import { createPortSchema, runCommand } from '../simulator/commandLine';
import { LOOPBACK_ADDRESS, STANDARD_PORTS } from '../simulator/loopback';
import { captureFrames } from './captureFrames';

const USAGE = `Usage: npm run capture -- --host H [options]
  --host H               The otoscope's IPv4 address (required)
  --control-port N, --video-port N, --status-port N   10005, 10006, 10007
  --frame-count N        Frames to write (100); 0 only runs the check
  --output-directory D   Where numbered .jpg files go (captures)`;

const OPTIONS = {
  host: { type: 'string' },
  'control-port': { type: 'string' },
  'video-port': { type: 'string' },
  'status-port': { type: 'string' },
  'frame-count': { type: 'string' },
  'output-directory': { type: 'string' },
  help: { type: 'boolean' },
} as const;

const argumentsSchema = z.object({
  host: z.ipv4('--host is required and must be an IPv4 address'),
  'control-port': createPortSchema(STANDARD_PORTS.controlPort, 1),
  'video-port': createPortSchema(STANDARD_PORTS.videoPort, 1),
  'status-port': createPortSchema(STANDARD_PORTS.statusPort),
  'frame-count': z.coerce.number().int().min(0).default(100),
  'output-directory': z.string().min(1).default('captures'),
});

runCommand(USAGE, async () => {
  const { values } = parseArgs({ options: OPTIONS });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  const options = argumentsSchema.parse(values);
  const { host } = options;
  const wifiNetwork = new StandInWifiNetwork(
    {
      ...createNodeSockets(host === LOOPBACK_ADDRESS ? host : undefined),
      getEndpoint: async () => ({
        host,
        controlPort: options['control-port'],
        videoPort: options['video-port'],
        statusPort: options['status-port'],
      }),
    },
    { isSsidKnown: false, isInternetStatusKnown: false },
  );
  const writtenCount = await captureFrames({
    wifiNetwork,
    frameCount: options['frame-count'],
    outputDirectory: options['output-directory'],
    printLine: console.log,
  });
  if (writtenCount === undefined) {
    process.exitCode = 1;
  } else if (writtenCount < options['frame-count']) {
    console.error(
      `Disconnected after ${writtenCount} of ${options['frame-count']} frames`,
    );
  }
});
