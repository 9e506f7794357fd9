import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../fakes/createTestServices';
import { renderApp } from '../support/renderApp';

async function renderFailedLaunch() {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const services = await createTestServices();
  jest
    .spyOn(services.sqlDatabase, 'query')
    .mockRejectedValueOnce(new Error('database is locked'));
  await renderApp(services);
}

it('explains a launch that cannot open the library', async () => {
  await renderFailedLaunch();

  expect(screen.getByText('Otolog couldn’t start')).toBeOnTheScreen();
});

it('starts normally when a retry succeeds', async () => {
  await renderFailedLaunch();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(
    await screen.findByRole('button', { name: 'I understand' }),
  ).toBeOnTheScreen();
});

it('opens the library once when Android mounts the app again', async () => {
  const services = await createTestServices();
  const query = jest.spyOn(services.sqlDatabase, 'query');
  await renderApp(services);
  screen.unmount();

  await renderApp(services);
  await screen.findByRole('button', { name: 'I understand' });

  const versionReads = query.mock.calls.filter(
    ([{ sql }]) => sql === 'PRAGMA user_version',
  );
  expect(versionReads).toHaveLength(1);
});
