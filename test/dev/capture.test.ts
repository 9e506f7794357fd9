import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { captureFrames } from '../../dev/capture/captureFrames';
import { loadFrames } from '../../dev/simulator/loadFrames';
import { createFakeOtoscope } from '../fakes/createFakeOtoscope';
import { encodeHex } from '../otoscope/packetBuilders';
import { startTestSimulator } from '../otoscope/startTestSimulator';

jest.setTimeout(30_000);

let outputDirectory;

function runCommand(options) {
  const flags = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  return promisify(execFile)('npm', [
    'run',
    '--silent',
    'capture',
    '--',
    ...flags,
  ]);
}

async function captureFromFake({ wifiNetwork }) {
  const lines = [];
  const capture = captureFrames({
    wifiNetwork,
    outputDirectory,
    frameCount: 1000,
    printLine: (line) => lines.push(JSON.parse(line)),
  });
  await jest.advanceTimersByTimeAsync(10_000);
  return { lines, writtenCount: await capture };
}

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'otolog capture '));
});

afterEach(() => {
  jest.useRealTimers();
  rmSync(outputDirectory, { recursive: true });
});

it('prints one JSON line and writes byte-exact numbered files', async () => {
  const simulator = await startTestSimulator({ isReordering: true });

  const { stdout } = await runCommand({
    host: '127.0.0.1',
    'control-port': simulator.controlPort,
    'video-port': simulator.videoPort,
    'status-port': 0,
    'frame-count': 3,
    'output-directory': outputDirectory,
  });

  expect(JSON.parse(stdout)).toEqual({
    result: 'compatible',
    model: 'BK7231U-XRH-FBPRO',
    firmware: 'HKV41B',
  });
  expect(readdirSync(outputDirectory)).toEqual([
    '000001.jpg',
    '000002.jpg',
    '000003.jpg',
  ]);
  expect(loadFrames().map(encodeHex)).toEqual(
    expect.arrayContaining(loadFrames(outputDirectory).map(encodeHex)),
  );
});

it('requires --host', async () => {
  await expect(runCommand({ 'frame-count': 1 })).rejects.toMatchObject({
    code: 2,
    stderr: expect.stringContaining("required option '--host <address>'"),
  });
});

it('refuses an empty --frame-count', async () => {
  await expect(runCommand({ 'frame-count': '' })).rejects.toMatchObject({
    code: 2,
    stderr: expect.stringMatching(/--frame-count.*Expected a number/),
  });
});

it.each([
  ['noResponse', { isPoweredOn: false }],
  ['noFrame', { hasPicture: false }],
  ['unsupportedProtocol', { family: 'hnd' }],
])('reports %s and writes no file', async (result, settings) => {
  jest.useFakeTimers();

  const { lines } = await captureFromFake(createFakeOtoscope({ settings }));

  expect(lines).toEqual([expect.objectContaining({ result })]);
  expect(readdirSync(outputDirectory)).toEqual([]);
});

it('keeps the files written before a disconnect', async () => {
  jest.useFakeTimers();
  const fake = createFakeOtoscope();
  setTimeout(() => fake.otoscope.configure({ isPoweredOn: false }), 2000);

  const { writtenCount } = await captureFromFake(fake);

  expect(writtenCount).toBeGreaterThan(0);
  expect(readdirSync(outputDirectory)).toHaveLength(writtenCount);
});
