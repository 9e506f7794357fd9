import fc from 'fast-check';
import {
  applyPacketFaults,
  createSeededRandom,
} from '../../dev/simulator/applyPacketFaults';
import { FIRMWARES } from '../../dev/simulator/firmwares';
import {
  FrameAssembler,
  MAX_PENDING_FRAME_COUNT,
} from '../../src/otoscope/FrameAssembler';
import { StartRequestHistory } from '../../src/otoscope/StartRequestHistory';
import { WifiFrameSource } from '../../src/otoscope/WifiFrameSource';
import { createFakeOtoscope } from '../fakes/createFakeOtoscope';
import {
  addDatagrams,
  buildDatagrams,
  buildFrameBytes,
  encodeHex,
} from './packetBuilders';

const PARAMETERS = { seed: 20270110, numRuns: 100 };
const FRAME_INTERVAL_MS = 59;

const byte = fc.nat(255);
const rate = fc.nat(100).map((percent) => percent / 100);
const random = fc.integer({ min: 1, max: 1_000_000 }).map(createSeededRandom);

/** Small payloads keep streams that wrap both counters quick to generate. */
const stream = fc
  .record({
    firmware: fc.constantFrom(...Object.values(FIRMWARES)),
    firstFrameId: byte,
    firstSequence: byte,
    lengths: fc.array(fc.integer({ min: 6, max: 200 }), {
      minLength: 1,
      maxLength: 300,
      size: 'max',
    }),
  })
  .map(({ firmware, firstFrameId, firstSequence, lengths }) => {
    let sequence = firstSequence;
    return lengths.map((length, index) => {
      const jpeg = buildFrameBytes(length, index);
      jpeg.set([index >> 8, index & 0xff], 2);
      const datagrams = buildDatagrams(jpeg, {
        firmware: { ...firmware, payloadLength: 16 },
        frameId: firstFrameId + index,
        firstSequence: sequence,
      });
      sequence += datagrams.length;
      return { hex: encodeHex(jpeg), datagrams };
    });
  });

const arbitraryDatagrams = fc.array(
  fc
    .tuple(
      fc.constantFrom(
        [],
        [1],
        [1, 0, 0, 1, 1],
        [0xee, 0xff, 0xee, 0xff],
        [0xee, 0xff, 0xee, 0xff, 0, 0, 1, 0, 1, 0],
      ),
      fc.uint8Array({ maxLength: 160, size: 'max' }),
    )
    .map(([prefix, rest]) => Uint8Array.of(...prefix, ...rest)),
  { maxLength: 200, size: 'max' },
);

it('delivers every frame under reordering, duplication and wraparound', () => {
  fc.assert(
    fc.property(stream, rate, random, (frames, duplicateRate, getRandom) => {
      const assembler = new FrameAssembler();
      const faults = { lossRate: 0, duplicateRate, isReordering: true };

      const emitted = frames.flatMap(({ datagrams }, index) => {
        const lateDuplicates = frames[index - 1]?.datagrams ?? [];
        const received = applyPacketFaults(
          [...datagrams, ...lateDuplicates],
          faults,
          getRandom,
        );
        return addDatagrams(assembler, received, index * FRAME_INTERVAL_MS);
      });

      expect(emitted.map(encodeHex)).toEqual(frames.map((frame) => frame.hex));
    }),
    PARAMETERS,
  );
});

it('emits only byte-exact frames under loss and delays across frames', () => {
  let emittedCount = 0;
  fc.assert(
    fc.property(
      stream,
      rate,
      rate,
      fc.nat(1000),
      random,
      (frames, loss, duplicateRate, maxDelayMs, getRandom) => {
        const assembler = new FrameAssembler();
        const faults = {
          lossRate: loss / 2,
          duplicateRate,
          isReordering: true,
        };
        const arrivals = frames
          .flatMap(({ datagrams }, index) =>
            applyPacketFaults(datagrams, faults, getRandom).map((bytes) => ({
              bytes,
              receivedAtMs:
                index * FRAME_INTERVAL_MS + getRandom() * maxDelayMs,
            })),
          )
          .sort((first, second) => first.receivedAtMs - second.receivedAtMs);

        const emitted = arrivals.flatMap(({ bytes, receivedAtMs }) =>
          addDatagrams(assembler, [bytes], receivedAtMs),
        );

        const sent = new Set(frames.map((frame) => frame.hex));
        expect(emitted.map(encodeHex).filter((hex) => !sent.has(hex))).toEqual(
          [],
        );
        emittedCount += emitted.length;
      },
    ),
    PARAMETERS,
  );
  expect(emittedCount).toBeGreaterThan(1000);
});

it('retains a bounded number of frames for arbitrary datagrams', () => {
  const assembler = new FrameAssembler();
  fc.assert(
    fc.property(arbitraryDatagrams, (datagrams) => {
      addDatagrams(assembler, datagrams);

      expect(assembler.pendingFrameCount).toBeLessThanOrEqual(
        MAX_PENDING_FRAME_COUNT,
      );
    }),
    PARAMETERS,
  );
});

describe('a frame source', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('streams again after arbitrary datagrams on any of its sockets', async () => {
    const frames = [buildFrameBytes()];
    await fc.assert(
      fc.asyncProperty(
        arbitraryDatagrams,
        fc.nat(100),
        async (datagrams, delayMs) => {
          const fake = createFakeOtoscope({ frames, roundTripMs: 20 });
          const source = new WifiFrameSource({
            wifiNetwork: fake.wifiNetwork,
            startHistory: new StartRequestHistory(),
          });
          await jest.advanceTimersByTimeAsync(delayMs);

          fake
            .listOpenPorts()
            .forEach((port) => fake.deliverDatagrams(datagrams, port));
          await jest.advanceTimersByTimeAsync(600);

          expect(source.state.status).toBe('streaming');
          source.close();
        },
      ),
      { ...PARAMETERS, numRuns: 40 },
    );
  });
});
