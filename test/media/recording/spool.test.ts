import { encodeSpool } from '../../../src/media/recording/encodeSpool';
import {
  RECORD_HEADER_LENGTH,
  SPOOL_HEADER,
} from '../../../src/media/recording/spoolFormat';
import { SpoolReader } from '../../../src/media/recording/SpoolReader';
import { SpoolWriter } from '../../../src/media/recording/SpoolWriter';
import { buildQuadrantJpeg } from '../../builders/buildQuadrantJpeg';
import { buildTransform } from '../../builders/buildTransform';
import { createTestServices } from '../../fakes/createTestServices';
import { getColorName, getQuadrantColors } from '../../support/pixelColors';

const SPOOL_PATH = '/media/frames.spool';
const OUTPUT_PATH = '/cache/video.mp4';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function writeSpool(frames) {
  const onError = jest.fn();
  const writer = new SpoolWriter({
    ...services,
    path: SPOOL_PATH,
    ready: Promise.resolve(),
    onError,
  });
  frames.forEach(({ jpeg = Uint8Array.of(1, 2, 3), atMs, transform }, index) =>
    writer.addFrame(
      { jpeg, receivedAtMs: atMs ?? index * 50 },
      buildTransform(transform),
    ),
  );
  await writer.flush();
  return { writer, onError };
}

async function readSpool() {
  const reader = await SpoolReader.open(services.fileStorage, SPOOL_PATH);
  const frames = [];
  for (let frame; (frame = await reader.readFrame());) {
    frames.push(frame);
  }
  return frames;
}

describe('the spool file', () => {
  it('reads the bytes of version 1', async () => {
    const hex =
      '4f54535001000000' +
      '02000000e8030000' +
      '5a00030000003442' +
      '0000803e000000000000003f0000803f' +
      'ffd8';
    await services.fileStorage.writeFile(
      SPOOL_PATH,
      new Uint8Array(Buffer.from(hex, 'hex')),
    );

    expect(await readSpool()).toEqual([
      {
        jpeg: Uint8Array.of(0xff, 0xd8),
        timestampMs: 1000,
        transform: {
          rotationDegrees: 90,
          isMirrored: true,
          uprightDegrees: 45,
          crop: { x: 0.25, y: 0, width: 0.5, height: 1 },
        },
      },
    ]);
  });

  it('keeps the transform of each frame', async () => {
    const transforms = [
      buildTransform({ rotationDegrees: 270, uprightDegrees: 0 }),
      buildTransform({
        isMirrored: true,
        crop: { x: 0.125, y: 0.25, width: 0.5, height: 0.75 },
      }),
    ];

    await writeSpool(transforms.map((transform) => ({ transform })));

    expect((await readSpool()).map(({ transform }) => transform)).toEqual(
      transforms,
    );
  });

  it('reads frames that cross and exceed a read chunk', async () => {
    const lengths = [400_000, 400_000, 900_000, 10];

    await writeSpool(
      lengths.map((length, index) => ({
        jpeg: new Uint8Array(length).fill(index),
      })),
    );

    expect(
      (await readSpool()).map(({ jpeg }) => [jpeg.length, jpeg.at(-1)]),
    ).toEqual(lengths.map((length, index) => [length, index]));
  });

  it.each([
    ['dropped frames', [5000, 5050, 5900], [0, 50, 900]],
    ['one batch', [5000, 5000, 5050], [0, 1, 50]],
    ['a clock that is set back', [5000, 5050, 100, 150], [0, 50, 51, 100]],
  ])('assigns increasing timestamps across %s', async (_, times, expected) => {
    await writeSpool(times.map((atMs) => ({ atMs })));

    expect((await readSpool()).map((frame) => frame.timestampMs)).toEqual(
      expected,
    );
  });

  it('yields every whole frame wherever the file is cut', async () => {
    await writeSpool([{}, {}, {}]);
    const bytes = await services.fileStorage.readFile(SPOOL_PATH);

    for (let length = 0; length <= bytes.length; length++) {
      await services.fileStorage.writeFile(SPOOL_PATH, bytes.slice(0, length));

      const recordBytes = Math.max(0, length - SPOOL_HEADER.length);
      expect(await readSpool()).toHaveLength(
        Math.floor(recordBytes / (RECORD_HEADER_LENGTH + 3)),
      );
    }
  });

  it('ignores zeros after the last frame', async () => {
    await writeSpool([{}, {}]);
    await services.fileStorage.appendFile(SPOOL_PATH, new Uint8Array(4096));

    expect(await readSpool()).toHaveLength(2);
  });

  it('refuses an unknown version', async () => {
    await services.fileStorage.writeFile(SPOOL_PATH, SPOOL_HEADER.with(4, 2));

    await expect(readSpool()).rejects.toThrow('Expected spool header');
  });

  it('appends nothing after a failed write', async () => {
    services.fileStorage.faults.add({ operation: 'appendFile', callNumber: 2 });
    const { writer, onError } = await writeSpool([{}]);

    writer.addFrame(
      { jpeg: Uint8Array.of(4), receivedAtMs: 50 },
      buildTransform(),
    );
    await writer.flush();

    expect(onError).toHaveBeenCalledTimes(1);
    expect(await readSpool()).toEqual([]);
  });
});

describe('encodeSpool', () => {
  const jpeg = buildQuadrantJpeg();

  async function encodeFrames(frames, onProgress = async () => {}) {
    await writeSpool(frames.map((frame) => ({ jpeg, ...frame })));
    const size = { width: 64, height: 64 };
    const result = await encodeSpool(services, {
      ...size,
      spoolPath: SPOOL_PATH,
      outputPath: OUTPUT_PATH,
      onProgress,
    });
    const [encoding] = services.videoCodec.encodings;
    const pictures = encoding?.frames.map(({ rgba }) => ({ ...size, rgba }));
    return { result, encoding, pictures };
  }

  it('keeps the true timestamps and duration when frames drop', async () => {
    const { encoding } = await encodeFrames([
      { atMs: 0 },
      { atMs: 50 },
      { atMs: 1000 },
    ]);

    expect(encoding.frames.map((frame) => frame.timestampMs)).toEqual([
      0, 50, 1000,
    ]);
    expect(encoding.durationMs).toBe(1500);
  });

  it('draws each frame with its own transform', async () => {
    const { pictures } = await encodeFrames([
      {},
      { transform: { rotationDegrees: 90 } },
    ]);

    expect(pictures.map(getQuadrantColors)).toEqual([
      ['red', 'lime', 'blue', 'yellow'],
      ['blue', 'red', 'yellow', 'lime'],
    ]);
  });

  it('letterboxes a crop whose shape differs from the output', async () => {
    const crop = { x: 0.25, y: 0, width: 0.5, height: 1 };

    const { pictures } = await encodeFrames([{}, { transform: { crop } }]);

    expect(
      [0.1, 0.4, 0.6, 0.9].map((x) => getColorName(pictures[1], x, 0.25)),
    ).toEqual(['black', 'red', 'lime', 'black']);
  });

  it('reports a video as mirrored when any frame is', async () => {
    const { result } = await encodeFrames([
      {},
      { transform: { isMirrored: true } },
      {},
    ]);

    expect(result).toEqual({ isMirrored: true });
  });

  it('skips a frame that is not a JPEG', async () => {
    const { encoding } = await encodeFrames([
      {},
      { jpeg: new Uint8Array(9) },
      {},
    ]);

    expect(encoding.frames.map((frame) => frame.timestampMs)).toEqual([0, 100]);
  });

  it('creates no encoder for a spool without frames', async () => {
    expect(await encodeFrames([])).toEqual({ result: null });
  });

  it('cancels the encoder after a failure', async () => {
    const encoded = encodeFrames([{}], () => Promise.reject(new Error('EIO')));

    await expect(encoded).rejects.toThrow('EIO');
    expect(services.videoCodec.encodings[0].status).toBe('cancelled');
  });
});
