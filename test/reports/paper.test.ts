import { getDefaultPaper } from '../../src/reports/paper';

it.each([
  ['en-US', 'letter'],
  ['fr-CA', 'letter'],
  ['zh-Hans-US', 'letter'],
  ['en-GB', 'a4'],
  ['ca-ES', 'a4'],
  ['en', 'a4'],
])('defaults the paper of %s to %s', (locale, paper) => {
  expect(getDefaultPaper(locale)).toBe(paper);
});
