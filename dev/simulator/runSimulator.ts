import { createInterface } from 'node:readline';
import { reportFailure } from '../tooling/commandLine';
import { loadFrames } from './loadFrames';
import { LOOPBACK_ADDRESS } from './loopback';
import { OTHER_FAMILIES } from './otherFamilies';
import {
  parseSimulatorArguments,
  TYPED_COMMANDS_HELP,
} from './parseSimulatorArguments';
import { startSimulator } from './startSimulator';
import type { SimulatedOtoscope } from './SimulatedOtoscope';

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

async function runSimulator(): Promise<void> {
  const { framesDirectory, settings, statusPort, ...ports } =
    parseSimulatorArguments();
  const probe =
    settings.family === 'i4season'
      ? undefined
      : OTHER_FAMILIES[settings.family];
  const { otoscope, controlPort, videoPort } = await startSimulator({
    ...ports,
    udpProbePort: probe?.transport === 'udp' ? probe.port : undefined,
    tcpProbePort: probe?.transport === 'tcp' ? probe.port : undefined,
    frames: loadFrames(framesDirectory),
    settings,
  });
  otoscope.statusPort = statusPort || undefined;
  console.log(
    `Otoscope simulator on ${LOOPBACK_ADDRESS}: control port ${controlPort}, video port ${videoPort}\n${TYPED_COMMANDS_HELP}`,
  );
  createInterface({ input: process.stdin }).on('line', (line) =>
    console.log(applyTypedCommand(otoscope, line)),
  );
}

runSimulator().catch(reportFailure);
