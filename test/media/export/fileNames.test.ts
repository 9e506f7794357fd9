import fc from 'fast-check';
import {
  buildFileName,
  getMediaSubject,
  makeFileNamesUnique,
  sanitizeFileNamePart,
} from '../../../src/media/export/fileNames';

const PARTS = {
  subject: 'right-ear',
  timestamp: new Date(2027, 0, 10, 19, 20).toISOString(),
  extension: 'jpg',
};

it('names a file after its profile, subject and local time', () => {
  expect(buildFileName({ ...PARTS, profileName: 'Mia' })).toBe(
    'Mia_right-ear_2027-01-10_1920.jpg',
  );
});

it('says that a capture is mirrored', () => {
  expect(getMediaSubject({ side: 'left', isMirrored: true })).toBe(
    'left-ear-mirrored',
  );
});

it.each([
  ['Zoe\u0308 Müller', 'Zoë-Müller'],
  ['Mia 👨‍👩‍👧', 'Mia-👨‍👩‍👧'],
  ['نور الهدى', 'نور-الهدى'],
  ['美咲', '美咲'],
  ['"Mia" O’Brien', 'Mia-OBrien'],
  ['../a/b\\c:d', 'a-b-c-d'],
  ['100% #1?', '100-1'],
  ['Mia\u202Egpj', 'Miagpj'],
  ['...', 'Otolog'],
])('sanitizes %s to %s', (name, expectedPart) => {
  expect(sanitizeFileNamePart(name)).toBe(expectedPart);
});

it('builds a valid file name from any text', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', size: 'medium' }),
      (profileName) => {
        const fileName = buildFileName({ ...PARTS, profileName });

        expect(fileName).toMatch(/^[^\p{Cc}\s/\\:*?"<>|%#.]+\.jpg$/u);
        expect(Buffer.byteLength(fileName)).toBeLessThan(240);
      },
    ),
    { seed: 1 },
  );
});

it('numbers repeated names, ignoring case', () => {
  expect(makeFileNamesUnique(['a.jpg', 'a.mp4', 'A.jpg', 'a.jpg'])).toEqual([
    'a.jpg',
    'a.mp4',
    'A_2.jpg',
    'a_3.jpg',
  ]);
});
