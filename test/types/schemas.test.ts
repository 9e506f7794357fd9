import {
  checkTextSchema,
  checkTitleSchema,
  profileNameSchema,
} from '../../src/types/schemas';

it('counts an emoji as one character', () => {
  expect(profileNameSchema.parse('👂'.repeat(40))).toBe('👂'.repeat(40));
});

it.each([
  ['', 'Enter a name.'],
  [' \n ', 'Enter a name.'],
  ['a'.repeat(41), 'Use 40 characters or fewer.'],
])('refuses the profile name %j', (name, expectedMessage) => {
  expect(
    profileNameSchema
      .safeParse(name)
      .error?.issues.map(({ message }) => message),
  ).toEqual([expectedMessage]);
});

it('trims a title before applying its limit', () => {
  expect(checkTitleSchema.parse(` ${'a'.repeat(60)} `)).toBe('a'.repeat(60));
});

it('keeps the whitespace of notes', () => {
  expect(checkTextSchema.parse('  first\n\nsecond ')).toBe(
    '  first\n\nsecond ',
  );
});

it('refuses notes of 2,001 characters', () => {
  expect(
    checkTextSchema.safeParse('a'.repeat(2001)).error?.issues[0].message,
  ).toBe('Use 2,000 characters or fewer.');
});

it('removes NUL and replaces an unpaired surrogate', () => {
  expect(checkTextSchema.parse('a\0b\uD83D 👂')).toBe('ab\uFFFD 👂');
});
