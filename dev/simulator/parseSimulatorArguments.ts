import { Option } from 'commander';
import {
  createCommand,
  createNumberOption,
  portSchema,
} from '../tooling/commandLine';
import { DEFAULT_FRAMES_DIRECTORY } from './loadFrames';
import { STANDARD_PORTS } from './loopback';
import {
  DEFAULT_SIMULATOR_SETTINGS as DEFAULTS,
  FAMILY_NAMES,
  FIRMWARE_NAMES,
  simulatorSettingsSchema,
} from './simulatorSettings';
import type { SimulatorSettings } from './simulatorSettings';

export const TYPED_COMMANDS_HELP =
  'While it runs, type power, stall or button, then Enter.';

interface SimulatorArguments {
  controlPort: number;
  videoPort: number;
  statusPort: number;
  framesDirectory: string;
  settings: SimulatorSettings;
}

const { shape } = simulatorSettingsSchema;

const OPTIONS = [
  createNumberOption(
    '--control-port <port>',
    '0 picks a free port',
    portSchema,
    STANDARD_PORTS.controlPort,
  ),
  createNumberOption(
    '--video-port <port>',
    '0 picks a free port',
    portSchema,
    STANDARD_PORTS.videoPort,
  ),
  createNumberOption(
    '--status-port <port>',
    "the client's port; 0 sends no status",
    portSchema,
    STANDARD_PORTS.statusPort,
  ),
  new Option('--frames-directory <path>', 'JPEG files to replay').default(
    DEFAULT_FRAMES_DIRECTORY,
  ),
  new Option('--firmware <name>', 'variant of the wire format')
    .choices(FIRMWARE_NAMES)
    .default(DEFAULTS.firmware),
  new Option('--family <name>', 'protocol family')
    .choices(FAMILY_NAMES)
    .default(DEFAULTS.family),
  createSettingOption('--frame-rate <rate>', 'per second', 'framesPerSecond'),
  createSettingOption('--loss-rate <rate>', 'per packet, 0 to 1', 'lossRate'),
  createSettingOption(
    '--duplicate-rate <rate>',
    'per packet, 0 to 1',
    'duplicateRate',
  ),
  createSettingOption('--battery <percent>', '0 to 100', 'batteryPercent'),
  createSettingOption('--upright-degrees <angle>', 'tilt', 'uprightDegrees'),
  new Option('--reorder', "shuffle each frame's packets"),
  new Option('--no-picture', 'ignore start requests'),
  new Option('--malformed-identity', 'truncate the identity reply'),
];

function createSettingOption(
  flags: string,
  description: string,
  key:
    | 'framesPerSecond'
    | 'lossRate'
    | 'duplicateRate'
    | 'batteryPercent'
    | 'uprightDegrees',
): Option {
  return createNumberOption(flags, description, shape[key], DEFAULTS[key]);
}

export function parseSimulatorArguments(): SimulatorArguments {
  const command = createCommand('simulator').description(
    `Simulates an otoscope on 127.0.0.1. ${TYPED_COMMANDS_HELP}`,
  );
  OPTIONS.forEach((option) => command.addOption(option));
  const values = command.parse().opts();
  return {
    controlPort: values.controlPort,
    videoPort: values.videoPort,
    statusPort: values.statusPort,
    framesDirectory: values.framesDirectory,
    settings: simulatorSettingsSchema.parse({
      firmware: values.firmware,
      family: values.family,
      framesPerSecond: values.frameRate,
      lossRate: values.lossRate,
      duplicateRate: values.duplicateRate,
      batteryPercent: values.battery,
      uprightDegrees: values.uprightDegrees,
      isReordering: values.reorder,
      hasPicture: values.picture,
      isIdentityMalformed: values.malformedIdentity,
    }),
  };
}
