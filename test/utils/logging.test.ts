import { logHandledError } from '../../src/utils/logging';

it('leaves the properties of an error out of the log', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const error = Object.assign(new Error('read failed'), { profileName: 'Mia' });

  logHandledError(error);

  expect(warn.mock.calls).toEqual([[error.stack]]);
});
