import { createLoopbackWifiNetwork } from '../../dev/relay/createLoopbackWifiNetwork';
import { loadFrames } from '../../dev/simulator/loadFrames';
import { FIRMWARE_NAMES } from '../../dev/simulator/simulatorSettings';
import { checkConnection } from '../../src/otoscope/checkConnection';
import { recognizeFamily } from '../../src/otoscope/recognizeFamily';
import { StartRequestHistory } from '../../src/otoscope/StartRequestHistory';
import { WifiFrameSource } from '../../src/otoscope/WifiFrameSource';
import { encodeHex } from './packetBuilders';
import { startTestSimulator } from './startTestSimulator';

jest.setTimeout(20_000);

const sentFrames = new Set(loadFrames().map(encodeHex));

function collectFrames(source, frameCount) {
  const frames = [];
  return new Promise((resolve) => {
    source.events.on('frame', (frame) => {
      if (frames.push(frame) === frameCount) {
        source.close();
        resolve(frames);
      }
    });
  });
}

it.each(FIRMWARE_NAMES)(
  'checks firmware %s and streams byte-exact frames under faults',
  async (firmware) => {
    const simulator = await startTestSimulator({
      firmware,
      framesPerSecond: 100,
      lossRate: 0.01,
      duplicateRate: 0.2,
      isReordering: true,
      uprightDegrees: 90,
    });
    const dependencies = {
      wifiNetwork: createLoopbackWifiNetwork(simulator),
      startHistory: new StartRequestHistory(),
    };

    const result = await checkConnection(dependencies);
    const frames = await collectFrames(new WifiFrameSource(dependencies), 30);

    expect(result).toMatchObject({
      kind: 'compatible',
      identity: { firmware, batteryPercent: 82 },
    });
    expect(frames.every(({ jpeg }) => sentFrames.has(encodeHex(jpeg)))).toBe(
      true,
    );
    expect(frames.at(-1).uprightDegrees).toBeCloseTo(90);
  },
);

it('receives a button press on the status socket', async () => {
  const simulator = await startTestSimulator();
  const source = new WifiFrameSource({
    wifiNetwork: createLoopbackWifiNetwork(simulator),
    startHistory: new StartRequestHistory(),
  });
  source.events.once('frame', () => simulator.otoscope.pressButton());

  const status = await new Promise((resolve) =>
    source.events.once('buttonPress', () => resolve(source.state.status)),
  );
  source.close();

  expect(status).toBe('streaming');
});

it.each([
  ['bebird', 'Bebird'],
  ['hnd', 'HND'],
  ['molink', 'Molink'],
  ['jegoat', 'JEGOAT'],
  ['earFairy', 'EarFairy'],
  ['tcpBorescope', 'TCP borescope'],
])(
  'recognizes the %s family by its probe reply',
  async (family, expectedName) => {
    const wifiNetwork = createLoopbackWifiNetwork(
      await startTestSimulator({ family }),
      { isSsidKnown: false },
    );

    expect(
      await recognizeFamily(wifiNetwork, await wifiNetwork.getStatus()),
    ).toBe(expectedName);
  },
);
