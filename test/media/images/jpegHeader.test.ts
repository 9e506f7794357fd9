import { readJpegSize } from '../../../src/media/images/jpegHeader';
import { buildJpeg } from '../../builders/buildJpeg';

const SIZE = { width: 1280, height: 720 };

describe('readJpegSize', () => {
  it('reads the width and height', () => {
    expect(readJpegSize(buildJpeg(SIZE))).toEqual(SIZE);
  });

  it('skips fill bytes and an embedded thumbnail', () => {
    const thumbnail = buildJpeg({ width: 16, height: 16 });
    const length = thumbnail.length + 2;
    const jpeg = Uint8Array.from([
      ...[0xff, 0xd8, 0xff, 0xff, 0xe1, length >> 8, length & 0xff],
      ...thumbnail,
      ...buildJpeg(SIZE).subarray(2),
    ]);

    expect(readJpegSize(jpeg)).toEqual(SIZE);
  });

  it.each([
    ['no bytes', []],
    ['no frame header', [0xff, 0xd8, 0xff, 0xd9]],
    ['no segments', [0xff, 0xd8, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]],
    ['a truncated frame header', [0xff, 0xd8, 0xff, 0xc0, 0, 17, 8, 1, 224]],
  ])('returns null for %s', (_name, bytes) => {
    expect(readJpegSize(Uint8Array.from(bytes))).toBeNull();
  });
});
