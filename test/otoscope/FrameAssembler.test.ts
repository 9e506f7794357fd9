import { FIRMWARES } from '../../dev/simulator/firmwares';
import { FrameAssembler } from '../../src/otoscope/FrameAssembler';
import {
  addDatagrams,
  buildDatagrams,
  buildFrameBytes,
} from './packetBuilders';

const jpeg = buildFrameBytes();
let assembler;

beforeEach(() => {
  assembler = new FrameAssembler();
});

it('emits a frame in a buffer of exactly its size', () => {
  const datagrams = buildDatagrams(jpeg, { firmware: FIRMWARES.HXV83B });

  const [frame] = addDatagrams(assembler, datagrams);

  expect(frame).toEqual(jpeg);
  expect(frame.buffer.byteLength).toBe(jpeg.length);
});

it('trims padding that fills the last packet', () => {
  const firmware = FIRMWARES.HXV83B;
  const aligned = buildFrameBytes(firmware.payloadLength * 2 - 1);

  expect(
    addDatagrams(assembler, buildDatagrams(aligned, { firmware })),
  ).toEqual([aligned]);
});

it('orders packets whose sequence wraps inside the frame', () => {
  const datagrams = buildDatagrams(jpeg, { firstSequence: 255 }).reverse();

  expect(addDatagrams(assembler, datagrams)).toEqual([jpeg]);
});

it('ignores duplicates of an emitted frame', () => {
  const datagrams = buildDatagrams(jpeg);

  expect(addDatagrams(assembler, [...datagrams, ...datagrams])).toHaveLength(1);
});

it('drops an older frame that completes after a newer one', () => {
  addDatagrams(assembler, buildDatagrams(jpeg, { frameId: 0 }));

  expect(
    addDatagrams(assembler, buildDatagrams(jpeg, { frameId: 255 })),
  ).toEqual([]);
});

it('accepts an older frame id after 200 ms, as after a device restart', () => {
  addDatagrams(assembler, buildDatagrams(jpeg, { frameId: 50 }));

  expect(addDatagrams(assembler, buildDatagrams(jpeg), 201)).toEqual([jpeg]);
});

it.each([
  ['emits', 200, 1],
  ['drops', 201, 0],
])('%s a frame whose last packet takes %i ms', (_verb, delayMs, frameCount) => {
  const [first, ...rest] = buildDatagrams(jpeg);
  addDatagrams(assembler, [first]);

  expect(addDatagrams(assembler, rest, delayMs)).toHaveLength(frameCount);
});

it('does not merge stale packets into a later frame with the same id', () => {
  addDatagrams(assembler, buildDatagrams(buildFrameBytes(4000, 9)).slice(1));

  expect(addDatagrams(assembler, buildDatagrams(jpeg), 15_000)).toEqual([jpeg]);
});

it.each([
  ['start', jpeg.subarray(2)],
  ['end', jpeg.subarray(0, -2)],
])('drops a frame without its %s marker', (_name, bytes) => {
  expect(addDatagrams(assembler, buildDatagrams(bytes))).toEqual([]);
});

it('ignores packets of another format', () => {
  const datagrams = buildDatagrams(jpeg).map((bytes) => bytes.fill(2, 0, 1));

  expect(addDatagrams(assembler, datagrams)).toEqual([]);
});
