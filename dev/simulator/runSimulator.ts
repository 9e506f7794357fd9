import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { createPortSchema, runCommand } from './commandLine';
import { DEFAULT_FRAMES_DIRECTORY, loadFrames } from './loadFrames';
import { LOOPBACK_ADDRESS, STANDARD_PORTS } from './loopback';
import { OTHER_FAMILIES } from './otherFamilies';
import {
  FAMILY_NAMES,
  FIRMWARE_NAMES,
  simulatorSettingsSchema,
} from './simulatorSettings';
import { startSimulator } from './startSimulator';
import type { SimulatedOtoscope } from './SimulatedOtoscope';

const USAGE = `Usage: npm run simulator -- [options]
  --control-port N, --video-port N, --status-port N   10005, 10006, 10007
  --frames-directory D   JPEG files to replay (${DEFAULT_FRAMES_DIRECTORY})
  --frame-rate N         Frames per second (17)
  --firmware NAME        ${FIRMWARE_NAMES.join(', ')}
  --family NAME          ${FAMILY_NAMES.join(', ')}
  --loss-rate P, --duplicate-rate P   Probability per packet, 0 to 1
  --battery N, --upright-degrees N
  --reorder, --no-picture, --malformed-identity
While it runs, type power, stall or button, then Enter.`;

const OPTIONS = {
  'control-port': { type: 'string' },
  'video-port': { type: 'string' },
  'status-port': { type: 'string' },
  'frames-directory': { type: 'string' },
  'frame-rate': { type: 'string' },
  firmware: { type: 'string' },
  family: { type: 'string' },
  'loss-rate': { type: 'string' },
  'duplicate-rate': { type: 'string' },
  battery: { type: 'string' },
  'upright-degrees': { type: 'string' },
  reorder: { type: 'boolean' },
  'no-picture': { type: 'boolean' },
  'malformed-identity': { type: 'boolean' },
  help: { type: 'boolean' },
} as const;

const portsSchema = z.object({
  'control-port': createPortSchema(STANDARD_PORTS.controlPort),
  'video-port': createPortSchema(STANDARD_PORTS.videoPort),
  'status-port': createPortSchema(STANDARD_PORTS.statusPort),
});

function parseNumber(text: string | undefined): number | undefined {
  return text === undefined ? undefined : Number(text);
}

function applyTypedCommand(otoscope: SimulatedOtoscope, line: string): string {
  const { isPoweredOn, isStalled } = otoscope.settings;
  switch (line.trim()) {
    case 'power':
      otoscope.configure({ isPoweredOn: !isPoweredOn });
      return isPoweredOn ? 'Powered off' : 'Powered on';
    case 'stall':
      otoscope.configure({ isStalled: !isStalled });
      return isStalled ? 'Resumed' : 'Stalled';
    case 'button':
      otoscope.pressButton();
      return 'Button pressed';
    default:
      return `Expected power, stall or button, got "${line}"`;
  }
}

runCommand(USAGE, async () => {
  const { values } = parseArgs({ options: OPTIONS });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  const ports = portsSchema.parse(values);
  const settings = simulatorSettingsSchema.parse({
    firmware: values.firmware,
    family: values.family,
    framesPerSecond: parseNumber(values['frame-rate']),
    lossRate: parseNumber(values['loss-rate']),
    duplicateRate: parseNumber(values['duplicate-rate']),
    batteryPercent: parseNumber(values.battery),
    uprightDegrees: parseNumber(values['upright-degrees']),
    isReordering: values.reorder,
    hasPicture: !values['no-picture'],
    isIdentityMalformed: values['malformed-identity'],
  });
  const probe =
    settings.family === 'i4season'
      ? undefined
      : OTHER_FAMILIES[settings.family];
  const { otoscope, controlPort, videoPort } = await startSimulator({
    controlPort: ports['control-port'],
    videoPort: ports['video-port'],
    udpProbePort: probe?.transport === 'udp' ? probe.port : undefined,
    tcpProbePort: probe?.transport === 'tcp' ? probe.port : undefined,
    frames: loadFrames(values['frames-directory']),
    settings,
  });
  otoscope.statusPort = ports['status-port'] || undefined;
  console.log(
    `Otoscope simulator on ${LOOPBACK_ADDRESS}: control port ${controlPort}, video port ${videoPort}`,
  );
  createInterface({ input: process.stdin }).on('line', (line) =>
    console.log(applyTypedCommand(otoscope, line)),
  );
});
