import {
  convertPathToUri,
  convertToArrayBuffer,
  convertUriToPath,
} from '../../src/platform/conversions';

it('escapes the characters of a path that end or change a URI', () => {
  expect(convertPathToUri('/cache/Zoë #1 50%?.jpg')).toBe(
    'file:///cache/Zo%C3%AB%20%231%2050%25%3F.jpg',
  );
});

it('recovers a path from its URI', () => {
  const path = '/cache/ليلى 100%.pdf';

  expect(convertUriToPath(convertPathToUri(path))).toBe(path);
});

it('passes only the bytes of a partial view', () => {
  const view = new Uint8Array([1, 2, 3, 4]).subarray(1, 3);

  expect([...new Uint8Array(convertToArrayBuffer(view))]).toEqual([2, 3]);
});
